# In the order of the gallery. Fields: docs/guide-content.md.

chapel-bridge:
  name:
    en: Chapel Bridge and Water Tower
    de: Kapellbrücke und Wasserturm
  locality:
    en: Lucerne
    de: Luzern
  lat: 47.05152
  lon: 8.3074
  description:
    en: >-
      Lucerne’s covered wooden bridge has crossed the Reuss since the 14th century. The paintings
      under its roof were added in the 17th. The octagonal Water Tower beside it is older still,
      from about 1300. A fire destroyed much of the bridge in 1993. Visit it on foot: boats are
      banned on this stretch of the Reuss.
    de: >-
      Luzerns gedeckte Holzbrücke führt seit dem 14. Jahrhundert über die Reuss. Die Bilder unter
      ihrem Dach kamen im 17. Jahrhundert dazu. Der achteckige Wasserturm daneben ist noch älter:
      Er entstand um 1300. Ein Brand zerstörte 1993 einen grossen Teil der Brücke. Besuche sie zu
      Fuss, denn auf diesem Abschnitt der Reuss sind Boote verboten.
  sources: [lucerne-tours, lu-787, swissnames]

kkl:
  name: KKL Luzern
  locality:
    en: Lucerne
    de: Luzern
  lat: 47.05059
  lon: 8.3123
  description:
    en: >-
      Jean Nouvel designed the culture and congress centre on Lucerne’s waterfront. Its concert
      hall seats 1,800 people, and the city’s art museum shares the building.
    de: >-
      Jean Nouvel hat das Kultur- und Kongresszentrum am Luzerner Seeufer entworfen. Der
      Konzertsaal hat 1800 Plätze, und im selben Haus ist das Kunstmuseum untergebracht.
  sources: [switzerland-tourism, swissnames]

hofkirche:
  name: Hofkirche St. Leodegar
  locality:
    en: Lucerne
    de: Luzern
  lat: 47.0556
  lon: 8.3141
  description:
    en: >-
      A monastery stood on this spot as early as the 8th century. When the church burnt down in
      1633, only its two Gothic towers survived. The rest was rebuilt in the style of the late
      Renaissance.
    de: >-
      Schon im 8. Jahrhundert stand hier ein Kloster. Als die Kirche 1633 niederbrannte, blieben
      nur ihre beiden gotischen Türme stehen. Alles andere wurde im Stil der Spätrenaissance neu
      gebaut.
  sources: [wikipedia, isyours]

musegg-wall:
  name:
    en: Musegg Wall
    de: Museggmauer
  locality:
    en: Lucerne
    de: Luzern
  lat: 47.05431
  lon: 8.30352
  description:
    en: >-
      Lucerne built this town wall with its nine towers after 1386. Four of them are open to
      visitors. Listen for the Zytturm: its clock of 1535 strikes the hour one minute before all
      the others in town.
    de: >-
      Luzern baute diese Stadtmauer mit ihren neun Türmen nach 1386. Vier davon kannst du
      besichtigen. Achte auf den Zytturm: Seine Uhr von 1535 schlägt die Stunde eine Minute vor
      allen anderen der Stadt.
  sources: [switzerland-tourism, swissnames]

transport-museum:
  name:
    en: Swiss Museum of Transport
    de: Verkehrshaus der Schweiz
  locality:
    en: Lucerne
    de: Luzern
  lat: 47.05268
  lon: 8.33643
  description:
    en: >-
      Trains, cars, ships and aircraft fill this museum by the lake, which opened in July 1959. It
      also holds a collection of works by the artist Hans Erni.
    de: >-
      Züge, Autos, Schiffe und Flugzeuge füllen dieses Museum am See, das im Juli 1959 eröffnet
      wurde. Dazu gehört auch eine Sammlung mit Werken des Künstlers Hans Erni.
  sources: [wikipedia, swissnames]

wagner-museum:
  name: Richard Wagner Museum
  locality:
    en: Tribschen, Lucerne
    de: Tribschen, Luzern
  lat: 47.04199
  lon: 8.3283
  description:
    en: >-
      The composer rented this country house on the Tribschen peninsula from 1866 to 1872, and
      finished “Die Meistersinger” here. It has been a museum since 1933. His grand piano stands
      in the salon, and the park is open to all.
    de: >-
      Der Komponist mietete dieses Landhaus auf der Halbinsel Tribschen von 1866 bis 1872 und
      vollendete hier «Die Meistersinger». Seit 1933 ist es ein Museum. Im Salon steht sein
      Flügel, und der Park ist öffentlich.
  sources: [wagner-museum, zentralplus, swissnames]

meggenhorn-castle:
  name:
    en: Meggenhorn Castle
    de: Schloss Meggenhorn
  locality: Meggen
  lat: 47.03462
  lon: 8.35593
  description:
    en: >-
      The castle among the vineyards was built from 1868 to 1870 in the style of the French
      Renaissance. It has a Welte organ of 1926 and is a heritage site of national significance.
    de: >-
      Das Schloss inmitten von Reben entstand von 1868 bis 1870 im Stil der französischen
      Renaissance. Es besitzt eine Welte-Orgel von 1926 und ist ein Kulturgut von nationaler
      Bedeutung.
  sources: [wikipedia, bradt, swissnames]

neuhabsburg-castle:
  name:
    en: Neuhabsburg Castle
    de: Schloss Neuhabsburg
  locality: Meggen
  lat: 47.04174
  lon: 8.37368
  description:
    en: >-
      What was left of an old castle became part of today’s residence. It is in private hands, so
      enjoy the view from the water.
    de: >-
      Dieses Schloss wurde in die Reste einer alten Burg hineingebaut. Es ist in Privatbesitz;
      geniess den Anblick also vom Wasser aus.
  sources: [basler-zeitung, swissnames]

astrid-chapel:
  name:
    en: Astrid Chapel
    de: Astridkapelle
  locality: Küssnacht
  lat: 47.07886
  lon: 8.43057
  description:
    en: >-
      In 1935, a car crash at this spot took the life of Astrid, Queen of the Belgians. The small
      chapel by the shore keeps her memory.
    de: >-
      Die kleine Kapelle am Ufer erinnert an Astrid, die Königin der Belgier. Sie kam hier 1935
      bei einem Autounfall ums Leben.
  sources: [basler-zeitung, swissnames]

rigi-kulm:
  name: Rigi Kulm
  locality:
    en: Above Vitznau and Weggis
    de: Über Vitznau und Weggis
  lat: 47.05679
  lon: 8.48529
  description:
    en: >-
      The Rigi’s summit stands 1,797 m above sea level. Europe’s first mountain railway, built by
      Niklaus Riggenbach, began climbing the mountain from Vitznau on 21 May 1871.
    de: >-
      Der Gipfel der Rigi liegt 1797 m über Meer. Europas erste Bergbahn, gebaut von Niklaus
      Riggenbach, fuhr am 21. Mai 1871 erstmals von Vitznau den Berg hinauf.
  sources: [artifiche, swissnames]

pilatus:
  name: Pilatus
  locality:
    en: Above Alpnachstad
    de: Über Alpnachstad
  lat: 46.97917
  lon: 8.25618
  description:
    en: >-
      The jagged crest reaches 2,128 m at the Tomlishorn and 2,119 m at the Esel. The cogwheel
      railway from Alpnachstad opened in 1889. With a gradient of up to 48%, it is the steepest in
      the world.
    de: >-
      Der gezackte Grat erreicht am Tomlishorn 2128 m und am Esel 2119 m. Die Zahnradbahn ab
      Alpnachstad wurde 1889 eröffnet. Mit bis zu 48 % Steigung ist sie die steilste der Welt.
  sources: [lucerne-tourism, swissnames]

hammetschwand-lift:
  name:
    en: Hammetschwand Lift
    de: Hammetschwand-Lift
  locality: Bürgenstock
  lat: 47.00102
  lon: 8.39633
  description:
    en: >-
      Look for a thin tower on the cliff of the Bürgenstock: it is Europe’s highest outdoor lift.
      It has run since 1905, and the ride of 153 m takes less than a minute.
    de: >-
      Such an der Felswand des Bürgenstocks nach einem dünnen Turm: Es ist Europas höchster
      Freiluftaufzug. Er wurde 1905 eröffnet und überwindet 153 m in weniger als einer Minute.
  sources: [wikipedia, swissnames]

schnitzturm:
  name: Schnitzturm
  locality: Stansstad
  lat: 46.98091
  lon: 8.33771
  description:
    en: >-
      This 16 m tower has stood at the harbour of Stansstad since the 13th century, when it
      guarded the landing. It lost its wooden top on 9 September 1798, when French troops set it
      on fire.
    de: >-
      Der 16 m hohe Turm aus dem 13. Jahrhundert bewachte einst den Hafen von Stansstad. Seinen
      hölzernen Aufbau verlor er am 9. September 1798, als französische Truppen ihn in Brand
      steckten.
  sources: [stansstad, swissnames]

acheregg-bridge:
  name:
    en: Acheregg Bridge
    de: Achereggbrücke
  locality: Stansstad
  lat: 46.97855
  lon: 8.33208
  description:
    en: >-
      Every boat bound for the Alpnachersee passes under this bridge. The first crossing, of 1860,
      was a stone bridge with a drawbridge; a swing bridge followed in 1887. Today’s road and rail
      bridge was built from 1961 to 1964.
    de: >-
      Wer in den Alpnachersee will, fährt unter dieser Brücke durch. Der erste Übergang von 1860
      war eine Steinbrücke mit Zugbrücke; 1887 folgte eine Drehbrücke. Die heutige Strassen- und
      Bahnbrücke entstand von 1961 bis 1964.
  sources: [wikipedia, swissnames]

treib-house:
  name:
    en: Treib House
    de: Haus zur Treib
  locality: Treib, Seelisberg
  lat: 46.98721
  lon: 8.58607
  description:
    en: >-
      The house at the water’s edge was first mentioned in 1482. Envoys of the five old cantons
      met here for 72 diets. It was rebuilt in 1658 and again in 1903.
    de: >-
      Das Haus am Wasser wurde 1482 erstmals erwähnt. Die Gesandten der fünf alten Orte trafen
      sich hier zu 72 Tagsatzungen. 1658 und 1903 wurde es neu aufgebaut.
  sources: [wikipedia, swissnames]

schillerstein:
  name: Schillerstein
  locality: Urnersee
  lat: 46.98292
  lon: 8.59677
  description:
    en: >-
      A natural pillar of rock, almost 30 m high, that you can reach only by water. It was
      shortened by a third in 1838. In 1859 it was dedicated to Friedrich Schiller, who wrote the
      play “William Tell”.
    de: >-
      Ein natürlicher Felspfeiler, fast 30 m hoch, den du nur auf dem Wasser erreichst. 1838 wurde
      er um ein Drittel gekürzt. Seit 1859 ist er Friedrich Schiller gewidmet, dem Dichter des
      «Wilhelm Tell».
  sources: [wikipedia, swissnames]

ruetli:
  name: Rütli
  locality: Urnersee
  lat: 46.96921
  lon: 8.59261
  description:
    en: >-
      Tradition has it that the Swiss Confederation was founded on this meadow. It was bought with
      public donations in 1859, to keep a hotel off it, and given to the nation as property that
      can never be sold. The Rütli has its own passenger pier.
    de: >-
      Der Überlieferung nach wurde auf dieser Wiese die Eidgenossenschaft gegründet. 1859 wurde
      sie mit Spenden gekauft, um einen Hotelbau zu verhindern, und dem Bund als unveräusserliches
      Nationaleigentum geschenkt. Das Rütli hat eine eigene Schiffstation.
  sources: [sda-2004, swissnames]

tells-chapel:
  name:
    en: Tell’s Chapel
    de: Tellskapelle
  locality: Sisikon
  lat: 46.93264
  lon: 8.61185
  description:
    en: >-
      Legend says that William Tell leapt ashore here from the boat of the bailiff Gessler. The
      present chapel was built in 1879 and 1880. Ernst Stückelberg painted its four frescoes.
    de: >-
      Der Sage nach sprang Wilhelm Tell hier aus dem Boot des Landvogts Gessler an Land. Die
      heutige Kapelle wurde 1879 und 1880 gebaut. Ernst Stückelberg malte ihre vier Fresken.
  sources: [canton-uri, swissnames]

reuss-delta:
  name:
    en: Reuss Delta
    de: Reussdelta
  locality: Seedorf, Flüelen
  lat: 46.89434
  lon: 8.60683
  description:
    en: >-
      Rock dug out of tunnels, 3.3 million tonnes of it, forms six islands here. The three Lorelei islands
      are for bathing; the three Neptun islands belong to nature. You can look out from an
      11 m wooden tower. Parts of the delta are closed to all craft, so follow the buoys.
    de: >-
      Aus 3.3 Millionen Tonnen Tunnelausbruch sind hier sechs Inseln entstanden. Die drei
      Lorelei-Inseln sind zum Baden da, die drei Neptun-Inseln gehören der Natur. Einen Überblick
      bietet der 11 m hohe Holzturm. Teile des Deltas sind für alle Boote gesperrt; beachte die
      Bojen.
  sources: [uri-tourism, blick, swissnames]

stanserhorn:
  name: Stanserhorn
  locality:
    en: Above Stans
    de: Über Stans
  lat: 46.92973
  lon: 8.3403
  description:
    en: >-
      You climb this 1,898 m mountain in two eras. A funicular of 1893 leaves from Stans. At Kälti
      you change to the CabriO, a cable car of 2012 with an open upper deck.
    de: >-
      Auf diesen 1898 m hohen Berg fährst du durch zwei Epochen. In Stans startet die
      Standseilbahn von 1893. In der Kälti steigst du in die CabriO um, eine Luftseilbahn von 2012
      mit offenem Oberdeck.
  sources: [stanserhorn-railway, swiss-travel-center, swissnames]

glasi-hergiswil:
  name:
    en: Hergiswil Glassworks
    de: Glasi Hergiswil
  locality: Hergiswil
  lat: 46.98202
  lon: 8.31181
  description:
    en: >-
      The Siegwart brothers founded the “Glasi” in 1817, and its glass is still made by hand. You
      can tour the museum and watch the glassblowers at work.
    de: >-
      Die Brüder Siegwart gründeten die Glasi 1817, und ihr Glas entsteht bis heute von Hand. Du
      kannst das Museum besuchen und den Glasmachern bei der Arbeit zusehen.
  sources: [wikipedia, erih, swissnames]

a-pro-castle:
  name:
    en: A Pro Castle
    de: Schloss A Pro
  locality: Seedorf
  lat: 46.8866
  lon: 8.60651
  description:
    en: >-
      Jakob and Peter A Pro built this moated manor from 1555 to 1558, with a fortune made in
      trade over the Gotthard and in military service. A mineral museum stands beside it.
    de: >-
      Jakob und Peter A Pro bauten dieses Wasserschloss von 1555 bis 1558, mit einem Vermögen aus
      dem Gotthardhandel und dem Solddienst. Gleich daneben steht ein Mineralienmuseum.
  sources: [seedorf, innerschweiz-online, swissnames]

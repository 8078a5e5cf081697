# Leave out what is unknown. Fields: docs/guide-content.md.

tribschenhorn:
  name: Segelboothafen Tribschenhorn, Luzern
  type: harbour
  lat: 47.04323
  lon: 8.32570
  mooringCount: 658
  guestBerths: 13
  hasGuestBerths: true
  facilities: [power]
  unconfirmedFacilities: [water, toilet, shower, pump_out]
  phone: '+41413607656'
  website: https://www.bootshafen-luzern.ch
  unconfirmedFields: [guestBerths]
  note:
    en: >-
      The harbour office allocates the guest berths. The number of moorings is from 2016.
      Unconfirmed: guest berths are booked in the Boatpark app.
    de: >-
      Das Hafenbüro teilt die Gästeplätze zu. Die Zahl der Liegeplätze stammt von 2016.
      Unbestätigt: Gästeplätze bucht man in der App Boatpark.
  sources: [bootshafen-luzern, harbour-listing, openstreetmap]

alpenquai:
  name: Motorboothafen Alpenquai, Luzern
  type: harbour
  lat: 47.04726
  lon: 8.31889
  mooringCount: 310
  guestBerths: 0
  hasGuestBerths: false
  facilities: [power]
  unconfirmedFacilities: [fuel, water, toilet, crane, slipway, pump_out]
  phone: '+41413607656'
  website: https://www.bootshafen-luzern.ch
  unconfirmedFields: [guestBerths, hasGuestBerths]
  note:
    en: >-
      A motorboat harbour with a service jetty. The number of moorings is from 2019. Unconfirmed:
      there are no public guest berths, and the crane lifts 25 t.
    de: >-
      Ein Motorboothafen mit Servicesteg. Die Zahl der Liegeplätze stammt von 2019. Unbestätigt:
      Es gibt keine öffentlichen Gästeplätze, und der Kran hebt 25 t.
  sources: [bootshafen-luzern, luzerner-zeitung-2019, harbour-listing, openstreetmap]

hergiswil:
  name: Bootshafen Hergiswil
  type: harbour
  lat: 46.98034
  lon: 8.31303
  mooringCount: 370
  guestBerths: 13
  hasGuestBerths: true
  unconfirmedFacilities: [fuel, water, power, toilet, shower, crane, slipway, pump_out]
  phone: '+41416310774'
  website: https://www.bootshafen-hergiswil.ch/
  unconfirmedFields: [guestBerths, hasGuestBerths]
  note:
    en: >-
      The entrance is on the side of the glassworks. About 370 moorings were planned for June
      2016. Unconfirmed: there are 400 today, guest berths are booked in the Boatpark app, the
      crane lifts 15 t and the slipway is public.
    de: >-
      Die Einfahrt liegt auf der Seite der Glasi. Für Juni 2016 waren rund 370 Liegeplätze
      geplant. Unbestätigt: Heute sind es 400, Gästeplätze bucht man in der App Boatpark, der Kran
      hebt 15 t und die Rampe ist öffentlich.
  sources: [luzerner-zeitung, harbour-listing, openstreetmap]

stansstad:
  name: Bootshafen Stansstad
  type: harbour
  lat: 46.97964
  lon: 8.33534
  mooringCount: 220
  guestBerths: 6
  hasGuestBerths: true
  facilities: [slipway]
  unconfirmedFacilities: [water, power, toilet, pump_out]
  phone: '+41416104769'
  website: https://www.stansstad-bootshafen.ch/
  unconfirmedFields: [mooringCount, guestBerths, hasGuestBerths, website, phone]
  note:
    en: >-
      A report of 2019, before a planned renovation, found the west side open to waves. There was
      a supply jetty, but nowhere to shower. We are not sure that the phone number is current. Unconfirmed: it now has
      showers, and guests ask the harbour master for a berth.
    de: >-
      2019 hatte der Hafen einen Versorgungssteg, keine Duschen und auf der Westseite keinen
      Wellenschutz. Eine Sanierung war geplant. Die Telefonnummer ist vielleicht veraltet.
      Unbestätigt: Inzwischen gibt es Duschen, und Gäste fragen den Hafenmeister nach einem Platz.
  sources: [luzerner-zeitung-2019, harbour-listing, openstreetmap]

buochs:
  name: Bootshafen Buochs
  type: harbour
  lat: 46.98
  lon: 8.4207
  isPositionApproximate: true
  mooringCount: 344
  guestBerths: 25
  hasGuestBerths: true
  facilities: [fuel, water, power, toilet, shower, crane]
  note:
    en: >-
      You can rent a guest berth for a day or a week, but they are rarely free. The numbers are from
      2022. The facilities are from a report of 2014, during construction.
    de: >-
      Die Gästeplätze werden tage- oder wochenweise vermietet und sind meist ausgebucht. Die
      Zahlen stammen von 2022, die Angaben zur Ausstattung aus einem Bericht zur Bauzeit 2014.
  sources: [luzerner-zeitung-2022, luzerner-zeitung, swissnames]

luetzelau:
  name: Bootshafen Lützelau, Weggis
  type: harbour
  lat: 47.0242
  lon: 8.4615
  isPositionApproximate: true
  mooringCount: 100
  guestBerths: 10
  hasGuestBerths: true
  website: https://www.bootshafen-weggis.ch
  note:
    en: The harbour opened in 1998. It takes boats with a beam of up to 4.5 m.
    de: Der Hafen wurde 1998 eröffnet. Er nimmt Boote bis 4.5 m Breite auf.
  sources: [bootshafen-weggis, swissnames]

sisikon:
  name: Bootshafen Sisikon
  type: harbour
  lat: 46.95179
  lon: 8.61985
  mooringCount: 160
  guestBerths: 3
  hasGuestBerths: true
  unconfirmedFacilities: [fuel, water, power, toilet, shower, crane, slipway, restaurant]
  phone: '+41418203345'
  website: https://www.bhs.swiss/
  unconfirmedFields: [guestBerths, hasGuestBerths]
  note:
    en: 'The number of moorings is from 2022. Unconfirmed: the crane lifts 10 t.'
    de: 'Die Zahl der Liegeplätze stammt von 2022. Unbestätigt: Der Kran hebt 10 t.'
  sources: [luzerner-zeitung-2022, harbour-listing, openstreetmap]

fluelen:
  name: Bootshafen Flüelen
  type: harbour
  lat: 46.90255
  lon: 8.62265
  mooringCount: 100
  guestBerths: 6
  hasGuestBerths: true
  facilities: [fuel, slipway]
  unconfirmedFacilities: [water, power, toilet, shower, pump_out]
  website: https://bootshafen-fluelen.ch
  note:
    en: >-
      Visiting boats may be 9 m long at most (a rule from 2008). Ask the harbour master before you
      use either of the two western end jetties (2018). Parts of the basin had silted up, and
      dredging was scheduled for 2017. Fuel and slipway are as of 2016; the rounded number of
      moorings is from 2022.
    de: >-
      Die Gästeplätze nehmen Boote bis 9 m Länge auf (Regel von 2008). Für die zwei westlichen
      Kopfstege brauchst du die Erlaubnis des Hafenmeisters (2018). Das Becken war stellenweise
      verlandet; für 2017 war eine Ausbaggerung vorgesehen. Tankstelle und Rampe: Stand 2016. Die
      gerundete Zahl der Liegeplätze stammt von 2022.
  sources: [bootshafen-fluelen, luzerner-zeitung-2022, harbour-listing, openstreetmap]

bolzbach:
  name: Bootshafen Bolzbach, Seedorf
  type: harbour
  lat: 46.8957
  lon: 8.5942
  isPositionApproximate: true
  mooringCount: 28
  facilities: [toilet, shower]
  note:
    en: >-
      A small harbour that is sheltered from the Föhn. It opened with 37 moorings and had about 28
      in 2022.
    de: >-
      Ein kleiner, vor dem Föhn geschützter Hafen. Bei der Eröffnung hatte er 37 Liegeplätze, 2022
      gut 28.
  sources: [luzerner-zeitung-2022, urner-wochenblatt, swissnames]

fallenbach:
  name: Marina Fallenbach, Brunnen
  type: harbour
  lat: 47.00024
  lon: 8.57995
  hasGuestBerths: true
  facilities: [crane]
  unconfirmedFacilities: [fuel, water, power, toilet, shower, restaurant, pump_out]
  phone: '+41418256557'
  website: https://www.marina-fallenbach.ch/
  unconfirmedFields: [hasGuestBerths]
  note:
    en: >-
      There is a boatyard on site. Not everyone may use the crane, which is the sailing club’s.
      Unconfirmed: you can book one of 10 to 13 guest berths in the Boatpark app.
    de: >-
      Auf dem Areal gibt es eine Werft. Der Kran gehört dem Segelclub und ist nur eingeschränkt
      nutzbar. Unbestätigt: Es gibt 10 bis 13 Gästeplätze, buchbar in der App Boatpark.
  sources: [skippers, harbour-listing, openstreetmap]

foehnhafen:
  name: Föhnhafen Brunnen
  type: harbour
  lat: 46.99423
  lon: 8.59998
  mooringCount: 69
  guestBerths: 9
  hasGuestBerths: true
  unconfirmedFacilities: [water, power, toilet, shower, crane, slipway, pump_out]
  website: https://www.igf-brunnen.ch/
  unconfirmedFields: [mooringCount, guestBerths]
  note:
    en: >-
      A harbour that is sheltered from storms, with guest berths for short stays. Unconfirmed:
      there are 31 more places ashore, guest berths are booked in the Boatpark app, and the crane
      lifts 6 t.
    de: >-
      Ein sturmgeschützter Hafen mit Gästeplätzen für kurze Aufenthalte. Unbestätigt: Dazu kommen
      31 Trockenplätze, Gästeplätze bucht man in der App Boatpark, und der Kran hebt 6 t.
  sources: [luzerner-zeitung, bote, harbour-listing, openstreetmap]

felsenegg:
  name: Hafen Felsenegg, Gersau
  type: harbour
  lat: 46.9937
  lon: 8.5174
  isPositionApproximate: true
  website: https://www.herzog.ch/
  note:
    en: >-
      Run by the Herzog boatyard, which has about 400 moorings in Alpnachstad, Gersau and Lucerne
      together.
    de: >-
      Betrieben von der Werft Herzog, die in Alpnachstad, Gersau und Luzern zusammen rund 400
      Liegeplätze hat.
  sources: [marktindex, luzerner-zeitung-2018, swissnames]

herzog-alpnachstad:
  name: Herzog Marinecenter, Alpnachstad
  type: harbour
  lat: 46.9541
  lon: 8.2809
  isPositionApproximate: true
  website: https://www.herzog.ch/
  note:
    en: A boatyard with its own launching system.
    de: Eine Werft mit eigener Einwasserungsanlage.
  sources: [marktindex, swissnames]

hauetli:
  name: Hafen Hauetli, Alpnach
  type: harbour
  lat: 46.9662
  lon: 8.2952
  isPositionApproximate: true
  note:
    en: The harbour lies beside the Bachmattli campsite (2016).
    de: Der Hafen liegt neben dem Campingplatz Bachmattli (2016).
  sources: [trip-reports, swissnames]

kuessnacht:
  name: Bootsplätze Küssnachter Bucht
  type: harbour
  lat: 47.08
  lon: 8.4384
  isPositionApproximate: true
  mooringCount: 44
  note:
    en: >-
      The moorings lie in front of the minigolf course. The number is the one planned in 2018;
      before that there were 54.
    de: >-
      Die Plätze liegen vor der Minigolfanlage. Die Zahl entspricht der Planung von 2018; vorher
      waren es 54.
  sources: [luzerner-zeitung-2018, swissnames]

meggen:
  name: Bootshafen Fridolin-Hofer-Platz, Meggen
  type: harbour
  lat: 47.0444
  lon: 8.3796
  isPositionApproximate: true
  note:
    en: The harbour lies by the Meggen passenger pier.
    de: Der Hafen liegt bei der Schiffstation Meggen.
  sources: [luzerner-zeitung, swissnames]

treib:
  name: Hafen Treib
  type: harbour
  lat: 46.9877
  lon: 8.5859
  isPositionApproximate: true
  facilities: [restaurant]
  website: https://www.wirtshauszurtreib.ch/
  note:
    en: Boats have long taken refuge in this small harbour. The link leads to the inn next to it.
    de: >-
      Ein kleiner historischer Schutzhafen neben dem Wirtshaus. Die Website ist die des
      Wirtshauses.
  sources: [urner-wochenblatt, luzerner-zeitung, swissnames]

obermatt:
  name: Anlegestelle Gasthaus Obermatt
  type: guest_jetty
  lat: 47.0026
  lon: 8.4304
  isPositionApproximate: true
  hasGuestBerths: true
  facilities: [restaurant]
  website: https://www.gasthaus-obermatt.ch/
  note:
    en: The jetties are for the restaurant’s guests (2016).
    de: Die Stege sind für die Gäste des Restaurants (2016).
  sources: [trip-reports, swissnames]

ruetenen:
  name: Bootshafen Rütenen, Beckenried
  type: harbour
  lat: 46.96274
  lon: 8.50514
  mooringCount: 113
  unconfirmedFacilities: [water, power, toilet, shower, crane, pump_out]
  phone: '+41416207075'
  website: https://bootshafen.ch/
  unconfirmedFields: [mooringCount, phone]
  note:
    en: >-
      We found more than one phone number. Unconfirmed: 61 moorings are open and 52 covered,
      there are 35 more places ashore, and the crane lifts 10 t.
    de: >-
      Die Quellen nennen verschiedene Telefonnummern. Unbestätigt: 61 Liegeplätze sind offen und
      52 gedeckt, dazu kommen 35 Trockenplätze, und der Kran hebt 10 t.
  sources: [harbour-listing, openstreetmap]

vitznau:
  name: Bootshafen Vitznau
  type: harbour
  lat: 47.01366
  lon: 8.48113
  hasGuestBerths: true
  unconfirmedFacilities: [water, power, toilet, shower, crane, pump_out]
  phone: '+41413971707'
  website: https://www.vitznau.ch/
  unconfirmedFields: [hasGuestBerths, phone]
  note:
    en: >-
      The link leads to the municipality. We are not sure that the phone number is current.
      Unconfirmed: the harbour master allocates 4 to 6 guest berths, boats may be up to 12 m long,
      and the crane lifts 8 t.
    de: >-
      Die Website ist die der Gemeinde, und die Telefonnummer ist vielleicht veraltet.
      Unbestätigt: Es gibt 4 bis 6 Gästeplätze (frag den Hafenmeister), Boote dürfen bis 12 m lang
      sein, und der Kran hebt 8 t.
  sources: [harbour-listing, openstreetmap]

hostatt:
  name: Bootshafen Hostatt, Kehrsiten
  type: harbour
  lat: 47.00343
  lon: 8.37093
  mooringCount: 45
  guestBerths: 3
  hasGuestBerths: true
  unconfirmedFacilities: [power, toilet, shower]
  phone: '+41414293090'
  website: https://www.bootshafenkehrsiten.ch/
  unconfirmedFields: [mooringCount, guestBerths, hasGuestBerths]
  note:
    en: 'Unconfirmed: the harbour takes boats with a beam of up to 4 m.'
    de: 'Unbestätigt: Der Hafen nimmt Boote bis 4 m Breite auf.'
  sources: [bootshafen-kehrsiten, harbour-listing, openstreetmap]

schifflaendi-brunnen:
  name: Anlegestellen Schiffländi, Brunnen
  type: guest_jetty
  lat: 46.9932
  lon: 8.6053
  isPositionApproximate: true
  hasGuestBerths: true
  note:
    en: >-
      Small boats can stop briefly behind the passenger pier. The berths are exposed
      to the Föhn and to the wash of passenger boats. Letters to the local paper speak of 7 or 10
      berths. The quay is due to be rebuilt (2025).
    de: >-
      Kleine Boote können auf der Innenseite der Schiffstation kurz anlegen. Die Plätze sind dem
      Föhn und den Wellen der Kursschiffe ausgesetzt. Leserbriefe nennen 7 oder 10 Plätze. Der
      Quai soll umgebaut werden (2025).
  sources: [bote, swissnames]

belvedere:
  name: Anlegestelle Seerestaurant Belvédère, Hergiswil
  type: guest_jetty
  lat: 46.9833
  lon: 8.3126
  isPositionApproximate: true
  guestBerths: 12
  hasGuestBerths: true
  facilities: [restaurant]
  website: https://www.seerestaurant-belvedere.ch
  note:
    en: The restaurant keeps these berths for guests who come by motorboat (2022).
    de: Das Restaurant hält diese Plätze für Gäste mit Motorboot bereit (2022).
  sources: [gault-millau, openstreetmap]

kastanienbaum:
  name: Anlegestelle Seehotel Kastanienbaum
  type: guest_jetty
  lat: 47.0081
  lon: 8.3413
  isPositionApproximate: true
  hasGuestBerths: true
  note:
    en: The hotel has berths for private boats. Arrange your visit beforehand.
    de: Das Hotel hat Plätze für private Boote. Melde dich vorher an.
  sources: [gault-millau, swissnames]

park-hotel-vitznau:
  name: Anlegestelle Park Hotel Vitznau
  type: guest_jetty
  lat: 47.0145
  lon: 8.4778
  isPositionApproximate: true
  hasGuestBerths: true
  facilities: [restaurant]
  phone: '+41413996060'
  website: https://www.parkhotel-vitznau.ch/
  unconfirmedFields: [phone]
  note:
    en: >-
      Tie up here to eat on the lake terrace; in summer you may find no space. We have only the
      number of a different restaurant in the hotel.
    de: >-
      Die Plätze sind für Gäste der Seeterrasse und können an Sommertagen belegt sein. Die
      Telefonnummer ist für ein anderes Restaurant des Hotels verzeichnet.
  sources: [trip-reports, harbour-listing, openstreetmap]

schwybogen:
  name: Anlegestelle Restaurant Schwybogen
  type: guest_jetty
  lat: 46.9780
  lon: 8.5603
  isPositionApproximate: true
  hasGuestBerths: true
  facilities: [restaurant]
  note:
    en: A landing place west of Treib for guests of the fish restaurant (2014).
    de: Eine Anlegestelle westlich von Treib für Gäste des Fischrestaurants (2014).
  sources: [trip-reports, swissnames]

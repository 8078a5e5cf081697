# The sources that the other files cite by id. Fields: docs/guide-content.md.

# Law
bsv:
  name:
    en: Inland Navigation Ordinance (BSV, SR 747.201.1)
    de: Binnenschifffahrtsverordnung (BSV, SR 747.201.1)
  date: '2022-01-01'
  dateKind: version
  url: https://www.fedlex.admin.ch/eli/cc/1979/337_337_337/de
obv:
  name:
    en: Fixed Fines Ordinance (OBV, SR 314.11)
    de: Ordnungsbussenverordnung (OBV, SR 314.11)
  date: '2026-08-01'
  dateKind: version
  url: https://www.fedlex.admin.ch/eli/cc/2019/93/de
ikv:
  name:
    en: Intercantonal agreement on navigation on Lake Lucerne
    de: Interkantonale Vereinbarung über die Schifffahrt auf dem Vierwaldstättersee
  date: '1998-07-01'
  dateKind: version
lu-787:
  name:
    en: Canton of Lucerne, navigation law (no. 787)
    de: Kanton Luzern, Schifffahrtsrecht (Nr. 787)
  date: '2026-04-01'
  dateKind: version
lu-787a:
  name:
    en: Canton of Lucerne, reporting and cleaning duty (no. 787a)
    de: Kanton Luzern, Melde- und Reinigungspflicht (Nr. 787a)
  date: '2026-04-01'
  dateKind: version
ur-50-2111:
  name:
    en: Canton of Uri, navigation law (no. 50.2111)
    de: Kanton Uri, Schifffahrtsrecht (Nr. 50.2111)
  date: '2023-11-01'
  dateKind: version
ur-50-2115:
  name:
    en: Canton of Uri, restrictions on the lake (no. 50.2115)
    de: Kanton Uri, Beschränkungen auf dem See (Nr. 50.2115)
  date: '2016-02-01'
  dateKind: version
sz-784-331:
  name:
    en: Canton of Schwyz, kitesurfing rules (no. 784.331)
    de: Kanton Schwyz, Regeln für das Kitesurfen (Nr. 784.331)
  date: '2026-12'
  dateKind: consulted
ow-774-11:
  name:
    en: Canton of Obwalden, navigation law (no. 774.11)
    de: Kanton Obwalden, Schifffahrtsrecht (Nr. 774.11)
  date: '2026-03-01'
  dateKind: version
protection-orders:
  name:
    en: Cantonal protection orders (LU 712, 712a; UR 10.5110; SZ 722.315; OW 786.46; NW 332.14)
    de: Kantonale Schutzerlasse (LU 712, 712a; UR 10.5110; SZ 722.315; OW 786.46; NW 332.14)
  date: '2026-12'
  dateKind: consulted
cleaning-orders:
  name:
    en: Cantonal cleaning rules (UR 50.2117; SZ 784.312; OW 774.115; NW 654.12)
    de: Kantonale Reinigungsvorschriften (UR 50.2117; SZ 784.312; OW 774.115; NW 654.12)
  date: '2026-12'
  dateKind: consulted

# Authorities and rescue services
vsz:
  name: Verkehrssicherheitszentrum OW/NW
  date: '2027-01'
  dateKind: consulted
  url: https://vsz.ch/de/schifffahrt/schiffszulassung/ferienbewilligung.html
alertswiss:
  name:
    en: Alertswiss, Federal Office for Civil Protection
    de: Alertswiss, Bundesamt für Bevölkerungsschutz
  date: '2027-01'
  dateKind: consulted
  url: https://blog.alertswiss.ch/de/rubriken/news-babs/europaeischer-tag-des-notrufs-112/
alpine-rescue:
  name: Alpine Rettung Schweiz
  date: '2027-01'
  dateKind: consulted
  url: https://alpinerettung.ch/einsatzkraefte/alarmierung-und-aufgebot
rega-tox-citations:
  name:
    en: Public documents that cite Rega and Tox Info Suisse
    de: Öffentliche Dokumente, die Rega und Tox Info Suisse zitieren
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
police-lucerne:
  name:
    en: Lucerne police, press notice
    de: Luzerner Polizei, Medienmitteilung
  date: '2024-08-07'
  dateKind: published
police-uri:
  name:
    en: Uri cantonal police, press notice
    de: Kantonspolizei Uri, Medienmitteilung
  date: '2022'
  dateKind: published
police-schwyz:
  name:
    en: Schwyz cantonal police, press notice
    de: Kantonspolizei Schwyz, Medienmitteilung
  date: '2024-05-23'
  dateKind: published
police-obwalden:
  name:
    en: Obwalden cantonal police, press notice
    de: Kantonspolizei Obwalden, Medienmitteilung
  date: '2021-07'
  dateKind: published
police-nidwalden:
  name:
    en: Nidwalden cantonal police, press notice
    de: Kantonspolizei Nidwalden, Medienmitteilung
  date: '2021-01'
  dateKind: published
police-storm-2022:
  name:
    en: Lucerne police, report on a thunderstorm
    de: Luzerner Polizei, Meldung zu einem Gewitter
  date: '2022'
  dateKind: published
police-talk-2020:
  name:
    en: Report of a talk by the Schwyz lake police
    de: Bericht über einen Vortrag der Schwyzer Seepolizei
  date: '2020'
  dateKind: published
  isSecondary: true
sgv:
  name:
    en: Lake Lucerne Navigation Company (SGV)
    de: Schifffahrtsgesellschaft des Vierwaldstättersees (SGV)
  date: '2021'
  dateKind: published
  url: https://lakelucerne.ch/en/operating-information/
schwyz-leaflet:
  name:
    en: Schwyz boat inspectorate, leaflet
    de: Schiffsinspektorat Schwyz, Merkblatt
  date: '2015-11'
  dateKind: published
slrg:
  name:
    en: Swiss Lifesaving Society (SLRG), swimming rules
    de: Schweizerische Lebensrettungs-Gesellschaft (SLRG), Baderegeln
  date: '2027-01'
  dateKind: consulted
  url: https://slrg-lachen.ch/Info/4X6Rules
rnli:
  name:
    en: RNLI cold water advice, reported by ITV News
    de: Ratschläge der RNLI zu kaltem Wasser, laut ITV News
  date: '2019-08-08'
  dateKind: published
  isSecondary: true
  url: https://www.itv.com/news/border/2019-08-08/float-to-live-how-to-survive-cold-water-shock
london-fire-brigade:
  name:
    en: London Fire Brigade, water survival and rescue
    de: London Fire Brigade, Überleben und Retten im Wasser
  date: '2027-01'
  dateKind: consulted
  url: https://www.london-fire.gov.uk/safety/water-safety/survival-and-rescue
cdc-hypothermia:
  name:
    en: US Centers for Disease Control and Prevention (CDC), hypothermia
    de: US-Gesundheitsbehörde CDC, Unterkühlung
  date: '2027-01'
  dateKind: consulted
  url: https://www.cdc.gov/disasters/psa/hypothermia-recognizing.html
cdc-rewarming:
  name:
    en: CDC advice on rewarming, reported by WWNR Radio
    de: Ratschläge der CDC zum Aufwärmen, laut WWNR Radio
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
  url: https://wwnrradio.com/west-virginia-department-of-health-highlights-winter-weather-safety/
cdc-lightning:
  name:
    en: US Centers for Disease Control and Prevention (CDC), lightning on the water
    de: US-Gesundheitsbehörde CDC, Blitze auf dem Wasser
  date: '2027-01'
  dateKind: consulted
  url: https://www.cdc.gov/disasters/lightning/wateractivities.html
nsw-overboard:
  name:
    en: Roads and Maritime Services, New South Wales, person overboard
    de: Roads and Maritime Services, New South Wales, Person über Bord
  date: '2027-01'
  dateKind: consulted
  url: https://www.rms.nsw.gov.au/maritime/safety-rules/incidents-emergencies/person-overboard.html
bermuda-overboard:
  name:
    en: Bermuda Water Safety Council, person overboard
    de: Bermuda Water Safety Council, Person über Bord
  date: '2027-01'
  dateKind: consulted
  url: https://wsc.bm/man-overboard/
umwelt-quagga:
  name:
    en: Umwelt Zentralschweiz, discovery of the quagga mussel
    de: Umwelt Zentralschweiz, Fund der Quaggamuschel
  date: '2024-07-16'
  dateKind: published
  url: https://umwelt-zentralschweiz.ch/was-wir-machen/news/quaggamuschel-im-alpnachersee-und-zugersee-entdeckt/
umwelt-cleaning:
  name:
    en: Umwelt Zentralschweiz, reporting and cleaning duty
    de: Umwelt Zentralschweiz, Melde- und Reinigungspflicht
  date: '2027-01'
  dateKind: consulted
  url: https://umwelt-zentralschweiz.ch/schiffsreinigungspflicht
umwelt-advice:
  name:
    en: Umwelt Zentralschweiz, what you can do
    de: Umwelt Zentralschweiz, Was kann ich tun?
  date: '2027-01'
  dateKind: consulted
  url: https://umwelt-zentralschweiz.ch/themen/aquatische-neobiota/was-kann-ich-tun/
umwelt-species:
  name:
    en: Umwelt Zentralschweiz, species portraits
    de: Umwelt Zentralschweiz, Artenporträts
  date: '2027-01'
  dateKind: consulted
  url: https://umwelt-zentralschweiz.ch/themen/aquatische-neobiota/arten-portraits/

# Positions
openstreetmap:
  name:
    en: 'Position: © OpenStreetMap contributors (ODbL)'
    de: 'Position: © OpenStreetMap-Mitwirkende (ODbL)'
  date: '2026-02'
  dateKind: version
  url: https://www.openstreetmap.org/copyright
swissnames:
  name: 'Position: swisstopo, swissNAMES3D'
  date: '2020'
  dateKind: version

# Port operators
bootshafen-luzern:
  name: Bootshafen Luzern
  date: '2027-01'
  dateKind: consulted
bootshafen-weggis:
  name: Bootshafen Weggis
  date: '2027-01'
  dateKind: consulted
bootshafen-fluelen:
  name: Bootshafen Flüelen
  date: '2027-01'
  dateKind: consulted
bootshafen-kehrsiten:
  name: Bootshafen Kehrsiten
  date: '2027-01'
  dateKind: consulted

# Landmarks
lucerne-tours:
  name: Stadtführungen Luzern
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
switzerland-tourism:
  name:
    en: Switzerland Tourism
    de: Schweiz Tourismus
  date: '2027-01'
  dateKind: consulted
lucerne-tourism:
  name:
    en: Lucerne Tourism
    de: Luzern Tourismus
  date: '2027-01'
  dateKind: consulted
  url: https://www.luzern.com/en/highlights/the-mountains/pilatus/the-worlds-steepest-cogwheel-railway/
uri-tourism:
  name:
    en: Uri Tourism
    de: Uri Tourismus
  date: '2027-01'
  dateKind: consulted
  url: https://www.uri.swiss/de/erleben/urner-alpsommer/einzigartige-natur/urner-reussdelta/
canton-uri:
  name:
    en: Canton of Uri
    de: Kanton Uri
  date: '2027-01'
  dateKind: consulted
  url: https://www.ur.ch/newsarchiv/36335
wagner-museum:
  name: Richard Wagner Museum
  date: '2027-01'
  dateKind: consulted
  url: https://richard-wagner-museum.ch/geschichte/landhaus-tribschen/
stansstad:
  name:
    en: Municipality of Stansstad
    de: Gemeinde Stansstad
  date: '2027-01'
  dateKind: consulted
  url: https://www.stansstad.ch/freizeit-und-kultur/sehenswuerdigkeiten/schnitzturm.html/148
seedorf:
  name:
    en: Municipality of Seedorf
    de: Gemeinde Seedorf
  date: '2027-01'
  dateKind: consulted
  url: https://seedorf-uri.ch/portrait/geschichte-seedorf/185-schloss-a-pro
stanserhorn-railway:
  name: Stanserhorn-Bahn
  date: '2027-01'
  dateKind: consulted
  url: https://www.stanserhorn.ch/en/travel/oldtimer_funicular_train/
erih:
  name: European Route of Industrial Heritage
  date: '2027-01'
  dateKind: consulted
  url: https://www.erih.net/i-want-to-go-there/site/show/Sites/glasi-hergiswil/

# Press and other third parties
luzerner-zeitung-2018:
  name: Luzerner Zeitung
  date: '2018'
  dateKind: published
  isSecondary: true
luzerner-zeitung-2019:
  name: Luzerner Zeitung
  date: '2019'
  dateKind: published
  isSecondary: true
luzerner-zeitung-2022:
  name: Luzerner Zeitung
  date: '2022'
  dateKind: published
  isSecondary: true
luzerner-zeitung:
  name: Luzerner Zeitung
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
bote:
  name: Bote der Urschweiz
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
urner-wochenblatt:
  name: Urner Wochenblatt
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
basler-zeitung:
  name: Basler Zeitung
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
srf:
  name: SRF
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
blick:
  name: Blick
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
radio-pilatus:
  name: Radio Pilatus
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
zentralplus:
  name: zentralplus
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
innerschweiz-online:
  name: Innerschweiz Online
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
skippers:
  name: Skippers
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
marktindex:
  name: Marktindex
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
gault-millau:
  name: GaultMillau
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
artifiche:
  name: Artifiche
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
bradt:
  name: Bradt Guides
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
swiss-travel-center:
  name: Swiss Travel Center
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
wikipedia:
  name: Wikipedia
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
windsurfing-urnersee:
  name: Windsurfing Urnersee
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
surfspot:
  name: surfspot.de
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
sailmore:
  name: Sailmore Zentralschweiz
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
isyours:
  name: Switzerland Is Yours
  date: '2027-01'
  dateKind: consulted
  isSecondary: true
hotel-revue-2016:
  name: htr hotel revue
  date: '2016-02'
  dateKind: published
  isSecondary: true
sda-2004:
  name:
    en: Swiss News Agency (SDA)
    de: Schweizerische Depeschenagentur (SDA)
  date: '2004-07-23'
  dateKind: published
  isSecondary: true
high-water-2021:
  name:
    en: Nidwalden cantonal police, notice on high water
    de: Kantonspolizei Nidwalden, Mitteilung zum Hochwasser
  date: '2021-07-16'
  dateKind: published
harbour-listing:
  name:
    en: Third-party harbour listing, not verified
    de: Hafenliste von Dritten, nicht überprüft
  date: '2026'
  dateKind: version
  isSecondary: true
trip-reports:
  name:
    en: Visitors’ trip reports
    de: Reiseberichte von Gästen
  date: '2027-01'
  dateKind: consulted
  isSecondary: true

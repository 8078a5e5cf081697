# In the order of the library. The text is in articles/<id>.en.md and articles/<id>.de.md.

shore-zones:
  section: rules
  title:
    en: Shore zones and speed
    de: Uferzonen und Tempo
  summary:
    en: 10 km/h within 300 m of the shore
    de: 10 km/h bis 300 m vom Ufer
  sources: [bsv, ikv, lu-787, ow-774-11, obv]

right-of-way:
  section: rules
  title:
    en: Right of way
    de: Vortritt
  summary:
    en: Who gives way, and how far to keep off
    de: Wer ausweicht und welcher Abstand gilt
  sources: [bsv]

board-and-tow-sports:
  section: rules
  title:
    en: Board and tow sports
    de: Brett- und Schleppsport
  summary:
    en: Windsurf, kitesurf, wakeboard, waterski
    de: Windsurfen, Kiten, Wakeboard, Wasserski
  sources:
    [
      bsv,
      obv,
      lu-787,
      ur-50-2111,
      ur-50-2115,
      sz-784-331,
      schwyz-leaflet,
      hotel-revue-2016,
      luzerner-zeitung,
      radio-pilatus,
    ]

protected-areas:
  section: rules
  title:
    en: Closed and protected areas
    de: Sperr- und Schutzgebiete
  summary:
    en: Rockfall, bathing areas and nature reserves
    de: Steinschlag, Badeplätze und Naturschutz
  sources: [bsv, obv, ur-50-2115, protection-orders, high-water-2021]

equipment:
  section: rules
  title:
    en: Life jackets and equipment
    de: Rettungsmittel und Ausrüstung
  summary:
    en: What must be aboard, from SUP to yacht
    de: Was an Bord gehört, vom SUP bis zur Jacht
  sources: [bsv, obv, police-storm-2022]

licences:
  section: rules
  title:
    en: Licences and alcohol
    de: Ausweise und Alkohol
  summary:
    en: Who may take the helm
    de: Wer ans Steuer darf
  sources: [bsv]

anchoring:
  section: rules
  title:
    en: Anchoring
    de: Ankern
  summary:
    en: Where, how long, and with which light
    de: Wo, wie lange und mit welchem Licht
  sources: [bsv, protection-orders]

visiting-boats:
  section: rules
  title:
    en: Visiting with your own boat
    de: Mit dem eigenen Schiff zu Gast
  summary:
    en: Vignette, cleaning and guest berths
    de: Vignette, Reinigung und Gästeplätze
  sources: [ikv, vsz, bsv, lu-787, lu-787a, cleaning-orders, ow-774-11]

storm-warnings:
  section: signals
  title:
    en: Storm warning lights
    de: Sturmwarnleuchten
  summary:
    en: 40 or 90 orange flashes a minute
    de: Oranges Blinklicht, 40- oder 90-mal pro Minute
  hasSignals: true
  sources: [bsv, ikv]

signs:
  section: signals
  title:
    en: Signs
    de: Tafeln
  summary:
    en: Bans, duties, restrictions and permissions
    de: Verbote, Gebote, Einschränkungen, Hinweise
  hasSignals: true
  sources: [bsv]

buoys-and-marks:
  section: signals
  title:
    en: Buoys and marks
    de: Bojen und Markierungen
  summary:
    en: Closed areas, channels and obstacles
    de: Sperrzonen, Fahrrinnen und Hindernisse
  hasSignals: true
  sources: [bsv]

lights-and-shapes:
  section: signals
  title:
    en: Lights and day shapes
    de: Lichter und Tagzeichen
  summary:
    en: What to show, and what others show you
    de: Was du führst und was andere dir zeigen
  hasSignals: true
  sources: [bsv]

sound-signals:
  section: signals
  title:
    en: Sound signals
    de: Schallzeichen
  summary:
    en: Short and long blasts
    de: Kurze und lange Töne
  hasSignals: true
  sources: [bsv]

distress-signals:
  section: signals
  title:
    en: Distress signals
    de: Notzeichen
  summary:
    en: Six ways to ask for help
    de: Sechs Arten, um Hilfe zu rufen
  hasSignals: true
  sources: [bsv, alertswiss]

person-overboard:
  section: safety
  title:
    en: Person overboard
    de: Person über Bord
  summary:
    en: Shout, throw, point, stop
    de: Rufen, werfen, zeigen, stoppen
  sources: [bermuda-overboard, nsw-overboard, london-fire-brigade, alertswiss]

foehn-and-thunderstorms:
  section: safety
  title:
    en: Föhn and thunderstorms
    de: Föhn und Gewitter
  summary:
    en: The lake’s winds, and when to head in
    de: Die Winde des Sees und wann du umkehrst
  sources:
    [
      bsv,
      cdc-lightning,
      police-storm-2022,
      windsurfing-urnersee,
      sailmore,
      surfspot,
      police-talk-2020,
    ]

cold-water:
  section: safety
  title:
    en: Cold water
    de: Kaltes Wasser
  summary:
    en: Cold shock and hypothermia
    de: Kälteschock und Unterkühlung
  sources: [london-fire-brigade, cdc-hypothermia, alertswiss, rnli, cdc-rewarming]

accidents:
  section: safety
  title:
    en: Accidents
    de: Unfälle
  summary:
    en: Your duties, and who comes to help
    de: Deine Pflichten und wer zu Hilfe kommt
  sources: [bsv, ikv, lu-787, ow-774-11, alertswiss]

swimming:
  section: safety
  title:
    en: Swimming and diving
    de: Baden und Tauchen
  summary:
    en: Where it is banned, and lifesavers’ advice
    de: Wo es verboten ist, und die Baderegeln
  sources: [bsv, slrg]

quagga-mussel:
  section: invasive
  title:
    en: The quagga mussel
    de: Die Quaggamuschel
  summary:
    en: 'In the lake since 2024: do not carry it on'
    de: 'Seit 2024 im See: Verschlepp sie nicht'
  sources: [umwelt-quagga, umwelt-species, bote, luzerner-zeitung, srf]

cleaning-duty:
  section: invasive
  title:
    en: The reporting and cleaning duty
    de: Die Melde- und Reinigungspflicht
  summary:
    en: For registered boats that change waters
    de: Für immatrikulierte Schiffe beim Gewässerwechsel
  sources: [lu-787a, cleaning-orders, umwelt-cleaning, bote]

cleaning-checklist:
  section: invasive
  title:
    en: Cleaning checklist
    de: Checkliste zur Reinigung
  summary:
    en: Tick it off, for boats and boards
    de: Zum Abhaken, für Schiffe und Bretter
  sources: [umwelt-advice, umwelt-cleaning, lu-787a, bote]

boat-authorities:
  section: contacts
  title:
    en: Boat authorities
    de: Schifffahrtsämter
  summary:
    en: Registration and permits, by canton
    de: Zulassung und Bewilligungen nach Kanton
  sources: [ikv, vsz, schwyz-leaflet]

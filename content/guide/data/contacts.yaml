# Emergency numbers come first in the app; otherwise this order applies.

general-emergency:
  name:
    en: General emergency
    de: Allgemeiner Notruf
  role:
    en: The cantonal police answer
    de: Verbindet mit der Kantonspolizei
  phone: '112'
  isEmergency: true
  sources: [alertswiss]

police:
  name:
    en: Police
    de: Polizei
  role:
    en: Also for distress on the lake
    de: Auch bei Seenot
  phone: '117'
  isEmergency: true
  sources: [alertswiss]

ambulance:
  name:
    en: Ambulance
    de: Sanität
  role:
    en: Injury or sudden illness
    de: Verletzung oder akute Krankheit
  phone: '144'
  isEmergency: true
  sources: [alertswiss]

fire-brigade:
  name:
    en: Fire brigade
    de: Feuerwehr
  role:
    en: Fire
    de: Brand
  phone: '118'
  isEmergency: true
  sources: [alertswiss]

rega:
  name: Rega
  role:
    en: Air rescue
    de: Luftrettung
  phone: '1414'
  isEmergency: true
  sources: [alpine-rescue]

rega-abroad:
  name:
    en: Rega, foreign SIM card
    de: Rega, ausländische SIM-Karte
  role:
    en: Air rescue
    de: Luftrettung
  phone: '+41333333333'
  isEmergency: true
  isUnconfirmed: true
  sources: [rega-tox-citations]

tox-info:
  name: Tox Info Suisse
  role:
    en: Poisoning
    de: Vergiftung
  phone: '145'
  isEmergency: true
  isUnconfirmed: true
  sources: [rega-tox-citations]

tox-info-abroad:
  name:
    en: Tox Info Suisse, from abroad
    de: Tox Info Suisse, aus dem Ausland
  role:
    en: Poisoning
    de: Vergiftung
  phone: '+41442515151'
  isEmergency: true
  isUnconfirmed: true
  sources: [rega-tox-citations]

police-lucerne:
  name:
    en: Lucerne police
    de: Luzerner Polizei
  role:
    en: General line, also for the water police
    de: Allgemeine Nummer, auch für die Wasserpolizei
  phone: '+41412488117'
  sources: [police-lucerne]

police-uri:
  name:
    en: Uri police
    de: Kantonspolizei Uri
  role:
    en: General police line, not for emergencies
    de: Allgemeine Nummer, nicht für Notfälle
  phone: '+41418745353'
  sources: [police-uri]

police-schwyz:
  name:
    en: Schwyz police
    de: Kantonspolizei Schwyz
  role:
    en: General police line, not for emergencies
    de: Allgemeine Nummer, nicht für Notfälle
  phone: '+41418192929'
  sources: [police-schwyz]

police-obwalden:
  name:
    en: Obwalden police
    de: Kantonspolizei Obwalden
  role:
    en: General police line, not for emergencies
    de: Allgemeine Nummer, nicht für Notfälle
  phone: '+41416666500'
  sources: [police-obwalden]

police-nidwalden:
  name:
    en: Nidwalden police
    de: Kantonspolizei Nidwalden
  role:
    en: General police line, not for emergencies
    de: Allgemeine Nummer, nicht für Notfälle
  phone: '+41416184466'
  sources: [police-nidwalden]

sgv:
  name:
    en: Lake Lucerne Navigation Company
    de: Schifffahrtsgesellschaft SGV
  role:
    en: Scheduled boats (SGV)
    de: Kursschiffe
  phone: '+41413676767'
  sources: [sgv]

schwyz-boat-inspectorate:
  name:
    en: Schwyz boat inspectorate
    de: Schiffsinspektorat Schwyz
  role:
    en: Boat registration; number from 2015
    de: Schiffszulassung; Nummer von 2015
  phone: '+41418192171'
  isUnconfirmed: true
  sources: [schwyz-leaflet]

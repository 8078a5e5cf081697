- title:
    en: Your own lights
    de: Deine Lichter
  signals:
    - picture: lights-motor-vessel
      name:
        en: Under engine
        de: Unter Motor
      meaning:
        en: >-
          Red and green side lights, with either masthead and stern lights or an all-round white
          light. This includes sailing boats under engine. Shown from ahead.
        de: >-
          Rotes und grünes Seitenlicht, dazu Topp- und Hecklicht oder ein weisses Rundumlicht. Das
          gilt auch für Segelschiffe unter Motor. Ansicht von vorn.
    - picture: lights-sailing-vessel
      name:
        en: Under sail
        de: Unter Segel
      meaning:
        en: Red and green side lights, and a white stern light. Shown from above, bow up.
        de: Rotes und grünes Seitenlicht und ein weisses Hecklicht. Ansicht von oben.
    - picture: lights-tricolour
      name:
        en: Under sail, tricolour
        de: Unter Segel, Dreifarbenlicht
      meaning:
        en: One lantern at the masthead may replace the side and stern lights. Shown from above.
        de: Eine Laterne im Masttopp darf Seiten- und Hecklicht ersetzen. Ansicht von oben.
    - picture: lights-sailing-red-over-green
      name:
        en: Under sail, red over green
        de: Unter Segel, Rot über Grün
      meaning:
        en: >-
          Two all-round lights that you may add to the side and stern lights, but not to a
          tricolour. Shown from ahead.
        de: >-
          Zwei Rundumlichter, die du zusätzlich zu Seiten- und Hecklicht führen darfst, aber nicht
          zum Dreifarbenlicht. Ansicht von vorn.
    - picture: lights-all-round-white
      name:
        en: One all-round white light
        de: Ein weisses Rundumlicht
      meaning:
        en: >-
          Enough under sail alone, for engines up to 6 kW, and for boats whose papers limit
          them to 7 m and 7 kn. On rowing and paddle craft it may flash.
        de: >-
          Genügt unter Segel, mit Motor bis 6 kW und für Schiffe bis 7 m und 7 kn mit Eintrag im
          Ausweis. Auf Ruder- und Paddelbooten darf es blitzen.
    - picture: lights-at-anchor
      name:
        en: At anchor
        de: Vor Anker
      meaning:
        en: An all-round white light, unless you lie at the shore or at an approved berth.
        de: >-
          Ein weisses Rundumlicht, ausser du liegst am Ufer oder an einem bewilligten Liegeplatz.

- title:
    en: Other boats at night
    de: Andere Schiffe bei Nacht
  signals:
    - picture: lights-priority-vessel
      name:
        en: Green above the masthead light
        de: Grün über dem Topplicht
      meaning:
        en: A priority vessel, such as a scheduled boat. Clear its track. Shown from ahead.
        de: Ein Vorrangschiff, etwa ein Kursschiff. Gib seine Fahrstrasse frei. Ansicht von vorn.
    - picture: lights-police
      name:
        en: Blue flashing light
        de: Blaues Blinklicht
      meaning:
        en: Police or rescue. Everyone gives way.
        de: Polizei oder Rettung. Alle weichen aus.
    - picture: lights-fishing
      name:
        en: All-round yellow light
        de: Gelbes Rundumlicht
      meaning:
        en: A professional fisher working nets. Keep 50 m off, and 200 m when you cross astern.
        de: Ein Berufsfischer an den Netzen. Halte 50 m Abstand, hinter ihm 200 m.
    - picture: lights-protect-from-wash
      name:
        en: Red over white
        de: Rot über Weiss
      meaning:
        en: Protect this vessel from wash. Slow down and pass wide.
        de: Schütze dieses Schiff vor Wellenschlag. Passiere langsam und mit viel Abstand.
    - picture: lights-dangerous-anchor
      name:
        en: White over white
        de: Weiss über Weiss
      meaning:
        en: Its anchor gear can endanger you. Keep clear.
        de: Sein Ankergeschirr kann dich gefährden. Halte Abstand.

- title:
    en: Other boats by day
    de: Andere Schiffe bei Tag
  signals:
    - picture: shape-green-ball
      name:
        en: Green ball
        de: Grüner Ball
      meaning:
        en: A priority vessel, such as a scheduled boat. Clear its track.
        de: Ein Vorrangschiff, etwa ein Kursschiff. Gib seine Fahrstrasse frei.
    - picture: shape-yellow-ball
      name:
        en: Yellow ball
        de: Gelber Ball
      meaning:
        en: A professional fisher working nets. Keep 50 m off, and 200 m when you cross astern.
        de: Ein Berufsfischer an den Netzen. Halte 50 m Abstand, hinter ihm 200 m.
    - picture: shape-white-ball
      name:
        en: White ball
        de: Weisser Ball
      meaning:
        en: A boat that is trolling. As far as possible, keep 50 m off, and 200 m astern.
        de: Ein Schleppangler. Halte soweit möglich 50 m Abstand, hinter ihm 200 m.
    - picture: flag-a-divers
      name:
        en: Board A, white and blue
        de: Tafel A, weiss und blau
      meaning:
        en: Divers are in the water. Keep 50 m off. At night the board is lit.
        de: Taucher sind im Wasser. Halte 50 m Abstand. Nachts ist die Tafel beleuchtet.
    - picture: flag-k-police
      name:
        en: Flag K, yellow and blue
        de: Flagge K, gelb und blau
      meaning:
        en: The police, border guard or fisheries inspectors want to make contact with you.
        de: Polizei, Grenzwache oder Fischereiaufsicht wollen mit dir Kontakt aufnehmen.
    - picture: flag-protect-from-wash
      name:
        en: Flag, red over white
        de: Flagge, Rot über Weiss
      meaning:
        en: Protect this vessel from wash. Slow down and pass wide.
        de: Schütze dieses Schiff vor Wellenschlag. Passiere langsam und mit viel Abstand.
    - picture: flag-dangerous-anchor
      name:
        en: Two white flags
        de: Zwei weisse Flaggen
      meaning:
        en: Its anchor gear can endanger you. Keep clear.
        de: Sein Ankergeschirr kann dich gefährden. Halte Abstand.
    - picture: flag-unable-to-manoeuvre
      name:
        en: Red flag, swung
        de: Rote Flagge, geschwenkt
      meaning:
        en: The vessel cannot manoeuvre, so give way. At night it swings a light.
        de: Das Schiff ist manövrierunfähig; weiche aus. Nachts schwenkt es ein Licht.

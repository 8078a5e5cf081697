- title:
    en: Bans
    de: Verbote
  signals:
    - picture: sign-no-passage
      code: A.1
      name:
        en: No passage
        de: Durchfahrt verboten
      meaning:
        en: 'Red, white and red bands: no craft may pass.'
        de: 'Rot-weiss-rote Streifen: Hier darf niemand durchfahren.'
    - picture: sign-no-passage-lights
      code: A.1
      name:
        en: No passage, as lights
        de: Durchfahrt verboten, als Lichter
      meaning:
        en: Two red lights, one above the other, mean the same.
        de: Zwei rote Lichter übereinander bedeuten dasselbe.
    - picture: sign-no-motor-vessels
      code: A.2
      name:
        en: No motor vessels
        de: Verbot für Motorschiffe
      meaning:
        en: Do not enter under engine.
        de: Fahr nicht unter Motor hinein.
    - picture: sign-no-waterskiing
      code: A.3
      name:
        en: No waterskiing
        de: Wasserskifahren verboten
      meaning:
        en: Do not tow a skier here.
        de: Hier darfst du niemanden auf Ski schleppen.
    - picture: sign-no-sailing
      code: A.4
      name:
        en: No sailing boats
        de: Verbot für Segelschiffe
      meaning:
        en: Do not enter under sail.
        de: Fahr nicht unter Segel hinein.
    - picture: sign-no-windsurfing
      code: A.4bis
      name:
        en: No windsurfing
        de: Windsurfen verboten
      meaning:
        en: Windsurfers must stay out.
        de: Windsurfer müssen draussen bleiben.
    - picture: sign-no-overtaking
      code: A.5
      name:
        en: No overtaking
        de: Überholen verboten
      meaning:
        en: Stay behind the boat ahead.
        de: Bleib hinter dem Schiff vor dir.
    - picture: sign-no-meeting
      code: A.6
      name:
        en: No meeting or overtaking
        de: Begegnen und Überholen verboten
      meaning:
        en: Do not pass another boat here, in either direction.
        de: Fahr hier an keinem Schiff vorbei, in keiner Richtung.
    - picture: sign-no-stopping
      code: A.7
      name:
        en: No stopping
        de: Stillliegen verboten
      meaning:
        en: Neither anchor nor moor here.
        de: Hier darfst du weder ankern noch festmachen.
    - picture: sign-no-anchoring
      code: A.8
      name:
        en: No anchoring
        de: Ankern verboten
      meaning:
        en: Do not drop your anchor here.
        de: Lass hier keinen Anker fallen.
    - picture: sign-no-mooring
      code: A.9
      name:
        en: No mooring
        de: Festmachen verboten
      meaning:
        en: Do not tie up. At piers, the plate “Ausgenommen Kursschiffe” exempts scheduled boats.
        de: Mach hier nicht fest. An Schiffstationen steht der Zusatz «Ausgenommen Kursschiffe».
    - picture: sign-no-turning
      code: A.10
      name:
        en: No turning
        de: Wenden verboten
      meaning:
        en: Do not turn round here.
        de: Hier darfst du nicht wenden.
    - picture: sign-no-wash
      code: A.11
      name:
        en: No wash
        de: Wellenschlag verboten
      meaning:
        en: Slow down, so that you cause no harmful wash or suction.
        de: Fahr so langsam, dass kein schädlicher Wellenschlag oder Sog entsteht.
    - picture: sign-stay-between-marks
      code: A.12
      name:
        en: Stay between the marks
        de: Zwischen den Zeichen bleiben
      meaning:
        en: Pass between the white halves, not outside the red ones.
        de: Fahr zwischen den weissen Hälften durch, nicht ausserhalb der roten.
    - picture: sign-no-swimming
      code: A.14
      name:
        en: No swimming
        de: Baden verboten
      meaning:
        en: Stay out of the water here.
        de: Geh hier nicht ins Wasser.

- title:
    en: Duties
    de: Gebote
  signals:
    - picture: sign-mandatory-direction
      code: B.1
      name:
        en: Go this way
        de: Vorgeschriebene Richtung
      meaning:
        en: Follow the arrow.
        de: Folge dem Pfeil.
    - picture: sign-stop
      code: B.2
      name:
        en: Stop
        de: Anhalten
      meaning:
        en: Stop under the conditions stated.
        de: Halte unter den angegebenen Bedingungen an.
    - picture: sign-speed-limit
      code: B.3
      name:
        en: Speed limit
        de: Höchstgeschwindigkeit
      meaning:
        en: The number is your top speed in km/h.
        de: Die Zahl nennt dein Höchsttempo in km/h.
    - picture: sign-sound-signal
      code: B.4
      name:
        en: Sound a signal
        de: Schallzeichen geben
      meaning:
        en: Use your horn here.
        de: Gib hier ein Signal mit dem Horn.
    - picture: sign-special-care
      code: B.5
      name:
        en: Take special care
        de: Besondere Vorsicht
      meaning:
        en: Keep a sharp lookout.
        de: Halte besonders gut Ausschau.

- title:
    en: Restrictions
    de: Einschränkungen
  signals:
    - picture: sign-limited-headroom
      code: C.1
      name:
        en: Limited headroom
        de: Beschränkte Höhe
      meaning:
        en: Check the height of your mast or cabin.
        de: Prüf die Höhe von Mast und Aufbau.
    - picture: sign-limited-width
      code: C.2
      name:
        en: Limited width
        de: Beschränkte Breite
      meaning:
        en: The passage is narrow.
        de: Die Durchfahrt ist eng.
    - picture: sign-distance-from-bank
      code: C.3
      name:
        en: Keep off the bank
        de: Abstand vom Ufer
      meaning:
        en: Stay the stated number of metres away.
        de: Halte so viele Meter Abstand, wie die Zahl angibt.
    - picture: sign-limited-depth
      code: C.4
      name:
        en: Limited depth
        de: Beschränkte Tiefe
      meaning:
        en: Check your draught.
        de: Prüf deinen Tiefgang.

- title:
    en: Recommendations
    de: Empfehlungen
  signals:
    - picture: sign-bridge-span-two-way
      code: D.1
      name:
        en: Bridge span, two-way
        de: Brückendurchfahrt mit Gegenverkehr
      meaning:
        en: 'One yellow diamond: use this span, and expect oncoming boats.'
        de: 'Eine gelbe Raute: Nimm diese Öffnung und rechne mit Gegenverkehr.'
    - picture: sign-bridge-span-one-way
      code: D.1
      name:
        en: Bridge span, one-way
        de: Brückendurchfahrt ohne Gegenverkehr
      meaning:
        en: 'Two yellow diamonds: use this span. It is for your direction only.'
        de: 'Zwei gelbe Rauten: Nimm diese Öffnung. Sie gilt nur für deine Richtung.'
    - picture: sign-keep-to-green-side
      code: D.2
      name:
        en: Keep to the green side
        de: Auf der grünen Seite bleiben
      meaning:
        en: The recommended passage lies between the green halves.
        de: Die empfohlene Durchfahrt liegt zwischen den grünen Hälften.

- title:
    en: Permissions and information
    de: Erlaubnisse und Hinweise
  signals:
    - picture: sign-passage-allowed
      code: E.1
      name:
        en: Passage permitted
        de: Durchfahrt gestattet
      meaning:
        en: 'Green, white and green bands: you may pass.'
        de: 'Grün-weiss-grüne Streifen: Du darfst durchfahren.'
    - picture: sign-stopping-allowed
      code: E.2
      name:
        en: Stopping permitted
        de: Stillliegen gestattet
      meaning:
        en: You may anchor or moor here.
        de: Hier darfst du ankern oder festmachen.
    - picture: sign-anchoring-allowed
      code: E.3
      name:
        en: Anchoring permitted
        de: Ankern gestattet
      meaning:
        en: You may drop your anchor here.
        de: Hier darfst du den Anker werfen.
    - picture: sign-mooring-allowed
      code: E.4
      name:
        en: Mooring permitted
        de: Festmachen gestattet
      meaning:
        en: You may tie up here.
        de: Hier darfst du festmachen.
    - picture: sign-waterskiing-allowed
      code: E.5
      name:
        en: Waterskiing permitted
        de: Wasserskifahren gestattet
      meaning:
        en: Marks an area or a lane for tow sports.
        de: Bezeichnet eine Fläche oder Startgasse für Schleppsport.
    - picture: sign-windsurfing-allowed
      code: E.5bis
      name:
        en: Windsurfing permitted
        de: Windsurfen gestattet
      meaning:
        en: Marks an area for windsurfers.
        de: Bezeichnet eine Fläche für Windsurfer.
    - picture: sign-kitesurfing-allowed
      code: E.5ter
      name:
        en: Kitesurfing permitted
        de: Kitesurfen gestattet
      meaning:
        en: Marks an area for kitesurfers.
        de: Bezeichnet eine Fläche für Kitesurfer.
    - picture: sign-recommended-direction
      code: E.6
      name:
        en: Recommended direction
        de: Empfohlene Richtung
      meaning:
        en: The arrow shows the advised way.
        de: Der Pfeil zeigt den empfohlenen Weg.
    - picture: sign-end-of-restriction
      code: E.11
      name:
        en: End of a ban or duty
        de: Ende eines Verbots oder Gebots
      meaning:
        en: The previous sign no longer applies.
        de: Die vorherige Tafel gilt nicht mehr.
    - picture: sign-overhead-power-line
      code: E.12
      name:
        en: Overhead power line
        de: Hochspannungsleitung
      meaning:
        en: Mind your mast.
        de: Achte auf deinen Mast.

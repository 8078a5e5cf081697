- title:
    en: Buoys
    de: Bojen
  signals:
    - picture: buoy-closed-area
      name:
        en: Yellow spheres
        de: Gelbe Kugeln
      meaning:
        en: >-
          The area is closed to all craft. With a sign, it is closed to the type shown. With the
          waterski sign ashore, it is an area for tow sports.
        de: >-
          Die Fläche ist für alle gesperrt. Mit einer Tafel gilt die Sperre nur für die
          gezeigte Schiffsart.
          Mit der Wasserski-Tafel am Ufer ist es eine Fläche für Schleppsport.
    - picture: buoy-tow-lane
      name:
        en: Large yellow spheres, red and green tops
        de: Grosse gelbe Kugeln, oben rot und grün
      meaning:
        en: The mouth of a lane for tow sports. Red is on the left, green on the right.
        de: Die Einfahrt einer Startgasse für Schleppsport. Rot liegt links, Grün rechts.
    - picture: buoy-fishing-gear
      name:
        en: Red and white float
        de: Rot-weisser Schwimmer
      meaning:
        en: Fishing gear that can obstruct your boat. Keep clear.
        de: Fanggerät, das dein Schiff behindern kann. Halte Abstand.

- title:
    en: Channels, harbours and piers
    de: Fahrrinnen, Häfen und Stationen
  signals:
    - picture: mark-channel
      code: G.2
      name:
        en: Red cylinder and green cone
        de: Roter Zylinder und grüner Kegel
      meaning:
        en: A channel. Coming from the lake, leave red on your left and green on your right.
        de: Eine Fahrrinne. Vom See her kommend lässt du Rot links und Grün rechts liegen.
    - picture: mark-harbour-entrance
      name:
        en: Red and green light
        de: Rotes und grünes Licht
      meaning:
        en: >-
          A harbour entrance. Seen from the lake, red is on the left and green on the right. A
          yellow light may guide your approach.
        de: >-
          Eine Hafeneinfahrt. Vom See aus gesehen ist Rot links und Grün rechts. Dazu kann ein
          gelbes Ansteuerlicht kommen.
    - picture: mark-passenger-pier
      name:
        en: Red light
        de: Rotes Licht
      meaning:
        en: One or more red lights mark a passenger pier, sometimes with a yellow one.
        de: >-
          Ein oder mehrere rote Lichter bezeichnen eine Schiffstation, manchmal mit einem gelben.

- title:
    en: Obstacles
    de: Hindernisse
  signals:
    - picture: mark-isolated-obstacle
      code: G.1
      name:
        en: Cone, point down
        de: Kegel, Spitze unten
      meaning:
        en: A single obstacle. The cone is red or unpainted.
        de: Ein einzelnes Hindernis. Der Kegel ist rot oder unbemalt.
    - picture: mark-shoal
      code: G.2
      name:
        en: Cylinder and cone near the shore
        de: Zylinder und Kegel in Ufernähe
      meaning:
        en: A shoal. The cylinder is on its lake side, the cone on its land side.
        de: Eine Untiefe. Der Zylinder steht seeseitig, der Kegel landseitig.
    - picture: mark-cardinal-north
      code: G.3
      name:
        en: Two cones, points up
        de: Zwei Kegel, Spitzen oben
      meaning:
        en: A large obstacle. The deep water is to the north.
        de: Ein grosses Hindernis. Das tiefe Wasser liegt im Norden.
    - picture: mark-cardinal-east
      code: G.3
      name:
        en: Two cones, bases together
        de: Zwei Kegel, Spitzen auseinander
      meaning:
        en: A large obstacle. The deep water is to the east.
        de: Ein grosses Hindernis. Das tiefe Wasser liegt im Osten.
    - picture: mark-cardinal-south
      code: G.3
      name:
        en: Two cones, points down
        de: Zwei Kegel, Spitzen unten
      meaning:
        en: A large obstacle. The deep water is to the south.
        de: Ein grosses Hindernis. Das tiefe Wasser liegt im Süden.
    - picture: mark-cardinal-west
      code: G.3
      name:
        en: Two cones, points together
        de: Zwei Kegel, Spitzen zueinander
      meaning:
        en: A large obstacle. The deep water is to the west.
        de: Ein grosses Hindernis. Das tiefe Wasser liegt im Westen.

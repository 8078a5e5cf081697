# These zones do not overlap, so a position has at most one of them.

- id: inner-shore-zone
  type: shore_speed
  name: { en: Inner shore zone, de: Innere Uferzone }
  within: [band-150]
  excluding: [lucerne-bay, alpnachersee]
  restriction: speed_limit_shortest_route
  speedLimitKmh: 10
  ruleText:
    en: Within 150 m of the shore, motor boats keep to 10 km/h and enter only to land, leave, lie still or pass a narrows, by the shortest route. This includes sailing boats under engine. Every craft keeps 25 m from reeds and water lilies.
    de: Bis 150 m vom Ufer fahren Motorschiffe höchstens 10 km/h und nur auf kürzestem Weg, um an- oder abzulegen, stillzuliegen oder eine Engstelle zu passieren. Das gilt auch für Segelschiffe unter Motor. Alle halten 25 m Abstand zu Schilf und Seerosen.
  legalSource: BSV Art. 53
  isApproximate: false

- id: inner-shore-zone-lucerne-bay
  type: shore_speed
  name: { en: 'Inner shore zone, Lucerne bay', de: 'Innere Uferzone, Luzerner Seebucht' }
  within: [band-150, lucerne-bay]
  restriction: speed_limit
  speedLimitKmh: 10
  ruleText: &travel-along-shore
    en: Within 150 m of the shore, motor boats keep to 10 km/h. This includes sailing boats under engine. The ban on travelling along the shore does not apply here. Every craft keeps 25 m from reeds and water lilies.
    de: Bis 150 m vom Ufer fahren Motorschiffe höchstens 10 km/h. Das gilt auch für Segelschiffe unter Motor. Das Verbot von Längsfahrten gilt hier nicht. Alle halten 25 m Abstand zu Schilf und Seerosen.
  legalSource: BSV Art. 53; IKV Art. 10; LU 787 § 24
  isApproximate: false

- id: inner-shore-zone-alpnachersee
  type: shore_speed
  name: { en: 'Inner shore zone, Alpnachersee', de: 'Innere Uferzone, Alpnachersee' }
  within: [band-150, alpnachersee]
  restriction: speed_limit
  speedLimitKmh: 10
  ruleText: *travel-along-shore
  legalSource: BSV Art. 53; IKV Art. 10; OW 774.11 Art. 21
  isApproximate: false

- id: outer-shore-zone
  type: shore_speed
  name: { en: Outer shore zone, de: Äussere Uferzone }
  within: [band-300]
  excluding: [band-150, lucerne-bay, horw-bay]
  restriction: speed_limit
  speedLimitKmh: 10
  ruleText:
    en: From 150 to 300 m off the shore, motor boats keep to 10 km/h. This includes sailing boats under engine. The 300 m also count from reed beds and structures in the water.
    de: Von 150 bis 300 m vor dem Ufer fahren Motorschiffe höchstens 10 km/h. Das gilt auch für Segelschiffe unter Motor. Die 300 m zählen auch ab Schilfbeständen und Bauten im Wasser.
  legalSource: BSV Art. 53
  isApproximate: false

- id: lucerne-bay
  type: shore_speed
  name: { en: Lucerne bay, de: Luzerner Seebucht }
  within: [lucerne-bay]
  excluding: [band-150]
  restriction: speed_limit
  speedLimitKmh: 10
  ruleText:
    en: Motor boats keep to 10 km/h in the whole bay, west of the line from the Seeburg pier to the Wagner Museum pier.
    de: Motorschiffe fahren in der ganzen Bucht höchstens 10 km/h, westlich der Linie von der Schiffstation Seeburg zur Schiffstation beim Wagner-Museum.
  legalSource: LU 787 § 23
  isApproximate: false

- id: horw-bay
  type: shore_speed
  name: { en: Horw bay, de: Horwer Seebucht }
  within: [horw-bay]
  excluding: [band-150]
  restriction: speed_limit
  speedLimitKmh: 10
  ruleText:
    en: Motor boats keep to 10 km/h in the whole bay, north of the line from the cantonal border at Hergiswil to Hinterrüti.
    de: Motorschiffe fahren in der ganzen Bucht höchstens 10 km/h, nördlich der Linie von der Kantonsgrenze bei Hergiswil nach Hinterrüti.
  legalSource: LU 787 § 23
  isApproximate: false

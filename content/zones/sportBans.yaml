- id: wakeboard-shore-band
  type: sport_ban
  name: { en: Tow sports ban near the shore, de: Wakeboardverbot in den Uferzonen }
  within: [band-300]
  restriction: no_riding
  bannedSports: [wakeboard]
  ruleText:
    en: No wakeboarding, wakesurfing or waterskiing within 300 m of the shore, except in officially marked lanes.
    de: Kein Wakeboarden, Wakesurfen oder Wasserskifahren bis 300 m vom Ufer, ausser in amtlich markierten Startgassen.
  legalSource: BSV Art. 54
  isApproximate: false

- id: lucerne-bay-sport-ban
  type: sport_ban
  name: { en: 'Board sports ban, Lucerne bay', de: 'Surfverbot, Luzerner Seebucht' }
  within: [lucerne-bay]
  restriction: no_riding
  bannedSports: [windsurf, kitesurf, wakeboard]
  ruleText:
    en: No windsurfing or kitesurfing west of the line from the Seeburg pier to the Wagner Museum pier. The whole bay counts as a shore zone, which also rules out wakeboarding and waterskiing.
    de: Kein Windsurfen oder Kitesurfen westlich der Linie von der Schiffstation Seeburg zur Schiffstation beim Wagner-Museum. Die ganze Bucht gilt als Uferzone, was auch Wakeboarden und Wasserskifahren ausschliesst.
  legalSource: LU 787 §§ 23, 25; BSV Art. 54
  isApproximate: false

- id: horw-bay-sport-ban
  type: sport_ban
  name: { en: 'Kite and wakeboard ban, Horw bay', de: 'Kite- und Wakeboardverbot, Horwer Seebucht' }
  within: [horw-bay]
  restriction: no_riding
  bannedSports: [kitesurf, wakeboard]
  ruleText:
    en: No kitesurfing north of the line from the cantonal border at Hergiswil to Hinterrüti. The whole bay counts as a shore zone, which also rules out wakeboarding and waterskiing.
    de: Kein Kitesurfen nördlich der Linie von der Kantonsgrenze bei Hergiswil nach Hinterrüti. Die ganze Bucht gilt als Uferzone, was auch Wakeboarden und Wasserskifahren ausschliesst.
  legalSource: LU 787 §§ 23, 25; BSV Art. 54
  isApproximate: false

- id: brunnen-kitesurf-ban
  type: sport_ban
  name: { en: Kitesurf ban off Brunnen, de: Kiteverbot vor Brunnen }
  within: [off-brunnen]
  restriction: no_riding
  bannedSports: [kitesurf]
  ruleText:
    en: No kitesurfing across the full width of the lake, from the line west of Treib to the line south of the Rütli. The ban covers both Schwyz and Uri waters.
    de: Kein Kitesurfen auf der ganzen Seebreite, von der Linie westlich von Treib bis zur Linie südlich des Rütli. Das Verbot gilt auf Schwyzer und Urner Seegebiet.
  legalSource: SZ 784.331 § 4; UR 50.2111 Art. 10a; UR 50.2115 Art. 2
  isApproximate: false

- id: southern-urnersee-kitesurf-ban
  type: sport_ban
  name: { en: 'Kitesurf ban, southern Urnersee', de: 'Kiteverbot, südlicher Urnersee' }
  within: [southern-urnersee]
  restriction: no_riding
  bannedSports: [kitesurf]
  ruleText:
    en: No kitesurfing south of the line from Schiltegg to the Gruonbach. The ban does not cover windsurfers.
    de: Kein Kitesurfen südlich der Linie von der Schiltegg zum Gruonbach. Für Windsurfer gilt das Verbot nicht.
  legalSource: UR 50.2111 Art. 10a; UR 50.2115 Art. 2
  isApproximate: false

- id: uri-kitesurf-shore-band
  type: sport_ban
  name: { en: Kitesurf ban along the Uri shore, de: Kiteverbot am Urner Ufer }
  within: [uri-shore]
  excluding: [off-brunnen, southern-urnersee]
  restriction: launch_and_land_only
  bannedSports: [kitesurf]
  ruleText:
    en: Within 150 m of the shore, kitesurfers only launch and land, by the shortest route. Keep 200 m from scheduled boats.
    de: Bis 150 m vom Ufer nur auf kürzestem Weg starten und landen. Halte mit dem Kite 200 m Abstand zu Kursschiffen.
  legalSource: UR 50.2111 Art. 10a
  isApproximate: true

- id: schwyz-kitesurf-shore-band
  type: sport_ban
  name: { en: Kitesurf ban along the Schwyz shore, de: Kiteverbot am Schwyzer Ufer }
  within: [schwyz-shore]
  excluding: [off-brunnen]
  restriction: launch_and_land_only
  bannedSports: [kitesurf]
  ruleText:
    en: Within 150 m of the shore, kitesurfers only launch and land, by the shortest route, and stay away from public baths and harbour entrances. Keep 200 m from scheduled boats, cargo vessels and convoys.
    de: Bis 150 m vom Ufer nur auf kürzestem Weg starten und landen, und nicht bei öffentlichen Badeanlagen oder Hafeneinfahrten. Halte mit dem Kite 200 m Abstand zu Kursschiffen, Güterschiffen und Verbänden.
  legalSource: SZ 784.331 § 2
  isApproximate: true

- id: schwyz-piers-kitesurf-ban
  type: sport_ban
  name: { en: Kitesurf ban at Schwyz piers, de: Kiteverbot bei Schwyzer Schiffstationen }
  within: [schwyz-piers]
  restriction: no_riding
  bannedSports: [kitesurf]
  ruleText:
    en: No kitesurfing within 150 m of piers for scheduled boats. The ban also covers bridges, public baths and harbour entrances, which this map does not mark.
    de: Kein Kitesurfen im Umkreis von 150 m um Landestellen der Kursschiffe. Das Verbot gilt auch bei Brücken, öffentlichen Badeanlagen und Hafeneinfahrten, die diese Karte nicht markiert.
  legalSource: SZ 784.331 § 2
  isApproximate: true

- id: isleten-kite-launch-ban
  type: sport_ban
  name: { en: 'Kite launch ban, Isleten', de: 'Start- und Landeverbot für Kites, Isleten' }
  within: [isleten-delta]
  restriction: no_launching
  bannedSports: [kitesurf]
  season: { firstDay: 06-15, lastDay: 08-31 }
  ruleText:
    en: From 15 June to 31 August, no kite launching or landing on the delta north of the Isenthalerbach. Start from the water, 150 m out.
    de: Vom 15. Juni bis 31. August kein Starten oder Landen mit dem Kite auf dem Delta nördlich des Isenthalerbachs. Starte vom Wasser aus, 150 m vor dem Ufer.
  legalSource: UR 50.2115 Art. 3
  isApproximate: true

- id: harderband
  type: lock
  name: { en: Harderband rockfall area, de: Steinschlaggebiet Harderband }
  within: [harderband]
  restriction: no_entry
  ruleText:
    en: Danger of rockfall. Closed all year to boats, boards, swimmers and divers.
    de: Steinschlaggefahr. Ganzjährig gesperrt für Schiffe und Boards sowie zum Baden und Tauchen.
  legalSource: UR 50.2115 Art. 6
  isApproximate: true

- id: isleten-lawn
  type: lock
  name: { en: Isleten bathing lawn, de: Badewiese Isleten }
  within: [isleten-lawn, band-20]
  restriction: no_entry
  season: { firstDay: 06-01, lastDay: 09-30 }
  ruleText:
    en: From 1 June to 30 September, the bathing lawn and a 20 m strip of the lake are closed to boats and boards.
    de: Vom 1. Juni bis 30. September sind die Badewiese und ein 20 m breiter Seestreifen für Schiffe und Boards gesperrt.
  legalSource: UR 50.2115 Art. 2, 4, 5
  isApproximate: true

- id: fluelen-lido
  type: lock
  name: { en: Flüelen lido, de: Strandbad Flüelen }
  within: [fluelen-lido, band-20]
  restriction: no_entry
  season: { firstDay: 06-01, lastDay: 09-30 }
  ruleText:
    en: From 1 June to 30 September, the lido and a 20 m strip of the lake are closed to boats and boards.
    de: Vom 1. Juni bis 30. September sind das Strandbad und ein 20 m breiter Seestreifen für Schiffe und Boards gesperrt.
  legalSource: UR 50.2115 Art. 2, 4, 5
  isApproximate: true

- id: gruonbach-beach
  type: lock
  name: { en: Gruonbach beach, de: Gruonbachstrand }
  within: [gruonbach-beach]
  restriction: no_entry
  ruleText:
    en: Closed all year to boats and boards, except for direct access to approved berths.
    de: Ganzjährig für Schiffe und Boards gesperrt, ausser für die direkte Zufahrt zu bewilligten Standplätzen.
  legalSource: UR 50.2115 Art. 2, 6a
  isApproximate: true

- id: reuss-delta
  type: nature
  name: { en: 'Reuss delta, zones I and II', de: 'Reussdelta, Zonen I und II' }
  within: [reuss-delta]
  restriction: no_entry
  ruleText:
    en: No craft of any kind and no swimming. The reserve runs from the Seedorf lido to the Flüelen shooting range, and 150 m out into the lake.
    de: Keine Wasserfahrzeuge jeder Art und kein Baden. Das Schutzgebiet reicht vom Strandbad Seedorf bis zum Schiessstand Flüelen und 150 m in den See hinaus.
  legalSource: UR 10.5110 Art. 2, 7, 8
  isApproximate: true

- id: reuss-delta-zone-3
  type: nature
  name: { en: 'Reuss delta, zone III', de: 'Reussdelta, Zone III' }
  within: [reuss-islands]
  restriction: no_registered_boats
  ruleText:
    en: No surfboards and no registered boats, except rowing boats. The stricter zones I and II lie next to it.
    de: Keine Surfbretter und keine immatrikulierten Schiffe, ausser Ruderbooten. Die strengeren Zonen I und II liegen daneben.
  legalSource: UR 10.5110 Art. 9
  isApproximate: true

- id: breitenacherried
  type: nature
  name: { en: Breitenacherried, de: Breitenacherried }
  within: [breitenacherried]
  restriction: no_disturbance
  ruleText:
    en: Protected water in front of the fen at Greppen. Do not damage plants or disturb animals.
    de: Geschützte Wasserzone vor dem Ried bei Greppen. Beschädige keine Pflanzen und störe keine Tiere.
  legalSource: LU 712a §§ 2, 3
  isApproximate: true

- id: staederried
  type: nature
  name: { en: Städerried, de: Städerried }
  within: [staederried]
  restriction: no_disturbance
  ruleText:
    en: Protected fen and floodplain at Alpnach. Parts of the adjoining water are closed. The detailed rules are not on record here, so keep clear and follow the signs.
    de: Geschütztes Ried- und Auengebiet bei Alpnach. Teile der angrenzenden Seefläche sind gesperrt. Die genauen Regeln sind hier nicht erfasst; halte Abstand und beachte die Signale.
  legalSource: OW 786.46
  isApproximate: true

- id: hopfraeben-zone-1
  type: water_protection
  name: { en: 'Hopfräben, water zone 1', de: 'Hopfräben, Wasserzone 1' }
  within: [hopfraeben]
  restriction: no_entry
  ruleText:
    en: No passage, landing, anchoring or swimming.
    de: Kein Befahren, Anlegen, Ankern oder Baden.
  legalSource: SZ 722.315 § 9
  isApproximate: true

- id: hopfraeben-zone-2
  type: water_protection
  name: { en: 'Hopfräben, water zone 2', de: 'Hopfräben, Wasserzone 2' }
  within: [hopfraeben]
  restriction: no_anchoring
  ruleText:
    en: No anchoring. The closed water zone 1 lies next to it.
    de: Kein Ankern. Die gesperrte Wasserzone 1 liegt daneben.
  legalSource: SZ 722.315 § 10
  isApproximate: true

- id: steinibachried
  type: water_protection
  name: { en: Steinibachried, de: Steinibachried }
  within: [steinibachried]
  restriction: no_entry
  ruleText:
    en: No sport or recreation of any kind in the water zone, which yellow buoys mark.
    de: Keinerlei Sport oder Erholung in der Wasserzone, die mit gelben Bojen markiert ist.
  legalSource: LU 712 § 6
  isApproximate: true

- id: stansstaderried
  type: water_protection
  name: { en: Stansstaderried, de: Stansstaderried }
  within: [stansstaderried]
  restriction: no_entry
  ruleText:
    en: No entering, passage, landing, anchoring or swimming in the lake and shore zone.
    de: Kein Betreten, Befahren, Anlegen, Ankern oder Baden in der See- und Uferzone.
  legalSource: NW 332.14 § 8
  isApproximate: true

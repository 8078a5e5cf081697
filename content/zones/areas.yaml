# Named extents that the zones combine. areaDefinition.ts explains each kind.
# Lines are converted from the LV03 values in the law. Sites are from swissNAMES3D 2020.

band-20: { kind: shore_band, widthM: 20 }
band-150: { kind: shore_band, widthM: 150 }
band-300: { kind: shore_band, widthM: 300 }

# LU 787 § 23(1)(a): from the Seeburg pier to the Wagner Museum pier.
lucerne-bay:
  kind: basin
  lines: [[{ lat: 47.04556, lon: 8.34467 }, { lat: 47.04207, lon: 8.33013 }]]
  contains: { lat: 47.05, lon: 8.325 }

# LU 787 § 23(1)(b): from the cantonal border at Hergiswil to Hinterrüti.
horw-bay:
  kind: basin
  lines: [[{ lat: 46.9984, lon: 8.31258 }, { lat: 47.00309, lon: 8.32278 }]]
  contains: { lat: 47.005, lon: 8.314 }

# The law draws no line here. This one crosses the narrows at the Acheregg bridge.
alpnachersee:
  kind: basin
  lines: [[{ lat: 46.97875, lon: 8.3317 }, { lat: 46.97835, lon: 8.33246 }]]
  contains: { lat: 46.96444, lon: 8.31025 }

# SZ 784.331 § 4: the Treib line and the Rütli line.
off-brunnen:
  kind: basin
  lines:
    - [{ lat: 46.98369, lon: 8.57432 }, { lat: 46.99635, lon: 8.56802 }]
    - [{ lat: 46.96326, lon: 8.59327 }, { lat: 46.96305, lon: 8.6141 }]
  contains: { lat: 46.98, lon: 8.603 }

# UR 50.2111 Art. 10a: from Schiltegg to the Gruonbach.
southern-urnersee:
  kind: basin
  lines: [[{ lat: 46.91557, lon: 8.59422 }, { lat: 46.91574, lon: 8.62212 }]]
  contains: { lat: 46.905, lon: 8.61 }

# The ends are where cantonal borders meet the shore, to about 100 m.
schwyz-shore:
  kind: shore_stretches
  widthM: 150
  stretches:
    - [{ lat: 47.0598, lon: 8.4006 }, { lat: 47.0654, lon: 8.4303 }] # Merlischachen to Greppen
    - [{ lat: 46.9954, lon: 8.4736 }, { lat: 46.9524, lon: 8.6209 }] # Ober Nas to Sisikon

# North of the Rütli line, the ban off Brunnen covers the rest of Uri's shore.
uri-shore:
  kind: shore_stretches
  widthM: 150
  stretches:
    - [{ lat: 46.9524, lon: 8.6209 }, { lat: 46.96326, lon: 8.59327 }] # Sisikon to the Rütli line

schwyz-piers:
  kind: shore_sites
  radiusM: 150
  positions:
    - { lat: 47.06351, lon: 8.40737 } # Merlischachen
    - { lat: 47.07992, lon: 8.43868 } # Küssnacht
    - { lat: 46.99296, lon: 8.48791 } # Rotschuo
    - { lat: 46.99198, lon: 8.50278 } # Gersau Förstli
    - { lat: 46.99058, lon: 8.52605 } # Gersau
    - { lat: 46.99332, lon: 8.60531 } # Brunnen

# UR 50.2115 Art. 2(3a)
gruonbach-beach:
  kind: shoreward_of_line
  line: [{ lat: 46.9179, lon: 8.62269 }, { lat: 46.91658, lon: 8.62293 }]

# UR 10.5110 Art. 2: from the Flüelen shooting range to the Seedorf lido. The range's position is
# not on record, so the stretch starts where the delta's shore meets the village.
reuss-delta:
  kind: shore_stretches
  widthM: 150
  stretches: [[{ lat: 46.8975, lon: 8.6195 }, { lat: 46.88874, lon: 8.60263 }]]

# These outlines exist only as plans, so each is the water around its site.
isleten-delta: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.91995, lon: 8.59589 }] }
isleten-lawn: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.91685, lon: 8.59488 }] }
fluelen-lido: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.90938, lon: 8.62237 }] }
harderband: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.92236, lon: 8.58853 }] }
reuss-islands: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.89404, lon: 8.60536 }] }
hopfraeben: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.99873, lon: 8.59077 }] }
steinibachried: { kind: shore_sites, radiusM: 150, positions: [{ lat: 47.01177, lon: 8.31387 }] }
stansstaderried: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.97027, lon: 8.34001 }] }
breitenacherried: { kind: shore_sites, radiusM: 150, positions: [{ lat: 47.06161, lon: 8.43036 }] }
staederried: { kind: shore_sites, radiusM: 150, positions: [{ lat: 46.94921, lon: 8.28248 }] }

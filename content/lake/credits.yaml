official:
  - subject: { en: Shoreline (VECTOR25), de: Uferlinie (VECTOR25) }
    publisher: swisstopo, FOEN
    dataDate: '2007'
  - subject: { en: Relief, de: Relief }
    publisher: Mapzen Terrain Tiles (SRTM, EU-DEM)
    dataDate: null

sample:
  - subject: { en: Simplified shoreline, de: Vereinfachte Uferlinie }
    publisher: BFS GEOSTAT
    dataDate: '2026'

common:
  - subject: { en: Place names and positions, de: Ortsnamen und Positionen }
    publisher: swisstopo (swissNAMES3D)
    dataDate: '2020'
  - subject: { en: Positions of ports, de: Positionen der Häfen }
    publisher: © OpenStreetMap contributors (ODbL)
    dataDate: '2026-02'
  - subject: { en: Federal navigation rules, de: Schifffahrtsregeln des Bundes }
    publisher: Fedlex (BSV, SR 747.201.1)
    dataDate: '2022-01-01'
  - subject: { en: Cantonal rules and zones, de: Kantonale Regeln und Zonen }
    publisher: Luzern, Uri, Schwyz, Obwalden, Nidwalden
    dataDate: '2026'

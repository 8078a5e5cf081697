import type { Station } from '../../contracts/station';

type StationRow = [id: string, name: string, lat: number, lon: number, transitStopKey: string];

/** The landing stages of the SGV and the car ferry. Positions: swissNAMES3D, swisstopo. */
const STATION_ROWS: StationRow[] = [
  ['alpnachstad', 'Alpnachstad', 46.95593, 8.27941, '8508503'],
  ['bauen', 'Bauen', 46.9352, 8.5806, '8508474'],
  ['beckenried', 'Beckenried', 46.96702, 8.47567, '8508467'],
  ['beckenried-niederdorf', 'Beckenried Niederdorf', 46.97196, 8.45962, '8530721'],
  ['brunnen', 'Brunnen', 46.99332, 8.60531, '8508470'],
  ['buochs', 'Buochs', 46.97542, 8.42644, '8508466'],
  ['ennetbuergen', 'Ennetbürgen', 46.98775, 8.4212, '8508465'],
  ['flueelen', 'Flüelen', 46.90353, 8.62385, '8508476'],
  ['gersau', 'Gersau', 46.99058, 8.52605, '8508468'],
  ['gersau-foerstli', 'Gersau Förstli', 46.99198, 8.50278, '8530722'],
  ['greppen', 'Greppen', 47.05617, 8.42654, '8508487'],
  ['hergiswil', 'Hergiswil', 46.98447, 8.31259, '8508481'],
  ['hermitage', 'Hermitage', 47.04238, 8.34927, '8508485'],
  ['hertenstein', 'Hertenstein', 47.02662, 8.40364, '8508462'],
  ['isleten-isenthal', 'Isleten-Isenthal', 46.91995, 8.59589, '8508475'],
  ['kastanienbaum', 'Kastanienbaum', 47.00807, 8.34125, '8508478'],
  ['kehrsiten-dorf', 'Kehrsiten Dorf', 47.00046, 8.36559, '8508480'],
  ['kehrsiten-buergenstock', 'Kehrsiten-Bürgenstock', 47.00307, 8.38243, '8508489'],
  ['kuessnacht-am-rigi', 'Küssnacht am Rigi', 47.07992, 8.43868, '8508488'],
  ['luzern-bahnhofquai', 'Luzern Bahnhofquai', 47.0515, 8.31011, '8508492'],
  ['luzern-schweizerhofquai', 'Luzern Schweizerhofquai', 47.054, 8.31106, '8508505'],
  ['meggen', 'Meggen', 47.04444, 8.37954, '8508484'],
  ['meggenhorn', 'Meggenhorn', 47.03363, 8.3541, '8508504'],
  ['merlischachen', 'Merlischachen', 47.06351, 8.40737, '8508486'],
  ['rotschuo', 'Rotschuo', 46.99296, 8.48791, '8530773'],
  ['rotzloch', 'Rotzloch', 46.96566, 8.32894, '8508482'],
  ['ruetli', 'Rütli', 46.97042, 8.59335, '8508471'],
  ['seeburg', 'Seeburg', 47.04558, 8.34451, '8508461'],
  ['seedorf', 'Seedorf', 46.89006, 8.59876, '8530833'],
  ['sisikon', 'Sisikon', 46.94813, 8.61888, '8508472'],
  ['st-niklausen', 'St. Niklausen', 47.01993, 8.34117, '8508477'],
  ['stansstad', 'Stansstad', 46.98068, 8.33608, '8508483'],
  ['tellsplatte', 'Tellsplatte', 46.93405, 8.61244, '8508473'],
  ['treib', 'Treib', 46.98728, 8.58564, '8508469'],
  ['tribschen', 'Tribschen', 47.04206, 8.3313, '8508479'],
  ['verkehrshaus-lido', 'Verkehrshaus-Lido', 47.05076, 8.33383, '8508459'],
  ['vitznau', 'Vitznau', 47.00942, 8.48231, '8508464'],
  ['weggis', 'Weggis', 47.03141, 8.43314, '8508463'],
];

export const STATIONS: Station[] = STATION_ROWS.map(([id, name, lat, lon, transitStopKey]) => ({
  id,
  name,
  lat,
  lon,
  transitStopKey,
}));

export function findStation(transitStopKey: string): Station | undefined {
  return STATIONS.find((station) => station.transitStopKey === transitStopKey);
}

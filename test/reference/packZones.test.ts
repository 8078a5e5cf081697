import { readPack } from '../../content/pack/readPack';
import { SPORTS } from '../../contracts/zone';
import { ROUTES } from '../../dev/simulator/routes';
import { containsPosition, findPositionsOutside, findZonesWithTurf } from '../support/packGeometry';
import { readTestPack } from '../support/readTestPack';
import { readReferenceRows, REFERENCE_PACK_DIRECTORY } from './referenceData';

const { lake, ports, stations, zones } = readPack(REFERENCE_PACK_DIRECTORY).content;
const rows = readReferenceRows('expected_zones.csv').map((row) => {
  const position = { lat: Number(row.lat), lon: Number(row.lon) };
  return { ...row, position, foundZones: findZonesWithTurf(zones, position) };
});

test('all 400 reference points lie on the water', () => {
  expect(rows.filter((row) => containsPosition(lake.shoreline, row.position))).toHaveLength(400);
});

test('the polygons give the reference speed limits', () => {
  const limits = rows.map((row) => row.foundZones.flatMap((zone) => zone.speedLimitKmh ?? []));
  expect(limits.map(String)).toEqual(rows.map((row) => row.speed_limit_kmh));
});

test.each(SPORTS)('the polygons give the reference %s bans', (sport) => {
  const column = `is_${sport}_banned`;
  const determinedRows = rows.filter((row) => row[column] !== '');
  const bans = determinedRows.map((row) =>
    row.foundZones.some((zone) => zone.bannedSports.includes(sport)),
  );
  expect(bans.map(String)).toEqual(determinedRows.map((row) => row[column]));
});

test('the inner zone holds exactly the reference points within 150 m of the shore', () => {
  const innerRows = rows.filter((row) =>
    row.foundZones.some((zone) => zone.id.startsWith('inner-shore-zone')),
  );
  expect(innerRows.map((row) => row.position)).toEqual(
    rows.filter((row) => Number(row.shore_distance_m) < 150).map((row) => row.position),
  );
});

test('the official pack and the sample hold the same zones', () => {
  const omitPolygon = (zone) => ({ ...zone, polygon: null });
  expect(zones.map(omitPolygon)).toEqual(readTestPack().zones.map(omitPolygon));
});

test('no port or station lies in an area that is closed to boats', () => {
  const closedZones = zones.filter((zone) => zone.restriction === 'no_entry');
  expect(
    [...ports, ...stations].filter((site) => findZonesWithTurf(closedZones, site).length > 0),
  ).toEqual([]);
});

test.each(Object.keys(ROUTES).filter((routeId) => routeId !== 'outsideCoverage'))(
  'the simulator route %s stays on the water',
  (routeId) => {
    expect(findPositionsOutside(ROUTES[routeId], lake.shoreline)).toEqual([]);
  },
);

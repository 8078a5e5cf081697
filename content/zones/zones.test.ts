import fc from 'fast-check';

import { ZONE_TYPES } from '../../contracts/zone';
import { containsPosition, findZonesWithTurf } from '../../test/support/packGeometry';
import { readTestPack } from '../../test/support/readTestPack';

const { lake, zones } = readTestPack();
const speedZones = zones.filter((zone) => zone.type === 'shore_speed');

const [west, south, east, north] = lake.bounds;
const positionArbitrary = fc.record({
  lat: fc.nat(1e6).map((step) => south + ((north - south) * step) / 1e6),
  lon: fc.nat(1e6).map((step) => west + ((east - west) * step) / 1e6),
});
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1_000 };

function findBannedSports(position) {
  const sports = findZonesWithTurf(zones, position).flatMap((zone) => zone.bannedSports);
  return [...new Set(sports)].sort();
}

test('the sample holds zones of every type', () => {
  expect(new Set(zones.map((zone) => zone.type))).toEqual(new Set(ZONE_TYPES));
});

test('zone ids are unique', () => {
  expect(new Set(zones.map((zone) => zone.id)).size).toBe(zones.length);
});

test('exactly the shore speed zones have a speed limit', () => {
  expect(zones.filter((zone) => zone.speedLimitKmh !== null)).toEqual(speedZones);
});

test('exactly the sport bans name sports', () => {
  expect(zones.filter((zone) => zone.bannedSports.length > 0)).toEqual(
    zones.filter((zone) => zone.type === 'sport_ban'),
  );
});

test('every closed or protected area is marked approximate', () => {
  const exactTypes = zones.filter((zone) => !zone.isApproximate).map((zone) => zone.type);
  expect(new Set(exactTypes)).toEqual(new Set(['shore_speed', 'sport_ban']));
});

test('no zone covers land', () => {
  fc.assert(
    fc.property(
      positionArbitrary.filter((position) => !containsPosition(lake.shoreline, position)),
      (position) => findZonesWithTurf(zones, position).length === 0,
    ),
    PROPERTY_OPTIONS,
  );
});

test('one speed zone applies wherever wakeboarding is banned, and none elsewhere', () => {
  fc.assert(
    fc.property(
      positionArbitrary.filter((position) => containsPosition(lake.shoreline, position)),
      (position) =>
        findZonesWithTurf(speedZones, position).length ===
        (findBannedSports(position).includes('wakeboard') ? 1 : 0),
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['off Weggis', { lat: 47.0308, lon: 8.4331 }, 'speed_limit_shortest_route'],
  ['in Lucerne bay', { lat: 47.0532, lon: 8.315 }, 'speed_limit'],
  ['on the Alpnachersee', { lat: 46.9662, lon: 8.3278 }, 'speed_limit'],
])('the inner zone %s has its own restriction', (_name, position, restriction) => {
  expect(findZonesWithTurf(speedZones, position)).toMatchObject([
    { id: expect.stringMatching(/^inner-shore-zone/), restriction },
  ]);
});

test.each([
  ['Lucerne bay', { lat: 47.0465, lon: 8.333 }, ['kitesurf', 'wakeboard', 'windsurf']],
  ['Horw bay', { lat: 47.005, lon: 8.314 }, ['kitesurf', 'wakeboard']],
  ['the water off Brunnen', { lat: 46.98, lon: 8.603 }, ['kitesurf']],
  ['the southern Urnersee', { lat: 46.914, lon: 8.608 }, ['kitesurf']],
  ['the central Urnersee', { lat: 46.917, lon: 8.608 }, []],
  ['the Gersau basin', { lat: 46.979, lon: 8.504 }, []],
])('the sports banned in %s follow the law', (_name, position, sports) => {
  expect(findBannedSports(position)).toEqual(sports);
});

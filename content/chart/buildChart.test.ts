import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { strFromU8 } from 'fflate';

import { CHART_PATHS, getSportsKey, selectBans, SPORT_SELECTIONS } from '../../contracts/chart';
import { TEST_PACK_DIRECTORY } from '../../test/support/testPackDirectory';
import { readPack } from '../pack/readPack';

const GRID_STEP_DEG = 0.004;

const { content, files } = readPack(TEST_PACK_DIRECTORY);
const { zones } = content;
const waterPositions = listWaterPositions(content.lake);

function listWaterPositions({ bounds: [west, south, east, north], shoreline }) {
  const positions = [];
  for (let lon = west; lon < east; lon += GRID_STEP_DEG) {
    for (let lat = south; lat < north; lat += GRID_STEP_DEG) {
      positions.push([lon, lat]);
    }
  }
  return positions.filter((position) => booleanPointInPolygon(position, shoreline));
}

function readFeatures(path, kind) {
  const { features } = JSON.parse(strFromU8(files[path]));
  return features.filter(({ properties }) => properties.kind === kind);
}

function isInAnyZone(position, candidates) {
  return candidates.some(({ polygon }) => booleanPointInPolygon(position, polygon));
}

test('no position with a speed limit is drawn as open water', () => {
  const [openWater] = readFeatures(CHART_PATHS.water, 'open_water');
  const speedZones = zones.filter(({ type }) => type === 'shore_speed');

  const openPositions = waterPositions.filter((position) =>
    booleanPointInPolygon(position, openWater),
  );

  expect(openPositions.length).toBeGreaterThan(300);
  expect(openPositions.filter((position) => isInAnyZone(position, speedZones))).toEqual([]);
});

test.each(Object.entries(SPORT_SELECTIONS))('the hatching for %s covers its bans', (_, sports) => {
  const hatchedArea = readFeatures(CHART_PATHS.water, 'sport_ban').find(
    ({ properties }) => properties.sports === getSportsKey(sports),
  );
  const bannedPositions = waterPositions.filter((position) =>
    isInAnyZone(position, selectBans(zones, sports)),
  );

  const hatchedPositions = waterPositions.filter((position) =>
    booleanPointInPolygon(position, hatchedArea),
  );

  expect(hatchedPositions).toEqual(expect.arrayContaining(bannedPositions));
  // The merged area is 1 m wider than the zones.
  expect(hatchedPositions.length).toBeLessThanOrEqual(bannedPositions.length * 1.02);
});

test('every speed sign stands in a zone with its limit', () => {
  const signs = readFeatures(CHART_PATHS.labels, 'speed_sign');

  const misplacedSigns = signs.filter(({ geometry, properties }) => {
    const matchingZones = zones.filter((zone) => String(zone.speedLimitKmh) === properties.name);
    return !isInAnyZone(geometry, matchingZones);
  });

  expect(signs.length).toBeGreaterThan(100);
  expect(misplacedSigns).toEqual([]);
});

test.each(['lock', 'nature', 'water_protection'])('each %s zone has a label inside it', (type) => {
  const labels = readFeatures(CHART_PATHS.labels, type);

  const unlabelledZones = zones
    .filter((zone) => zone.type === type)
    .filter((zone) => !labels.some(({ geometry }) => isInAnyZone(geometry, [zone])));

  expect(unlabelledZones.map(({ id }) => id)).toEqual([]);
});

test('a ban label names the selected sports that its zone bans, in both languages', () => {
  const texts = readFeatures(CHART_PATHS.labels, 'sport_ban')
    .filter(({ properties }) => properties.sports === getSportsKey(SPORT_SELECTIONS.windSports))
    .map(({ properties }) => `${properties.en} / ${properties.de}`);

  expect(new Set(texts)).toEqual(
    new Set(['No kiting / Kein Kiten', 'No windsurfing or kiting / Kein Windsurfen und Kiten']),
  );
});

test("the font of users' point names has all 256 glyph ranges", () => {
  const paths = Object.keys(files).filter((path) => path.includes('/Barlow-SemiBold/'));

  expect(paths).toHaveLength(256);
});

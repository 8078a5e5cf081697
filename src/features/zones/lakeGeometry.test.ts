import {
  createPolygon,
  createPosition,
  createRectangle,
  createTestZone,
} from '../../../test/support/createTestZone';
import { findLineObstacles } from './findLineObstacles';
import { getLakeIndex, locatePosition } from './lakeIndex';
import { predictZoneEntries } from './predictZoneEntries';

const JULY = '2026-07-06';
const island = createRectangle(900, 900, 1_100, 1_100);
const shoreZone = createTestZone({
  type: 'shore_speed',
  restriction: 'speed_limit',
  polygon: createPolygon(createRectangle(1, 0, 300, 2_000)),
});
const summerClosure = createTestZone({
  polygon: createPolygon(createRectangle(1_150, 900, 1_300, 1_100)),
  season: { firstDay: '06-01', lastDay: '09-30' },
});
/** A square lake with an island, a shore zone in the west and a closed area east of the island. */
const content = {
  lake: { shoreline: createPolygon(createRectangle(0, 0, 2_000, 2_000), island) },
  zones: [shoreZone, summerClosure],
};
const index = getLakeIndex(content);

describe('locatePosition', () => {
  test.each([
    ['on open water', 500, 'water', []],
    ['in the shore zone', 100, 'water', [shoreZone]],
    ["between the shoreline and a zone's outline", 0.5, 'water', [shoreZone]],
    ['24 m ashore', -24, 'shore', [shoreZone]],
    ['26 m ashore', -26, 'land', []],
  ])('%s', (_name, eastM, surface, zones) => {
    expect(locatePosition(index, createPosition(eastM, 500))).toMatchObject({ surface, zones });
  });

  test('an island counts as shore', () => {
    expect(locatePosition(index, createPosition(850, 1_000)).shoreDistanceM).toBeCloseTo(50, 0);
  });
});

describe('findLineObstacles', () => {
  function checkLine(from, to, lakeDate = JULY) {
    return findLineObstacles(
      content,
      createPosition(...from),
      createPosition(...to),
      lakeDate,
      'motor',
    );
  }

  test.each([
    ['open water', [500, 500], [1_500, 500], false],
    ['an island', [500, 1_000], [1_500, 1_000], true],
    ['an island just ahead', [850, 1_000], [1_500, 1_000], true],
    ['a start at a pier ashore', [-40, 500], [1_500, 500], false],
    ['an end at a port ashore', [500, 500], [2_100, 500], false],
    ['an end far inland', [500, 500], [2_400, 500], true],
    ['a line wholly inland', [-500, 500], [-500, 550], true],
    ['a line of no length', [500, 500], [500, 500], false],
  ])('%s', (_name, from, to, crossesLand) => {
    expect(checkLine(from, to).crossesLand).toBe(crossesLand);
  });

  test.each([
    ['a line through', [1_200, 500], [1_200, 1_500], JULY, [summerClosure]],
    ['a line inside', [1_200, 950], [1_200, 1_050], JULY, [summerClosure]],
    ['a line beside', [1_400, 500], [1_400, 1_500], JULY, []],
    ['a line out of season', [1_200, 500], [1_200, 1_500], '2026-10-06', []],
  ])('closed areas of %s', (_name, from, to, lakeDate, closedAreas) => {
    expect(checkLine(from, to, lakeDate).closedAreas).toEqual(closedAreas);
  });
});

describe('predictZoneEntries', () => {
  function predictEntries(position, headingDeg, speedMps) {
    const course = { position: createPosition(...position), headingDeg, speedMps };
    return predictZoneEntries(index, course, () => true);
  }

  test.each([
    [159, [{ zone: shoreZone, distanceM: expect.closeTo(159, 0) }]],
    [161, []],
  ])('at 10 m/s, a zone %d m ahead', (distanceM, expectedEntries) => {
    expect(predictEntries([300 + distanceM, 500], 270, 10)).toEqual(expectedEntries);
  });

  test('a zone that the course passes through is reported once', () => {
    expect(predictEntries([1_200, 850], 0, 20)).toHaveLength(1);
  });

  test('a zone behind land is not reported', () => {
    expect(predictEntries([880, 1_000], 90, 20)).toEqual([]);
  });
});

import { readPack } from '../../content/pack/readPack';
import { SPORTS } from '../../contracts/zone';
import { getLakeIndex, locatePosition } from '../../src/features/zones/lakeIndex';
import { findStrictestSpeedZone } from '../../src/features/zones/rules';
import { describeSeededCourses } from '../support/seededCourses';
import { readReferenceRows, REFERENCE_PACK_DIRECTORY } from './referenceData';

const { content } = readPack(REFERENCE_PACK_DIRECTORY);
const rows = readReferenceRows('expected_zones.csv').map((row) => ({
  ...row,
  location: locatePosition(getLakeIndex(content), { lat: Number(row.lat), lon: Number(row.lon) }),
}));

describe("the app's lookup of the reference positions", () => {
  test('finds all 400 on the water', () => {
    expect(rows.filter(({ location }) => location.surface === 'water')).toHaveLength(400);
  });

  test('gives the shore distance within 3 m', () => {
    const errorsM = rows.map((row) => Math.abs(row.location.shoreDistanceM - row.shore_distance_m));
    expect(Math.max(...errorsM)).toBeLessThanOrEqual(3);
  });

  test('gives the speed limit', () => {
    const limits = rows.map(
      ({ location }) => findStrictestSpeedZone(location.zones)?.speedLimitKmh,
    );
    expect(limits.map((limit) => String(limit ?? ''))).toEqual(
      rows.map((row) => row.speed_limit_kmh),
    );
  });

  test.each(SPORTS)('gives the %s ban wherever it is determined', (sport) => {
    const wrongRows = rows.filter(({ location, [`is_${sport}_banned`]: expectedText }) => {
      const isBanned = location.zones.some(({ bannedSports }) => bannedSports.includes(sport));
      return expectedText !== '' && expectedText !== String(isBanned);
    });
    expect(wrongRows.map(({ lat, lon }) => [lat, lon])).toEqual([]);
  });
});

describeSeededCourses(content);

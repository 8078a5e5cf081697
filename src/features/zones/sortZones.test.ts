import { createTestZone } from '../../../test/support/createTestZone';
import { sortZones } from './sortZones';

const ZONES = [
  { id: 'summer', season: { firstDay: '06-01', lastDay: '09-30' } },
  { id: 'wakeboard', restriction: 'no_riding', bannedSports: ['wakeboard'] },
  { id: 'speed', restriction: 'speed_limit' },
  { id: 'kitesurf', restriction: 'no_riding', bannedSports: ['kitesurf'] },
].map(createTestZone);

test.each([
  ['wakeboard', '2026-07-06', ['summer', 'wakeboard', 'kitesurf', 'speed']],
  ['motor', '2026-07-06', ['summer', 'kitesurf', 'speed', 'wakeboard']],
  ['motor', '2026-10-06', ['kitesurf', 'speed', 'wakeboard', 'summer']],
])('the order for %s on %s', (activity, lakeDate, expectedIds) => {
  expect(sortZones(ZONES, activity, lakeDate).map(({ id }) => id)).toEqual(expectedIds);
});

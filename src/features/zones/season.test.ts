import { isInSeason } from './season';

test.each([
  ['2026-11-30', false],
  ['2026-12-01', true],
  ['2027-01-31', true],
  ['2027-02-01', false],
])('a season across the new year includes %s: %s', (lakeDate, isExpected) => {
  expect(isInSeason({ season: { firstDay: '12-01', lastDay: '01-31' } }, lakeDate)).toBe(
    isExpected,
  );
});

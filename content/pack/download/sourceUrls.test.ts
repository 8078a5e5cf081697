import { getTimetableYear } from './sourceUrls';

test.each([
  ['2025-12-13', 2025],
  ['2025-12-14', 2026],
  ['2026-01-01', 2026],
  ['2026-12-12', 2026],
  ['2026-12-13', 2027],
  ['2029-12-08', 2029],
  ['2029-12-09', 2030],
])('%s lies in timetable year %d', (date, year) => {
  expect(getTimetableYear(date)).toBe(year);
});

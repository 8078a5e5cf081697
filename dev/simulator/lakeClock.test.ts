import { replaceClockField } from './lakeClock';

const SUMMER_TIME_MS = Date.parse('2026-07-06T14:12:00+02:00');

test('a new time of day is read as time at the lake', () => {
  expect(replaceClockField(SUMMER_TIME_MS, 'time', '00:30')).toBe(
    Date.parse('2026-07-06T00:30:00+02:00'),
  );
});

test('a new date keeps the time of day across a clock change', () => {
  expect(replaceClockField(SUMMER_TIME_MS, 'date', '2026-12-01')).toBe(
    Date.parse('2026-12-01T14:12:00+01:00'),
  );
});

test('a cleared field gives no time', () => {
  expect(replaceClockField(SUMMER_TIME_MS, 'date', '')).toBeNaN();
});

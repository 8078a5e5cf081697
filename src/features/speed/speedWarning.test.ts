import { NO_SPEED_WARNING, updateSpeedWarning } from './speedWarning';

const ZONE = { id: 'shore', speedLimitKmh: 10 };
const ACTIVE_WARNING = { zone: ZONE, pendingSinceMs: null };

/** Each reading is `[timeMs, speedKmh, zone]`. The zone defaults to one limited to 10 km/h. */
function isWarningAfter(initialState, ...readings) {
  const finalState = readings.reduce(
    (state, [timeMs, speedKmh, zone = ZONE]) =>
      updateSpeedWarning(state, { zone, speedKmh, timeMs }),
    initialState,
  );
  return finalState.zone !== null;
}

test.each([
  [11.1, 5_000, true],
  [11.1, 4_999, false],
  [11, 60_000, false],
])('%d km/h for %d ms warns: %s', (speedKmh, durationMs, isExpected) => {
  expect(isWarningAfter(NO_SPEED_WARNING, [0, speedKmh], [durationMs, speedKmh])).toBe(isExpected);
});

test.each([
  [10, 5_000, false],
  [10, 4_999, true],
  [10.1, 60_000, true],
])('%d km/h for %d ms keeps the warning: %s', (speedKmh, durationMs, isExpected) => {
  expect(isWarningAfter(ACTIVE_WARNING, [0, speedKmh], [durationMs, speedKmh])).toBe(isExpected);
});

test('a slow reading restarts the time to the warning', () => {
  expect(isWarningAfter(NO_SPEED_WARNING, [0, 15], [3_000, 9], [4_000, 15], [8_000, 15])).toBe(
    false,
  );
});

test('a fast reading restarts the time to clear', () => {
  expect(isWarningAfter(ACTIVE_WARNING, [0, 8], [3_000, 12], [4_000, 8], [8_000, 8])).toBe(true);
});

test.each([
  [4_999, true],
  [5_000, false],
])('%d ms after leaving the zone, the warning stands: %s', (elapsedMs, isExpected) => {
  expect(isWarningAfter(ACTIVE_WARNING, [0, 30, null], [elapsedMs, 30, null])).toBe(isExpected);
});

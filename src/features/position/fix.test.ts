import { acceptFix } from './fix';

const RAW_FIX = {
  timestampMs: 50_000,
  lat: 47,
  lon: 8.5,
  accuracyM: 5,
  speedMps: 1,
  headingDeg: 9,
};
const RECEIPT = { previousTimestampMs: 49_000, wallTimeMs: 50_000, monotonicTimeMs: 7 };

test('a fix carries its monotonic time of receipt', () => {
  expect(acceptFix(RAW_FIX, RECEIPT)).toEqual({ ...RAW_FIX, receivedAtMs: 7, isUsable: true });
});

test.each([
  [50, true],
  [50.1, false],
])('an accuracy of %d m gives isUsable %s', (accuracyM, isUsable) => {
  expect(acceptFix({ ...RAW_FIX, accuracyM }, RECEIPT).isUsable).toBe(isUsable);
});

test.each([
  { lat: NaN },
  { lat: 90.1 },
  { lon: -180.1 },
  { accuracyM: -1 },
  { accuracyM: Infinity },
  { timestampMs: NaN },
])('a fix with %o is dropped', (fields) => {
  expect(acceptFix({ ...RAW_FIX, ...fields }, RECEIPT)).toBeNull();
});

test('a repeated timestamp is dropped', () => {
  expect(acceptFix(RAW_FIX, { ...RECEIPT, previousTimestampMs: 50_000 })).toBeNull();
});

test('a timestamp that steps backwards is accepted', () => {
  expect(acceptFix(RAW_FIX, { ...RECEIPT, previousTimestampMs: 90_000 })).not.toBeNull();
});

test.each([
  [10_000, true],
  [10_001, false],
  [-10_001, false],
])('a first fix %d ms from the wall clock is accepted: %s', (offsetMs, isAccepted) => {
  const receipt = { ...RECEIPT, previousTimestampMs: null, wallTimeMs: 50_000 + offsetMs };
  expect(acceptFix(RAW_FIX, receipt) !== null).toBe(isAccepted);
});

test('a later fix is not compared with the wall clock', () => {
  expect(acceptFix(RAW_FIX, { ...RECEIPT, wallTimeMs: 9_000_000 })).not.toBeNull();
});

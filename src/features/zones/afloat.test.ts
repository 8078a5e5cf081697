import { INITIAL_AFLOAT_STATE, updateAfloatState } from './afloat';

const AFTER_LAND = { isAfloat: false, lastOnLandAtMs: 0 };

test.each([
  ['water', 80, true],
  ['shore', 20, true],
  ['shore', 21, false],
  ['land', 0, false],
])('a first fix on %s at %d km/h is afloat: %s', (surface, speedKmh, isExpected) => {
  const state = updateAfloatState(INITIAL_AFLOAT_STATE, { surface, speedKmh, timeMs: 0 });
  expect(state.isAfloat).toBe(isExpected);
});

test.each([
  ['shore', 10, 1_000, true],
  ['shore', 11, 1_000, false],
  ['water', 29, 1_000, true],
  ['water', 30, 14_999, false],
  ['water', 30, 15_000, true],
])('on %s at %d km/h, %d ms after land, is afloat: %s', (surface, speedKmh, timeMs, isExpected) => {
  expect(updateAfloatState(AFTER_LAND, { surface, speedKmh, timeMs }).isAfloat).toBe(isExpected);
});

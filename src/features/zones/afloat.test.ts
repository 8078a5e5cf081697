import { INITIAL_AFLOAT_STATE, updateAfloatState } from './afloat';

const AFTER_LAND = { ...INITIAL_AFLOAT_STATE, lastOnLandAtMs: 0 };
const AFTER_WATER = { ...INITIAL_AFLOAT_STATE, status: 'afloat', lastAfloatAtMs: 0 };

test.each([
  ['water', 80, 'afloat'],
  ['shore', 20, 'afloat'],
  ['shore', 21, 'on_land'],
  ['land', 0, 'on_land'],
])('a first fix on %s at %d km/h is %s', (surface, speedKmh, expectedStatus) => {
  const state = updateAfloatState(INITIAL_AFLOAT_STATE, { surface, speedKmh, timeMs: 0 });
  expect(state.status).toBe(expectedStatus);
});

test.each([
  ['shore', 10, 1_000, 'afloat'],
  ['shore', 11, 1_000, 'on_land'],
  ['water', 29, 1_000, 'afloat'],
  ['water', 30, 14_999, 'on_land'],
  ['water', 30, 15_000, 'afloat'],
])(
  'a fix on %s at %d km/h, %d ms after land, is %s',
  (surface, speedKmh, timeMs, expectedStatus) => {
    expect(updateAfloatState(AFTER_LAND, { surface, speedKmh, timeMs }).status).toBe(
      expectedStatus,
    );
  },
);

test.each([
  [3_000, 'outlier'],
  [3_001, 'on_land'],
])('a fix on land, %d ms after water, is %s', (timeMs, expectedStatus) => {
  const state = updateAfloatState(AFTER_WATER, { surface: 'land', speedKmh: 35, timeMs });
  expect(state.status).toBe(expectedStatus);
});

test("a cyclist's one fix on the water does not make the next one ashore an outlier", () => {
  const onWater = updateAfloatState(AFTER_LAND, { surface: 'water', speedKmh: 22, timeMs: 1_000 });
  const state = updateAfloatState(onWater, { surface: 'shore', speedKmh: 22, timeMs: 2_000 });
  expect(state.status).toBe('on_land');
});

import { calculateMetresPerDp, calculateScaleBar } from './mapScale';

const LUCERNE = { lat: 47, lon: 8.3 };

test('one dp covers 13 m at zoom 12 at the latitude of the lake', () => {
  expect(calculateMetresPerDp({ center: LUCERNE, zoom: 12 })).toBeCloseTo(13.03, 2);
});

test.each([
  [9, 10_000, 96],
  [10, 5_000, 96],
  [11, 2_000, 77],
  [12, 1_000, 77],
  [19, 10, 98],
])('at zoom %d the scale bar shows %d m in %d dp', (zoom, lengthM, widthDp) => {
  expect(calculateScaleBar({ center: LUCERNE, zoom })).toEqual({ lengthM, widthDp });
});

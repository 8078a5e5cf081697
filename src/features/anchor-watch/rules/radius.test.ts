import { stepRadius, suggestRadiusM } from './radius';

test.each([
  [30, 1, 35],
  [30, -1, 25],
  [32, 1, 35],
  [32, -1, 30],
  [10, -1, 10],
  [200, 1, 200],
])('a step from %i m in direction %i gives %i m', (radiusM, direction, expectedM) => {
  expect(stepRadius(radiusM, direction)).toBe(expectedM);
});

test.each([
  [30, 10, 40],
  [30, 10.1, 45],
  [2, 2, 10],
])('%d m of rode and a %d m boat suggest %i m', (rodeLengthM, boatLengthM, expectedM) => {
  expect(suggestRadiusM(rodeLengthM, boatLengthM)).toBe(expectedM);
});

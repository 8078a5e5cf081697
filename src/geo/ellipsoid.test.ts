import { calculateLocalScale } from './ellipsoid';

test('at 45°, a degree is 111,132 m of latitude and 78,847 m of longitude', () => {
  const { metresPerDegree, lonScale } = calculateLocalScale(45);
  expect(metresPerDegree).toBeCloseTo(111_132, 0);
  expect(metresPerDegree * lonScale).toBeCloseTo(78_847, 0);
});

import { formatDistance } from './formatDistance';

test.each([
  [4, '0 m'],
  [846, '850 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [12_340, '12.3 km'],
  [456_700, '457 km'],
])('%d m reads "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

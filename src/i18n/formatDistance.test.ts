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

test.each([
  [94.4, '94 m'],
  [104.4, '100 m'],
])('with exactBelowM 100, %d m reads "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM, { exactBelowM: 100 })).toBe(expectedText);
});

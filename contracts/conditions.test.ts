import { getDangerLevel } from './conditions';

test.each([
  [433.99, 1],
  [434, 2],
  [434.24, 2],
  [434.25, 3],
  [434.44, 3],
  [434.45, 4],
  [434.74, 4],
  [434.75, 5],
])('a level of %d m is danger level %d', (levelM, expected) => {
  expect(getDangerLevel(levelM)).toBe(expected);
});

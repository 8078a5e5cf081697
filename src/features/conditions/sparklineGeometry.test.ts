import { calculateSparkline } from './sparklineGeometry';

function toSamples(values) {
  return values.map((value, timeMs) => ({ timeMs, value }));
}

test('a missing value splits the line', () => {
  expect(calculateSparkline(toSamples([10, 20, null, null, 15]), 1).segments).toEqual([
    [
      { x: 0, y: 1 },
      { x: 0.25, y: 0 },
    ],
    [{ x: 1, y: 0.5 }],
  ]);
});

test('a steady value is drawn in the middle', () => {
  const [segment] = calculateSparkline(toSamples([7, 7]), 1).segments;

  expect(segment.map(({ y }) => y)).toEqual([0.5, 0.5]);
});

test('a history without values has no sparkline', () => {
  expect(calculateSparkline(toSamples([null, null]), 1)).toBeNull();
});

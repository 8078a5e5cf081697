import { multiPolygonSchema } from './geometry';

const CORNER = [8.5, 47];

function isValidRing(ring) {
  return multiPolygonSchema.safeParse({ type: 'MultiPolygon', coordinates: [[ring]] }).success;
}

test.each([
  [4, true],
  [3, false],
])('a ring of %i coordinates is valid: %s', (coordinateCount, expected) => {
  expect(isValidRing(Array(coordinateCount).fill(CORNER))).toBe(expected);
});

test.each([[[181, 47]], [[8.5, -91]], [[8.5, '47']], [[8.5, null]], [[8.5, 47, 434]], [null]])(
  'a ring with the coordinate %j is invalid',
  (coordinate) => {
    expect(isValidRing([CORNER, CORNER, CORNER, coordinate])).toBe(false);
  },
);

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { reduceRing } from './reduceRing';

const BOUNDS = [-10, -10, 10, 10];

function isInRing(point, ring) {
  return ring.length >= 4 && booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] });
}

test('a point inside the bounds stays on its side of the ring', () => {
  const vertex = fc.tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -60, max: 60 }));
  const offset = fc.integer({ min: -9, max: 9 });
  fc.assert(
    fc.property(
      fc.array(vertex, { minLength: 3, maxLength: 30 }),
      offset,
      offset,
      (vertices, x, y) => {
        const ring = [...vertices, vertices[0]];
        const point = [x + Math.PI / 10, y + Math.E / 10];
        return isInRing(point, reduceRing(ring, BOUNDS)) === isInRing(point, ring);
      },
    ),
    { seed: 7, numRuns: 1_000 },
  );
});

test('a distant run of vertices shrinks to its ends', () => {
  const distantRun = [20, 30, 40, 50].map((lon) => [lon, 5]);
  expect(reduceRing([[0, 0], ...distantRun, [0, 0]], BOUNDS)).toEqual([
    [0, 0],
    [20, 5],
    [50, 5],
    [0, 0],
  ]);
});

import type { Bounds } from '../../../../contracts/common';
import type { Coordinate } from '../../../../contracts/geometry';

/**
 * Drops each vertex that lies beyond the same edge of `bounds` as both its neighbours. Inside
 * `bounds` the ring's outline and fill stay exactly as they were.
 */
export function reduceRing(ring: Coordinate[], [west, south, east, north]: Bounds): Coordinate[] {
  const edgeTests = [
    ([lon]: Coordinate) => lon < west,
    ([lon]: Coordinate) => lon > east,
    ([, lat]: Coordinate) => lat < south,
    ([, lat]: Coordinate) => lat > north,
  ];
  if (edgeTests.some((isBeyondEdge) => ring.every(isBeyondEdge))) {
    return [];
  }
  const keptVertices: Coordinate[] = [];
  ring.forEach((vertex, index) => {
    const previous = keptVertices.at(-1);
    const next = ring[index + 1];
    const isRedundant =
      previous !== undefined &&
      next !== undefined &&
      edgeTests.some((isBeyond) => isBeyond(previous) && isBeyond(vertex) && isBeyond(next));
    if (!isRedundant) {
      keptVertices.push(vertex);
    }
  });
  return keptVertices;
}

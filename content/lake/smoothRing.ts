import type { Path64, Point64 } from 'clipper2-ts';

import { calculateLength, getRingVertex, interpolatePoint, UNITS_PER_METRE } from './plane';

const SEGMENT_LENGTH = 20 * UNITS_PER_METRE;

/**
 * Returns the Bézier control point of `vertex` on its edge to `neighbour`. The shorter adjacent
 * edge sets the handle's length, so that the curve cannot overshoot into a loop.
 */
function calculateHandle(opposite: Point64, vertex: Point64, neighbour: Point64): Point64 {
  const incomingLength = calculateLength(opposite, vertex);
  const outgoingLength = calculateLength(vertex, neighbour);
  const x = (vertex.x - opposite.x) / incomingLength + (neighbour.x - vertex.x) / outgoingLength;
  const y = (vertex.y - opposite.y) / incomingLength + (neighbour.y - vertex.y) / outgoingLength;
  const scale = Math.min(incomingLength, outgoingLength) / 3 / Math.hypot(x, y);
  return { x: vertex.x + x * scale, y: vertex.y + y * scale };
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: Point64[], fraction: number): Point64 {
  if (controlPoints.length === 1) {
    return getRingVertex(controlPoints, 0);
  }
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(getRingVertex(controlPoints, index), point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Returns a smooth curve through every vertex of `ring`, so capes and narrows keep their position. */
export function smoothRing(ring: Path64): Path64 {
  return ring.flatMap((start, index) => {
    const end = getRingVertex(ring, index + 1);
    const controlPoints = [
      start,
      calculateHandle(getRingVertex(ring, index - 1), start, end),
      calculateHandle(getRingVertex(ring, index + 2), end, start),
      end,
    ];
    const segmentCount = Math.ceil(calculateLength(start, end) / SEGMENT_LENGTH);
    return Array.from({ length: segmentCount }, (_, segmentIndex) =>
      evaluateBezier(controlPoints, segmentIndex / segmentCount),
    );
  });
}

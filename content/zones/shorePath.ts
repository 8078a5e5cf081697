import type { Path64, Point64 } from 'clipper2-ts';

import { calculateLength, getRingVertex, interpolatePoint } from '../lake/plane';

interface ShorePoint {
  point: Point64;
  /** The index of the vertex that starts the edge on which `point` lies. */
  edgeIndex: number;
}

function projectOntoEdge(position: Point64, start: Point64, end: Point64): Point64 {
  const dotProduct =
    (position.x - start.x) * (end.x - start.x) + (position.y - start.y) * (end.y - start.y);
  const fraction = dotProduct / calculateLength(start, end) ** 2;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

export function findShorePoint(shore: Path64, position: Point64): ShorePoint {
  return shore
    .map((start, edgeIndex) => ({
      point: projectOntoEdge(position, start, getRingVertex(shore, edgeIndex + 1)),
      edgeIndex,
    }))
    .reduce((nearest, candidate) =>
      calculateLength(position, candidate.point) < calculateLength(position, nearest.point)
        ? candidate
        : nearest,
    );
}

/** Follows the ring `shore`, in its own direction, between the points nearest to `from` and `to`. */
export function sliceShore(shore: Path64, from: Point64, to: Point64): Path64 {
  const start = findShorePoint(shore, from);
  const end = findShorePoint(shore, to);
  const vertexCount = (end.edgeIndex - start.edgeIndex + shore.length) % shore.length;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getRingVertex(shore, start.edgeIndex + 1 + index),
  );
  return [start.point, ...vertices, end.point];
}

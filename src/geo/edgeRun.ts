import type { Bounds, LatLon } from '../../contracts/common';
import type { Coordinate } from '../../contracts/geometry';

/**
 * Consecutive edges of a ring, from the vertex at `firstIndex` to the one at `lastIndex`.
 * The functions here treat longitude and latitude as plane coordinates.
 */
export interface EdgeRun {
  ring: readonly Coordinate[];
  firstIndex: number;
  lastIndex: number;
}

// The loops index the coordinates: without a JIT, array destructuring is several times slower.

export function calculateRunBounds({ ring, firstIndex, lastIndex }: EdgeRun): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const vertex = ring[index]!;
    const lon = vertex[0];
    const lat = vertex[1];
    west = lon < west ? lon : west;
    east = lon > east ? lon : east;
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
  }
  return [west, south, east, north];
}

/** Tells whether the run crosses the parallel at `lat` an odd number of times. */
export function spansLatitude({ ring, firstIndex, lastIndex }: EdgeRun, lat: number): boolean {
  return ring[firstIndex]![1] > lat !== ring[lastIndex]![1] > lat;
}

/** Tells whether the run crosses the ray due east from a position an odd number of times. */
export function crossesEastwardRay(run: EdgeRun, { lat, lon }: LatLon): boolean {
  const { ring, firstIndex, lastIndex } = run;
  let isOdd = false;
  for (let index = firstIndex; index < lastIndex; index += 1) {
    const start = ring[index]!;
    const end = ring[index + 1]!;
    if (start[1] > lat !== end[1] > lat) {
      const fraction = (lat - start[1]) / (end[1] - start[1]);
      const crossingLon = start[0] + fraction * (end[0] - start[0]);
      isOdd = crossingLon > lon ? !isOdd : isOdd;
    }
  }
  return isOdd;
}

/** Returns the distance in degrees of latitude. `lonScale` converts degrees of longitude to them. */
export function calculateRunDistanceDeg(run: EdgeRun, { lat, lon }: LatLon, lonScale: number) {
  const { ring, firstIndex, lastIndex } = run;
  let minSquare = Infinity;
  for (let index = firstIndex; index < lastIndex; index += 1) {
    const start = ring[index]!;
    const end = ring[index + 1]!;
    const edgeX = (end[0] - start[0]) * lonScale;
    const edgeY = end[1] - start[1];
    const pointX = (lon - start[0]) * lonScale;
    const pointY = lat - start[1];
    const projection = pointX * edgeX + pointY * edgeY;
    const fraction = projection > 0 ? Math.min(1, projection / (edgeX * edgeX + edgeY * edgeY)) : 0;
    const offsetX = pointX - fraction * edgeX;
    const offsetY = pointY - fraction * edgeY;
    const square = offsetX * offsetX + offsetY * offsetY;
    minSquare = square < minSquare ? square : minSquare;
  }
  return Math.sqrt(minSquare);
}

/** Returns where the run crosses the line from `from` (fraction 0) to `to` (fraction 1). */
export function findRunCrossings(run: EdgeRun, from: LatLon, to: LatLon): number[] {
  const { ring, firstIndex, lastIndex } = run;
  const lineX = to.lon - from.lon;
  const lineY = to.lat - from.lat;
  const fractions = [];
  for (let index = firstIndex; index < lastIndex; index += 1) {
    const startX = ring[index]![0] - from.lon;
    const startY = ring[index]![1] - from.lat;
    const endX = ring[index + 1]![0] - from.lon;
    const endY = ring[index + 1]![1] - from.lat;
    // The sign of a cross product tells on which side of the line a vertex lies.
    const startSide = lineX * startY - lineY * startX;
    const endSide = lineX * endY - lineY * endX;
    if (startSide > 0 !== endSide > 0) {
      const fraction = (startX * endY - startY * endX) / (endSide - startSide);
      if (fraction >= 0 && fraction <= 1) {
        fractions.push(fraction);
      }
    }
  }
  return fractions;
}

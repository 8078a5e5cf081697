import type { Bounds, LatLon } from '../../../../contracts/common';
import type { MultiPolygon } from '../../../../contracts/geometry';
import { toLatLon } from '../../../geo/coordinates';
import {
  type MercatorPoint,
  projectToMercator,
  unprojectFromMercator,
} from '../../../geo/mercator';

/** Each hatch line is `x + y = index × spacing`, which makes them 10 dp apart. */
const LINE_SPACING_DP = 14;
const WORLD_SIZE_DP = 512;
const CELL_SIZE_DP = 256;

/** An area as its rings. */
export type ProjectedArea = MercatorPoint[][];

/** The part of the world to hatch, in Web Mercator. */
export interface HatchWindow {
  left: number;
  top: number;
  right: number;
  bottom: number;
  spacing: number;
}

/** A range of `x` on one hatch line. */
type Interval = [from: number, to: number];

export function projectArea({ coordinates }: MultiPolygon): ProjectedArea {
  return coordinates
    .flat()
    .map((ring) => ring.map((vertex) => projectToMercator(toLatLon(vertex))));
}

/** Returns the view plus a margin, snapped to a grid so that most camera moves do not change it. */
export function calculateHatchWindow(
  [west, south, east, north]: Bounds,
  zoom: number,
): HatchWindow {
  const unitsPerDp = 1 / (WORLD_SIZE_DP * 2 ** Math.round(zoom));
  const cellSize = CELL_SIZE_DP * unitsPerDp;
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  return {
    left: (Math.floor(northWest.x / cellSize) - 1) * cellSize,
    top: (Math.floor(northWest.y / cellSize) - 1) * cellSize,
    right: (Math.ceil(southEast.x / cellSize) + 1) * cellSize,
    bottom: (Math.ceil(southEast.y / cellSize) + 1) * cellSize,
    spacing: LINE_SPACING_DP * unitsPerDp,
  };
}

/** Returns, by line index, the `x` at which each of the window's lines crosses the outline. */
function findCrossings(area: ProjectedArea, { left, top, right, bottom, spacing }: HatchWindow) {
  const crossings = new Map<number, number[]>();
  for (const ring of area) {
    for (let vertexIndex = 1; vertexIndex < ring.length; vertexIndex++) {
      const from = ring[vertexIndex - 1]!;
      const to = ring[vertexIndex]!;
      const fromIndex = (from.x + from.y) / spacing;
      const toIndex = (to.x + to.y) / spacing;
      // The range is half-open, so a line through a vertex crosses only one of its edges.
      const firstIndex = Math.ceil(Math.max(Math.min(fromIndex, toIndex), (left + top) / spacing));
      const endIndex = Math.min(Math.max(fromIndex, toIndex), (right + bottom) / spacing);
      for (let index = firstIndex; index < endIndex; index++) {
        const x = from.x + ((to.x - from.x) * (index - fromIndex)) / (toIndex - fromIndex);
        crossings.set(index, [...(crossings.get(index) ?? []), x]);
      }
    }
  }
  return crossings;
}

function pairCrossings(crossings: number[]): Interval[] {
  const sorted = [...crossings].sort((first, second) => first - second);
  return sorted.flatMap((x, index): Interval[] => (index % 2 ? [[sorted[index - 1]!, x]] : []));
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const [from, to] of intervals.sort((first, second) => first[0] - second[0])) {
    const previous = merged[merged.length - 1];
    if (previous && from <= previous[1]) {
      previous[1] = Math.max(previous[1], to);
    } else {
      merged.push([from, to]);
    }
  }
  return merged;
}

/** Returns 45° lines, clipped to `hatchWindow` and to the union of `areas`. */
export function createHatchLines(areas: ProjectedArea[], hatchWindow: HatchWindow): LatLon[][] {
  const { left, top, right, bottom, spacing } = hatchWindow;
  const crossingsByArea = areas.map((area) => findCrossings(area, hatchWindow));
  const lineIndexes = new Set(crossingsByArea.flatMap((crossings) => [...crossings.keys()]));

  return [...lineIndexes].flatMap((index) => {
    const sum = index * spacing;
    const intervals = crossingsByArea.flatMap((crossings) =>
      pairCrossings(crossings.get(index) ?? []),
    );
    return mergeIntervals(intervals)
      .map(([from, to]): Interval => [
        Math.max(from, left, sum - bottom),
        Math.min(to, right, sum - top),
      ])
      .filter(([from, to]) => from < to)
      .map((interval) => interval.map((x) => unprojectFromMercator({ x, y: sum - x })));
  });
}

import Flatbush from 'flatbush';

import type { LatLon } from '../../contracts/common';
import type { MultiPolygon } from '../../contracts/geometry';
import {
  calculateRunBounds,
  calculateRunDistanceDeg,
  crossesEastwardRay,
  type EdgeRun,
  findRunCrossings,
  spansLatitude,
} from './edgeRun';
import { calculateLocalScale } from './ellipsoid';

/** Longer runs make the index faster to build and slower to query. */
const RUN_EDGE_COUNT = 16;
const TREE_NODE_SIZE = 8;

interface Area {
  polygon: MultiPolygon;
}

interface Crossing<Item> {
  item: Item;
  /** The position along the line, from 0 to 1. */
  fraction: number;
}

function splitIntoRuns<Item extends Area>(items: readonly Item[]): (EdgeRun & { item: Item })[] {
  const runs = [];
  for (const item of items) {
    for (const ring of item.polygon.coordinates.flat()) {
      for (let firstIndex = 0; firstIndex < ring.length - 1; firstIndex += RUN_EDGE_COUNT) {
        const lastIndex = Math.min(firstIndex + RUN_EDGE_COUNT, ring.length - 1);
        runs.push({ item, ring, firstIndex, lastIndex });
      }
    }
  }
  return runs;
}

/** An R-tree over the boundaries of areas. Its plane geometry suits the extent of a lake. */
export class PolygonIndex<Item extends Area> {
  private readonly runs: (EdgeRun & { item: Item })[];
  /** Null without items, because Flatbush cannot be empty. */
  private readonly tree: Flatbush | null;

  constructor(items: readonly Item[]) {
    this.runs = splitIntoRuns(items);
    this.tree = items.length > 0 ? new Flatbush(this.runs.length, TREE_NODE_SIZE) : null;
    for (const run of this.runs) {
      this.tree?.add(...calculateRunBounds(run));
    }
    this.tree?.finish();
  }

  /** Returns the items whose boundary an eastward ray crosses an odd number of times. */
  findContaining(position: LatLon): Item[] {
    const { lat, lon } = position;
    const items = new Set<Item>();
    this.tree?.search(lon, lat, Infinity, lat, (runIndex, west) => {
      const run = this.runs[runIndex]!;
      const isOdd = west > lon ? spansLatitude(run, lat) : crossesEastwardRay(run, position);
      if (isOdd && !items.delete(run.item)) {
        items.add(run.item);
      }
    });
    return [...items];
  }

  /** Returns the items that contain `position` or lie within `radiusM` of it. */
  findNear(position: LatLon, radiusM: number): Item[] {
    const { metresPerDegree, lonScale } = calculateLocalScale(position.lat);
    const radiusDeg = radiusM / metresPerDegree;
    const nearItems = this.findRunsAround(position, radiusDeg, lonScale)
      .filter((run) => calculateRunDistanceDeg(run, position, lonScale) <= radiusDeg)
      .map((run) => run.item);
    return [...new Set([...this.findContaining(position), ...nearItems])];
  }

  /** Returns the distance to the nearest boundary, from inside or outside. */
  calculateBoundaryDistanceM(position: LatLon): number {
    const { metresPerDegree, lonScale } = calculateLocalScale(position.lat);
    const nearRunIndex = this.tree?.neighbors(position.lon, position.lat, 1)[0];
    if (nearRunIndex === undefined) {
      return Infinity;
    }
    // The run with the nearest bounding box gives an upper bound. Any nearer run lies within it.
    let distanceDeg = calculateRunDistanceDeg(this.runs[nearRunIndex]!, position, lonScale);
    for (const run of this.findRunsAround(position, distanceDeg, lonScale)) {
      distanceDeg = Math.min(distanceDeg, calculateRunDistanceDeg(run, position, lonScale));
    }
    return distanceDeg * metresPerDegree;
  }

  /** Returns every crossing of a boundary with the line from `from` to `to`, nearest first. */
  findCrossings(from: LatLon, to: LatLon): Crossing<Item>[] {
    const runIndexes = this.tree?.search(
      Math.min(from.lon, to.lon),
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon),
      Math.max(from.lat, to.lat),
    );
    return (runIndexes ?? [])
      .flatMap((runIndex) => {
        const run = this.runs[runIndex]!;
        return findRunCrossings(run, from, to).map((fraction) => ({ item: run.item, fraction }));
      })
      .sort((first, second) => first.fraction - second.fraction);
  }

  /** Returns the runs whose bounding box lies within `radiusDeg` degrees of latitude. */
  private findRunsAround({ lat, lon }: LatLon, radiusDeg: number, lonScale: number) {
    const lonRadiusDeg = radiusDeg / lonScale;
    const runIndexes = this.tree?.search(
      lon - lonRadiusDeg,
      lat - radiusDeg,
      lon + lonRadiusDeg,
      lat + radiusDeg,
      (_runIndex, west, south, east, north) => {
        const offsetX = Math.max(west - lon, lon - east, 0) * lonScale;
        const offsetY = Math.max(south - lat, lat - north, 0);
        return offsetX * offsetX + offsetY * offsetY <= radiusDeg * radiusDeg;
      },
    );
    return (runIndexes ?? []).map((runIndex) => this.runs[runIndex]!);
  }
}

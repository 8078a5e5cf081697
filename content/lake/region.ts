import {
  area,
  booleanOpWithPolyTree,
  ClipType,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  type Path64,
  type Paths64,
  type PolyPath64,
  PolyTree64,
  ramerDouglasPeuckerPaths,
  union,
} from 'clipper2-ts';

import type { Coordinate, MultiPolygon } from '../../contracts/geometry';
import { getRingVertex, toCoordinate, toPoint, UNITS_PER_METRE } from './plane';

/** An area of the plane: anticlockwise shells and clockwise holes. */
export type Region = Paths64;

const ARC_TOLERANCE = 0.2 * UNITS_PER_METRE;
const SIMPLIFICATION_TOLERANCE = 0.25 * UNITS_PER_METRE;
/** Clipping along a shared edge leaves slivers, because intersections are rounded. */
const MINIMUM_RING_AREA = 10 * UNITS_PER_METRE ** 2;

/** Accepts rings of any orientation. A ring inside another is a hole. */
export function createRegion(rings: Path64[]): Region {
  return union(rings, FillRule.EvenOdd);
}

export function toRegion({ coordinates }: MultiPolygon): Region {
  return createRegion(coordinates.flat().map((ring) => ring.map(toPoint)));
}

export function intersectRegions(first: Region, second: Region): Region {
  return intersect(first, second, FillRule.NonZero);
}

export function subtractRegion(minuend: Region, subtrahend: Region): Region {
  return difference(minuend, subtrahend, FillRule.NonZero);
}

export function simplifyRegion(region: Region): Region {
  return createRegion(ramerDouglasPeuckerPaths(region, SIMPLIFICATION_TOLERANCE));
}

function inflateRegion(paths: Paths64, distanceM: number, endType: EndType): Region {
  const delta = distanceM * UNITS_PER_METRE;
  return inflatePaths(paths, delta, JoinType.Round, endType, undefined, ARC_TOLERANCE);
}

/** Moves the outline of `region` outwards by `distanceM`, or inwards if that is negative. */
export function offsetRegion(region: Region, distanceM: number): Region {
  return simplifyRegion(inflateRegion(region, distanceM, EndType.Polygon));
}

/** Returns everything within `distanceM` of the open `paths`. A single point gives a disc. */
export function bufferPaths(paths: Path64[], distanceM: number): Region {
  return inflateRegion(paths, distanceM, EndType.Round);
}

function listChildren(node: PolyPath64): { ring: Path64; node: PolyPath64 }[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index))
    .map((child) => ({ ring: child.polygon ?? [], node: child }))
    .filter(({ ring }) => Math.abs(area(ring)) >= MINIMUM_RING_AREA);
}

function collectPolygons(parent: PolyPath64): Region[] {
  return listChildren(parent).flatMap((shell) => {
    const holes = listChildren(shell.node);
    return [
      [shell.ring, ...holes.map((hole) => hole.ring)],
      ...holes.flatMap((hole) => collectPolygons(hole.node)),
    ];
  });
}

/** Returns the connected parts of `region`, each as its shell followed by its holes. */
export function splitRegion(region: Region): Region[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, region, null, tree, FillRule.NonZero);
  return collectPolygons(tree);
}

function toClosedRing(ring: Path64): Coordinate[] {
  return [...ring, getRingVertex(ring, 0)].map(toCoordinate);
}

export function toMultiPolygon(region: Region): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: splitRegion(region).map((polygon) => polygon.map(toClosedRing)),
  };
}

/// <reference path="../../src/geo/swissgrid.d.ts" />
import type { Point64 } from 'clipper2-ts';
import { project, unproject } from 'swissgrid';

import type { Coordinate } from '../../contracts/geometry';

/**
 * Geometry is computed in integer centimetres on the Swiss grid (LV95). The origin lies in the
 * lake, which keeps products of coordinates exact in double precision.
 */
export const UNITS_PER_METRE = 100;
const ORIGIN = { east: 2_677_000, north: 1_204_000 };

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

export function convertGridToPoint(east: number, north: number): Point64 {
  return {
    x: Math.round((east - ORIGIN.east) * UNITS_PER_METRE),
    y: Math.round((north - ORIGIN.north) * UNITS_PER_METRE),
  };
}

export function toPoint(coordinate: Coordinate): Point64 {
  const [east, north] = project(coordinate);
  return convertGridToPoint(east, north);
}

export function toCoordinate({ x, y }: Point64): Coordinate {
  const [lon, lat] = unproject([
    ORIGIN.east + x / UNITS_PER_METRE,
    ORIGIN.north + y / UNITS_PER_METRE,
  ]);
  return [
    Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
    Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
  ];
}

export function calculateLength(from: Point64, to: Point64): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns `from` at `fraction` 0 and `to` at 1. Other values continue the line. */
export function interpolatePoint(from: Point64, to: Point64, fraction: number): Point64 {
  return {
    x: Math.round(from.x + (to.x - from.x) * fraction),
    y: Math.round(from.y + (to.y - from.y) * fraction),
  };
}

/** Returns the vertex of a closed ring at `index`, which wraps around in both directions. */
export function getRingVertex(ring: readonly Point64[], index: number): Point64 {
  const vertex = ring.at(index % ring.length);
  if (vertex === undefined) {
    throw new Error(`ring has no vertex at index ${index}`);
  }
  return vertex;
}

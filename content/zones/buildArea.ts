import { area, type Path64, type Point64, pointInPolygon, PointInPolygonResult } from 'clipper2-ts';

import { calculateLength, interpolatePoint, toCoordinate, UNITS_PER_METRE } from '../lake/plane';
import {
  bufferPaths,
  createRegion,
  intersectRegions,
  offsetRegion,
  type Region,
  splitRegion,
  subtractRegion,
} from '../lake/region';
import type { AreaDefinition } from './areaDefinition';
import { findShorePoint, sliceShore } from './shorePath';

type Line = [Point64, Point64];

/** The law rounds the ends of its lines, so they can stop short of the shore. */
const LINE_EXTENSION_M = 250;
const CUT_HALF_WIDTH_M = 0.02;

export interface Shoreline {
  water: Region;
  /** Added to every distance from the shore, to cover the error of a coarse outline. */
  marginM: number;
}

/** Returns the lake's outer ring, clockwise. */
function getMainlandShore(water: Region): Path64 {
  return water
    .reduce((largest, ring) => (area(ring) > area(largest) ? ring : largest))
    .toReversed();
}

function extendLine([start, end]: Line): Line {
  const fraction = (LINE_EXTENSION_M * UNITS_PER_METRE) / calculateLength(start, end);
  return [interpolatePoint(start, end, -fraction), interpolatePoint(start, end, 1 + fraction)];
}

function cutBasin(water: Region, lines: Line[], position: Point64): Region {
  const cuts = bufferPaths(lines.map(extendLine), CUT_HALF_WIDTH_M);
  const basin = splitRegion(subtractRegion(water, cuts)).find(
    ([shell = []]) => pointInPolygon(position, shell) === PointInPolygonResult.IsInside,
  );
  if (basin === undefined) {
    const [lon, lat] = toCoordinate(position);
    throw new Error(`contains is { lat: ${lat}, lon: ${lon} }, which is not on the water`);
  }
  return basin;
}

function encloseShoreward({ water, marginM }: Shoreline, [start, end]: Line): Region {
  const shorePath = sliceShore(getMainlandShore(water), start, end);
  return offsetRegion(createRegion([[start, ...shorePath, end]]), marginM);
}

export function buildArea(definition: AreaDefinition, shoreline: Shoreline): Region {
  const { water, marginM } = shoreline;
  const shore = getMainlandShore(water);
  switch (definition.kind) {
    case 'shore_band':
      return subtractRegion(water, offsetRegion(water, -(definition.widthM + marginM)));
    case 'basin':
      return cutBasin(water, definition.lines, definition.contains);
    case 'shore_stretches': {
      const paths = definition.stretches.map(([from, to]) => sliceShore(shore, from, to));
      return intersectRegions(water, bufferPaths(paths, definition.widthM + marginM));
    }
    case 'shore_sites': {
      const paths = definition.positions.map((position) => [findShorePoint(shore, position).point]);
      return intersectRegions(water, bufferPaths(paths, definition.radiusM + marginM));
    }
    case 'shoreward_of_line':
      return intersectRegions(water, encloseShoreward(shoreline, definition.line));
  }
}

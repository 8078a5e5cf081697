import type { LatLon } from '../../../contracts/common';
import type { MultiPolygon } from '../../../contracts/geometry';
import type { PackContent } from '../../../contracts/packContent';
import type { Zone } from '../../../contracts/zone';
import { PolygonIndex } from '../../geo/PolygonIndex';

/** The shoreline lacks newer harbour works, and a fix at a pier can be several metres off. */
export const SHORE_TOLERANCE_M = 25;
/** How far a zone's outline may deviate from the shoreline that it follows. */
const OUTLINE_TOLERANCE_M = 3;

export type LakeGeometry = Pick<PackContent, 'lake' | 'zones'>;

export interface LakeIndex {
  water: PolygonIndex<{ polygon: MultiPolygon }>;
  zones: PolygonIndex<Zone>;
}

export interface LakeLocation {
  /** `shore`: ashore, but within the tolerance, so possibly in a harbour. */
  surface: 'water' | 'shore' | 'land';
  shoreDistanceM: number;
  /** Includes zones that are out of season. On the `shore`, the zones of the adjacent water. */
  zones: Zone[];
}

const indexCache = new WeakMap<LakeGeometry, LakeIndex>();

/** Returns the indexes of a pack's content, which are built at first use. */
export function getLakeIndex(content: LakeGeometry): LakeIndex {
  let index = indexCache.get(content);
  if (index === undefined) {
    index = {
      water: new PolygonIndex([{ polygon: content.lake.shoreline }]),
      zones: new PolygonIndex(content.zones),
    };
    indexCache.set(content, index);
  }
  return index;
}

/** Returns the zones that touch the point of the shore which is nearest to `position`. */
export function findNearestShoreZones(
  { zones }: LakeIndex,
  position: LatLon,
  shoreDistanceM: number,
): Zone[] {
  return zones.findNear(position, shoreDistanceM + OUTLINE_TOLERANCE_M);
}

export function locatePosition(index: LakeIndex, position: LatLon): LakeLocation {
  const { water, zones } = index;
  const shoreDistanceM = water.calculateBoundaryDistanceM(position);
  const isOnWater = water.findContaining(position).length > 0;
  if (isOnWater && shoreDistanceM > OUTLINE_TOLERANCE_M) {
    return { surface: 'water', shoreDistanceM, zones: zones.findContaining(position) };
  }
  if (shoreDistanceM > SHORE_TOLERANCE_M) {
    return { surface: 'land', shoreDistanceM, zones: [] };
  }
  return {
    surface: isOnWater ? 'water' : 'shore',
    shoreDistanceM,
    zones: findNearestShoreZones(index, position, shoreDistanceM),
  };
}

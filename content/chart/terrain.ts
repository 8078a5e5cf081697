import sharp from 'sharp';

import type { Bounds } from '../../contracts/common';
import type { Coordinate } from '../../contracts/geometry';
import { toCoordinate } from '../../src/geo/coordinates';
import { unprojectFromMercator } from '../../src/geo/mercator';

export const TILE_SIZE = 256;
/** The window that `terrain.png` covers, in global Web Mercator pixels. */
export const TERRAIN_WINDOW = {
  zoom: 12,
  left: 548_251,
  top: 368_310,
  width: 1_310,
  height: 1_127,
};
const WORLD_SIZE_PX = TILE_SIZE * 2 ** TERRAIN_WINDOW.zoom;
const FADE_WIDTH_PX = 170;

/** At the lake's latitude. */
export const CELL_SIZE_M = 26.1;

export interface Terrain {
  width: number;
  height: number;
  /** Row by row, from the north-west corner. */
  elevationsM: Float64Array;
}

/** Decodes a Terrarium image. */
export async function readTerrain(path: string): Promise<Terrain> {
  const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
  const elevationsM = new Float64Array(info.width * info.height).map((_, index) => {
    const offset = index * info.channels;
    return data.readUIntBE(offset, 3) / 256 - 32_768;
  });
  return { width: info.width, height: info.height, elevationsM };
}

export function convertPixelToCoordinate(x: number, y: number): Coordinate {
  const { left, top } = TERRAIN_WINDOW;
  const point = { x: (left + x) / WORLD_SIZE_PX, y: (top + y) / WORLD_SIZE_PX };
  return toCoordinate(unprojectFromMercator(point));
}

export function calculateTerrainBounds({ width, height }: Terrain): Bounds {
  return [...convertPixelToCoordinate(0, height), ...convertPixelToCoordinate(width, 0)];
}

/** Returns 0 up to `from`, 1 from `to`, and an S-curve between them. */
export function calculateSmoothStep(from: number, to: number, value: number): number {
  const fraction = Math.min(Math.max((value - from) / (to - from), 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns 0 on the edge of the terrain, rising to 1 inside, so that no rectangle shows. */
export function calculateEdgeFade({ width, height }: Terrain, x: number, y: number): number {
  return (
    calculateSmoothStep(0, FADE_WIDTH_PX, Math.min(x, width - 1 - x)) *
    calculateSmoothStep(0, FADE_WIDTH_PX, Math.min(y, height - 1 - y))
  );
}

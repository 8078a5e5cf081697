import { dirname, join } from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { TERRAIN_WINDOW, TILE_SIZE } from '../../chart/terrain';
import { downloadFile, type ProgressListener } from './downloadFile';

function listTileIndexes(firstPixel: number, pixelCount: number): number[] {
  const firstIndex = Math.floor(firstPixel / TILE_SIZE);
  const lastIndex = Math.floor((firstPixel + pixelCount - 1) / TILE_SIZE);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

async function checkTile(path: string, url: string): Promise<void> {
  const metadata = await sharp(path)
    .metadata()
    .catch(() => null);
  if (metadata?.format !== 'png' || metadata.width !== TILE_SIZE || metadata.height !== TILE_SIZE) {
    throw new Error(`${url} is not a PNG of ${TILE_SIZE} × ${TILE_SIZE} pixels`);
  }
}

/** Joins the Terrarium elevation tiles into one image. The tiles are left beside `path`. */
export async function downloadTerrain(
  urlTemplate: string,
  path: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { zoom, left, top, width, height } = TERRAIN_WINDOW;
  const tiles = listTileIndexes(left, width).flatMap((x) =>
    listTileIndexes(top, height).map((y) => ({ x, y })),
  );
  const overlays: OverlayOptions[] = [];
  for (const { x, y } of tiles) {
    const url = urlTemplate.replace('{z}', `${zoom}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
    const tilePath = join(dirname(path), `tile-${x}-${y}.png`);
    await downloadFile(url, tilePath);
    await checkTile(tilePath, url);
    overlays.push({ input: tilePath, left: x * TILE_SIZE - left, top: y * TILE_SIZE - top });
    onProgress(`${overlays.length} of ${tiles.length} tiles`);
  }
  await sharp({ create: { width, height, channels: 3, background: 'black' } })
    .composite(overlays)
    .removeAlpha()
    .png()
    .toFile(path);
}

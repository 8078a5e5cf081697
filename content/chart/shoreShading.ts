import sharp from 'sharp';

import type { Bounds } from '../../contracts/common';
import type { MultiPolygon } from '../../contracts/geometry';
import { toLatLon } from '../../src/geo/coordinates';
import { projectToMercator } from '../../src/geo/mercator';
import { THEME_COLORS } from '../../src/ui/theme/colors';
import { type BackdropThemeName, encodeBackdrop } from './relief';

/** About 50 m per pixel. */
const WORLD_SIZE_PX = 256 * 2 ** 11;
/** Wider than the widest shading, so that the image ends in the colour of the land. */
const MARGIN_DEG = 0.08;

/** A wide and a narrow blur of the lake's outline. */
const LAYERS = [
  { strokeWidthPx: 50, blurPx: 22, colors: { day: '#DAE2C6', dark: '#26363C' } },
  { strokeWidthPx: 6, blurPx: 5, colors: { day: '#BFCFB2', dark: '#1D2932' } },
];

export function calculateShadingBounds([west, south, east, north]: Bounds): Bounds {
  return [west - MARGIN_DEG, south - MARGIN_DEG, east + MARGIN_DEG, north + MARGIN_DEG];
}

/** Returns the backdrop of a pack without terrain data: an even shade that sets off the shore. */
export function renderShoreShading(
  shoreline: MultiPolygon,
  [west, south, east, north]: Bounds,
  themeName: BackdropThemeName,
): Promise<Uint8Array> {
  const origin = projectToMercator({ lat: north, lon: west });

  function toPixel(coordinate: [number, number]): number[] {
    const { x, y } = projectToMercator(toLatLon(coordinate));
    return [x - origin.x, y - origin.y].map((length) => Math.round(length * WORLD_SIZE_PX));
  }

  const [width, height] = toPixel([east, south]);
  const path = shoreline.coordinates.map(([shell = []]) => `M${shell.map(toPixel).join(' ')}Z`);
  const layers = LAYERS.map(
    ({ strokeWidthPx, blurPx, colors }, index) => `
      <filter id="blur-${index}" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
        <feGaussianBlur stdDeviation="${blurPx}"/>
      </filter>
      <path d="${path.join('')}" filter="url(#blur-${index})" fill="${colors[themeName]}"
        stroke="${colors[themeName]}" stroke-width="${strokeWidthPx}" stroke-linejoin="round"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${THEME_COLORS[themeName].land}"/>${layers.join('')}</svg>`;
  return encodeBackdrop(sharp(Buffer.from(svg)));
}

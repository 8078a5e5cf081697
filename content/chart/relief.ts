import sharp, { type Sharp } from 'sharp';

import { THEME_COLORS } from '../../src/ui/theme/colors';
import { calculateEdgeFade, CELL_SIZE_M, calculateSmoothStep, type Terrain } from './terrain';

export const BACKDROP_THEME_NAMES = ['day', 'dark'] as const;
export type BackdropThemeName = (typeof BACKDROP_THEME_NAMES)[number];

/** Tints over `land`: slopes facing away from and towards the light, the forest belt, and rock. */
const PALETTES = {
  day: { shadow: '#7F9888', light: '#FFFCF0', forest: '#D9E2C4', rock: '#EFEDE8' },
  dark: { shadow: '#121B23', light: '#465663', forest: '#293940', rock: '#38444F' },
};

/** A unit vector to the light: from the north-west, 45° high, as on Swiss maps. */
const LIGHT = { east: -0.5, south: -0.5, up: Math.SQRT1_2 };
const SHADOW_STRENGTH = 0.85;
const LIGHT_STRENGTH = 2.6;
/** The GPU magnifies bilinearly, which shows the grid. Resampling first hides it. */
const UPSCALING_FACTOR = 1.5;

function parseColor(hex: string): Buffer {
  return Buffer.from(hex.slice(1), 'hex');
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the illumination relative to flat ground: negative in shade, positive in light. */
function calculateIllumination({ elevationsM, width }: Terrain, index: number): number {
  const eastSlope = (elevationsM[index + 1]! - elevationsM[index - 1]!) / (2 * CELL_SIZE_M);
  const southSlope =
    (elevationsM[index + width]! - elevationsM[index - width]!) / (2 * CELL_SIZE_M);
  const normalLength = Math.sqrt(1 + eastSlope * eastSlope + southSlope * southSlope);
  return (LIGHT.up - eastSlope * LIGHT.east - southSlope * LIGHT.south) / normalLength - LIGHT.up;
}

export function encodeBackdrop(image: Sharp): Promise<Uint8Array> {
  return image.jpeg({ quality: 94, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Returns an opaque JPEG whose edges fade into the theme's `land`. */
export function renderRelief(terrain: Terrain, themeName: BackdropThemeName): Promise<Uint8Array> {
  const { width, height, elevationsM } = terrain;
  const palette = PALETTES[themeName];
  const land = parseColor(THEME_COLORS[themeName].land);
  const [shadow, light] = [parseColor(palette.shadow), parseColor(palette.light)];
  const [forest, rock] = [parseColor(palette.forest), parseColor(palette.rock)];
  const pixels = Buffer.alloc(width * height * 3, land);

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const illumination = calculateIllumination(terrain, index);
      const slopeTint = illumination < 0 ? shadow : light;
      const strength = illumination < 0 ? -SHADOW_STRENGTH : LIGHT_STRENGTH;
      const slopeFraction = Math.min(illumination * strength, 1);
      const forestFraction = calculateSmoothStep(430, 800, elevationsM[index]!);
      const rockFraction = calculateSmoothStep(1_300, 2_100, elevationsM[index]!);
      const fade = calculateEdgeFade(terrain, x, y);
      for (let channel = 0; channel < 3; channel++) {
        const lowland = interpolateValue(land[channel]!, forest[channel]!, forestFraction);
        const ground = interpolateValue(lowland, rock[channel]!, rockFraction);
        const shaded = interpolateValue(ground, slopeTint[channel]!, slopeFraction);
        pixels[index * 3 + channel] = Math.round(interpolateValue(land[channel]!, shaded, fade));
      }
    }
  }

  const image = sharp(pixels, { raw: { width, height, channels: 3 } });
  return encodeBackdrop(
    image.resize({ width: Math.round(width * UPSCALING_FACTOR), kernel: 'cubic' }),
  );
}

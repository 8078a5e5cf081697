import sharp from 'sharp';

import { THEME_COLORS } from '../../src/ui/theme/colors';
import { createContours } from './contours';
import { BACKDROP_THEME_NAMES, renderRelief } from './relief';
import { calculateTerrainBounds, TERRAIN_WINDOW } from './terrain';

const SIZE = 480;

/** A cone that rises to 1,500 m from a plain at 434 m. */
const terrain = {
  width: SIZE,
  height: SIZE,
  elevationsM: new Float64Array(SIZE * SIZE).map((_, index) => {
    const distancePx = Math.hypot((index % SIZE) - SIZE / 2, Math.floor(index / SIZE) - SIZE / 2);
    return Math.max(434, 1_500 - distancePx * 15);
  }),
};

/** Returns a function from a fraction along the diagonal, north-west to south-east, to its colour. */
async function renderDiagonal(themeName) {
  const image = sharp(await renderRelief(terrain, themeName));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return (fraction) => {
    const offset = Math.round(fraction * (info.width - 1)) * (info.width + 1) * info.channels;
    return [...data.subarray(offset, offset + info.channels)];
  };
}

describe.each(BACKDROP_THEME_NAMES)('the %s relief', (themeName) => {
  test('is lit from the north-west', async () => {
    const getColor = await renderDiagonal(themeName);

    expect(getColor(0.45)[1]).toBeGreaterThan(getColor(0.55)[1] + 20);
  });

  test('ends in the colour of the land', async () => {
    const getColor = await renderDiagonal(themeName);
    const land = Buffer.from(THEME_COLORS[themeName].land.slice(1), 'hex');

    const differences = getColor(0).map((value, channel) => Math.abs(value - land[channel]));

    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });
});

test('contours are 200 m apart, from 600 m', () => {
  expect(createContours(terrain)).toHaveLength(5);
});

test('the terrain window lies around the lake', () => {
  const bounds = calculateTerrainBounds(TERRAIN_WINDOW);

  expect(bounds.map((degrees) => degrees.toFixed(2))).toEqual(['8.23', '46.85', '8.68', '47.12']);
});

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { range } from 'fontnik';

import { CHART_PATHS } from '../../contracts/chart';
import { CHART_FONTS } from '../../src/features/chart/style/layerParts';
import type { PackFiles } from '../pack/PackFiles';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

const renderRange = promisify(range);

async function renderFont(fontName: string, rangeIndexes: Iterable<number>) {
  const font = await readFile(join(FONT_DIRECTORY, `${fontName}.ttf`));
  return Promise.all(
    Array.from(rangeIndexes, async (rangeIndex) => {
      const start = rangeIndex * RANGE_SIZE;
      const end = start + RANGE_SIZE - 1;
      const path = `${CHART_PATHS.glyphs}/${fontName}/${start}-${end}.pbf`;
      return [path, await renderRange({ font, start, end })] as const;
    }),
  );
}

/**
 * MapLibre Native draws none of a source's symbols while a glyph range is missing. The upright font
 * shows the names of users' points, so it gets every range. The italic one shows only `labelText`.
 */
export async function buildGlyphs(labelText: string): Promise<PackFiles> {
  const labelRanges = labelText
    .split('')
    .map((unit) => Math.floor(unit.charCodeAt(0) / RANGE_SIZE));
  const fonts = await Promise.all([
    renderFont(CHART_FONTS.upright, Array(RANGE_COUNT).keys()),
    renderFont(CHART_FONTS.italic, new Set(labelRanges)),
  ]);
  return Object.fromEntries(fonts.flat());
}

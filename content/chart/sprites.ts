import { strToU8 } from 'fflate';
import sharp from 'sharp';

import { CHART_PATHS } from '../../contracts/chart';
import { THEME_NAMES, type ThemeName } from '../../src/ui/theme/colors';
import type { PackFiles } from '../pack/PackFiles';
import { drawSymbols, type SpriteSymbol } from './symbols';

const DENSITIES = [
  { suffix: '', pixelRatio: 1 },
  { suffix: '@2x', pixelRatio: 2 },
];

type PositionedSymbol = SpriteSymbol & { x: number };

function layOutSymbols(symbols: SpriteSymbol[]): PositionedSymbol[] {
  let nextX = 0;
  return symbols.map((symbol) => {
    const x = nextX;
    nextX += symbol.width;
    return { ...symbol, x };
  });
}

function createIndexEntry({ x, width, height, textRange }: PositionedSymbol, pixelRatio: number) {
  const range = textRange?.map((length) => length * pixelRatio);
  return {
    x: x * pixelRatio,
    y: 0,
    width: width * pixelRatio,
    height: height * pixelRatio,
    pixelRatio,
    ...(range && { stretchX: [range], content: [range[0], 0, range[1], height * pixelRatio] }),
  };
}

function renderSheet(symbols: PositionedSymbol[], pixelRatio: number): Promise<Uint8Array> {
  const sheetWidth = Math.max(...symbols.map(({ x, width }) => x + width));
  const sheetHeight = Math.max(...symbols.map(({ height }) => height));
  // A nested `svg` element clips its content, which the patterns rely on.
  const cells = symbols.map(
    ({ x, width, height, svg }) => `<svg x="${x}" width="${width}" height="${height}">${svg}</svg>`,
  );
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${sheetWidth} ${sheetHeight}"
    width="${sheetWidth * pixelRatio}" height="${sheetHeight * pixelRatio}">${cells.join('')}</svg>`;
  return sharp(Buffer.from(sheet)).png().toBuffer();
}

async function addSprite(files: PackFiles, themeName: ThemeName): Promise<void> {
  const symbols = layOutSymbols(drawSymbols(themeName));
  for (const { suffix, pixelRatio } of DENSITIES) {
    const path = CHART_PATHS.getSprite(themeName) + suffix;
    const index = symbols.map((symbol) => [symbol.name, createIndexEntry(symbol, pixelRatio)]);
    files[`${path}.json`] = strToU8(JSON.stringify(Object.fromEntries(index)));
    files[`${path}.png`] = await renderSheet(symbols, pixelRatio);
  }
}

export async function buildSprites(): Promise<PackFiles> {
  const files: PackFiles = {};
  for (const themeName of THEME_NAMES) {
    await addSprite(files, themeName);
  }
  return files;
}

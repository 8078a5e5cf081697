// Renders assets/icon into both native projects. Run it with `npx tsx scripts/renderIcons.ts`.

import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { runCommand } from '../cli/runCommand';

const ANDROID_DIRECTORY = 'android/app/src/main/res/mipmap-xxxhdpi';
const IOS_DIRECTORY = 'ios/LakeLucerne/Images.xcassets';

/** The sources follow Android's adaptive icon: 108 units wide, of which the central 72 show. */
const LAYER_SIZE_PX = 108 * 16;
const VISIBLE_SIZE_PX = 72 * 16;
const MARGIN_PX = (LAYER_SIZE_PX - VISIBLE_SIZE_PX) / 2;
const SVG_DENSITY_DPI = 72 * 16;

function renderLayer(name: string): Sharp {
  return sharp(`assets/icon/${name}.svg`, { density: SVG_DENSITY_DPI });
}

async function renderSquareIcon(): Promise<Buffer> {
  const layers = await renderLayer('background')
    .composite([{ input: await renderLayer('foreground').toBuffer() }])
    .toBuffer();
  return sharp(layers)
    .extract({ left: MARGIN_PX, top: MARGIN_PX, width: VISIBLE_SIZE_PX, height: VISIBLE_SIZE_PX })
    .toBuffer();
}

function roundCorners(squareIcon: Buffer): Promise<Buffer> {
  const mask = `<svg width="${VISIBLE_SIZE_PX}" height="${VISIBLE_SIZE_PX}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return sharp(squareIcon)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writePng(image: Sharp, sizePx: number, path: string): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.resize(sizePx).png({ compressionLevel: 9 }).toFile(path);
}

runCommand(async () => {
  const squareIcon = await renderSquareIcon();
  const roundedIcon = await roundCorners(squareIcon);

  for (const name of ['background', 'foreground', 'monochrome']) {
    await writePng(renderLayer(name), 432, `${ANDROID_DIRECTORY}/ic_launcher_${name}.png`);
  }
  // Android 7 has no adaptive icons.
  await writePng(sharp(roundedIcon), 192, `${ANDROID_DIRECTORY}/ic_launcher.png`);

  // The App Store refuses an icon with an alpha channel.
  const opaqueIcon = sharp(squareIcon).removeAlpha();
  await writePng(opaqueIcon, 1024, `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  await writePng(sharp(roundedIcon), 360, `${IOS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon.png`);
});

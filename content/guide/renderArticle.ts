import sharp from 'sharp';

import type { Article, Signal } from '../../contracts/article';
import { renderPoster, renderSignal } from '../illustrations/renderImage';
import type { PackFiles } from '../pack/PackFiles';
import type { ArticleEntry } from './readArticles';

type SignalEntry = ArticleEntry['signalGroups'][number]['signals'][number];

/** Red weighs more than in true luminance, so that red and orange lights stay bright. */
function weighChannels(gain: number): [number, number, number] {
  return [0.52 * gain, 0.42 * gain, 0.06 * gain];
}

/** Maps each pixel's brightness to a shade of the Night theme's red. */
function tintForNight(png: Uint8Array): Promise<Uint8Array> {
  return sharp(png)
    .recomb([weighChannels(0.95), weighChannels(0.2), weighChannels(0.14)])
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
}

async function renderSignalEntry(
  { picture, ...signal }: SignalEntry,
  files: PackFiles,
): Promise<Signal> {
  const imagePath = `images/signals/${picture.id}.png`;
  const nightImagePath = `images/signals/${picture.id}-night.png`;
  const image = await renderSignal(picture.svg);
  files[imagePath] = image;
  files[nightImagePath] = await tintForNight(image);
  return { ...signal, imagePath, nightImagePath };
}

/** Renders the article's images and signals, and adds them to `files`. */
export async function renderArticle(
  { svgByImagePath, ...article }: ArticleEntry,
  files: PackFiles,
): Promise<Article> {
  for (const [imagePath, svg] of Object.entries(svgByImagePath)) {
    files[imagePath] = await renderPoster(svg);
  }
  const signalGroups = await Promise.all(
    article.signalGroups.map(async ({ title, signals }) => ({
      title,
      signals: await Promise.all(signals.map((signal) => renderSignalEntry(signal, files))),
    })),
  );
  const signalImagePaths = signalGroups
    .flatMap(({ signals }) => signals)
    .flatMap(({ imagePath, nightImagePath }) => [imagePath, nightImagePath]);
  const imagePaths = [...new Set([...Object.keys(svgByImagePath), ...signalImagePaths])];
  return { ...article, signalGroups, imagePaths };
}

import sharp from 'sharp';

import type { Article, Signal } from '../../contracts/article';
import { renderPoster, renderSignal } from '../illustrations/renderImage';
import type { PackPart } from '../pack/PackPart';
import type { ArticleEntry } from './readArticles';

type SignalEntry = ArticleEntry['signalGroups'][number]['signals'][number];

/** Maps each pixel's luminance to a shade of the Night theme's red. */
function tintForNight(png: Uint8Array): Promise<Uint8Array> {
  const scaleLuminance = (gain: number): [number, number, number] => [
    0.3 * gain,
    0.59 * gain,
    0.11 * gain,
  ];
  return sharp(png)
    .recomb([scaleLuminance(0.85), scaleLuminance(0.16), scaleLuminance(0.11)])
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
}

async function renderSignalEntry(
  { picture, ...signal }: SignalEntry,
  files: PackPart['files'],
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
  files: PackPart['files'],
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

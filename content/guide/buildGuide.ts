import { join } from 'node:path';

import type { Bounds } from '../../contracts/common';
import type { PhotoCredit } from '../../contracts/photoCredit';
import { renderPhoto, renderScene } from '../illustrations/renderImage';
import type { PackFiles } from '../pack/PackFiles';
import { readGuideContext } from './fieldSchemas';
import { readArticles } from './readArticles';
import { readContacts } from './readContacts';
import { readLandmarks } from './readLandmarks';
import { readPorts } from './readPorts';
import { renderArticle } from './renderArticle';

export const GUIDE_DIRECTORY = join(__dirname, 'data');

/** An SVG document, or a photo with its credit. */
type Picture = string | (PhotoCredit & { file: string });

/** Renders the picture in both sizes, and adds them to `files`. */
async function renderPicture(picture: Picture, pathStem: string, files: PackFiles) {
  const isScene = typeof picture === 'string';
  const image = await (isScene ? renderScene(picture) : renderPhoto(picture.file));
  const imagePath = `${pathStem}.${image.extension}`;
  const thumbnailPath = `${pathStem}.thumbnail.${image.extension}`;
  files[imagePath] = image.full;
  files[thumbnailPath] = image.thumbnail;
  const photoCredit = isScene ? null : { author: picture.author, licence: picture.licence };
  return { imagePath, thumbnailPath, photoCredit };
}

/** Rejects with an error that names the file and field if any content is invalid. */
export async function buildGuide(lakeArea: Bounds, directory = GUIDE_DIRECTORY) {
  // Everything is validated before the first image is rendered, so that an error shows at once.
  const context = readGuideContext(directory, lakeArea);
  const portEntries = readPorts(context);
  const landmarkEntries = readLandmarks(context);
  const articleEntries = readArticles(context);
  const contacts = readContacts(context);

  const files: PackFiles = {};
  const ports = await Promise.all(
    portEntries.map(async ({ picture, ...port }) => {
      const { imagePath, ...rest } = await renderPicture(picture, `images/ports/${port.id}`, files);
      return { ...port, ...rest, photoPath: imagePath };
    }),
  );
  const landmarks = await Promise.all(
    landmarkEntries.map(async ({ picture, ...landmark }) => ({
      ...landmark,
      ...(await renderPicture(picture, `images/landmarks/${landmark.id}`, files)),
    })),
  );
  const articles = await Promise.all(articleEntries.map((entry) => renderArticle(entry, files)));
  return { content: { ports, landmarks, articles, contacts }, files };
}

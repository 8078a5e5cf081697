import { readPack } from '../../content/pack/readPack';
import { REFERENCE_PACK_DIRECTORY } from './referenceData';

const { manifest, content, files } = readPack(REFERENCE_PACK_DIRECTORY);

test('the official pack is at most 10 MB', () => {
  expect(content.lake.isSample).toBe(false);
  expect(manifest.sizeBytes).toBeLessThanOrEqual(10_000_000);
});

test('the official pack holds every image that the guide names', () => {
  const imagePaths = [
    ...content.ports.flatMap(({ photoPath, thumbnailPath }) => [photoPath, thumbnailPath]),
    ...content.landmarks.flatMap(({ imagePath, thumbnailPath }) => [imagePath, thumbnailPath]),
    ...content.articles.flatMap((article) => article.imagePaths),
  ];
  expect(Object.keys(files)).toEqual(expect.arrayContaining(imagePaths));
});

import { join } from 'node:path';

import sharp from 'sharp';

import { POSTER_PATHS } from '../../contracts/posters';
import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { buildPosters } from './buildPosters';
import { drawLakePoster } from './posters/lake';
import { renderPhoto, renderScene, renderSignal } from './renderImage';
import { SIGNS } from './signals/signs';

async function describeImage(image: Uint8Array): Promise<string> {
  const { format, width, height } = await sharp(image).metadata();
  return `${format} ${width} × ${height}`;
}

test('a scene renders as a full-size PNG and a thumbnail', async () => {
  const { full, thumbnail } = await renderScene(drawLakePoster());

  expect(await describeImage(full)).toBe('png 1200 × 800');
  expect(await describeImage(thumbnail)).toBe('png 480 × 320');
});

test('a signal renders as a square PNG', async () => {
  const image = await renderSignal(SIGNS['sign-speed-limit']());

  expect(await describeImage(image)).toBe('png 288 × 288');
});

test('the pack gets a file for every poster path', async () => {
  const files = await buildPosters();

  expect(Object.keys(files)).toEqual(Object.values(POSTER_PATHS));
});

describe('a portrait photo with EXIF data', () => {
  const photoPath = join(createTemporaryDirectory(), 'portrait.jpg');

  beforeAll(async () => {
    await sharp({ create: { width: 300, height: 400, channels: 3, background: 'teal' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 3/1 0/1' } })
      .toFile(photoPath);
  });

  test('is cropped to the sizes of a scene', async () => {
    const { full, thumbnail } = await renderPhoto(photoPath);

    expect(await describeImage(full)).toBe('jpeg 1200 × 800');
    expect(await describeImage(thumbnail)).toBe('jpeg 480 × 320');
  });

  test('loses its EXIF data', async () => {
    const { full } = await renderPhoto(photoPath);

    expect((await sharp(full).metadata()).exif).toBeUndefined();
  });
});

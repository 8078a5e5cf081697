import sharp from 'sharp';

const FULL_SIZE = { width: 1200, height: 800 };
const THUMBNAIL_SIZE = { width: 480, height: 320 };
const SIGNAL_SIZE = { width: 288, height: 288 };

type Size = typeof FULL_SIZE;

interface RenderedImage {
  /** File extension of both images, without the dot. */
  extension: 'png' | 'jpg';
  full: Uint8Array;
  thumbnail: Uint8Array;
}

function renderSvg(svg: string, size: Size): Promise<Uint8Array> {
  // Flat colours fit an indexed PNG, which is a third of the size of a true-colour one.
  return sharp(Buffer.from(svg))
    .resize(size)
    .png({ palette: true, effort: 1, dither: 0, compressionLevel: 6 })
    .toBuffer();
}

function renderJpeg(photoPath: string, size: Size): Promise<Uint8Array> {
  return sharp(photoPath).autoOrient().resize(size).jpeg({ quality: 78 }).toBuffer();
}

export async function renderScene(svg: string): Promise<RenderedImage> {
  const [full, thumbnail] = await Promise.all([renderPoster(svg), renderSvg(svg, THUMBNAIL_SIZE)]);
  return { extension: 'png', full, thumbnail };
}

/** Crops the photo to 3:2 around its centre and drops its metadata, including any GPS position. */
export async function renderPhoto(photoPath: string): Promise<RenderedImage> {
  const [full, thumbnail] = await Promise.all([
    renderJpeg(photoPath, FULL_SIZE),
    renderJpeg(photoPath, THUMBNAIL_SIZE),
  ]);
  return { extension: 'jpg', full, thumbnail };
}

/** Returns a full-size PNG. */
export function renderPoster(svg: string): Promise<Uint8Array> {
  return renderSvg(svg, FULL_SIZE);
}

/** Returns a square PNG with transparent corners. */
export function renderSignal(svg: string): Promise<Uint8Array> {
  return renderSvg(svg, SIGNAL_SIZE);
}

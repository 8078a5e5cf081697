import sharp from 'sharp';

const GAP = 16;
const MAX_WIDTH = 2_460;

/** Lays the images out in rows, in their order, for review at a glance. */
export async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const layers = [];
  const cursor = { left: GAP, top: GAP };
  const sheet = { width: 0, height: 0 };
  for (const input of imagePaths) {
    const { width, height } = await sharp(input).metadata();
    if (cursor.left + width > MAX_WIDTH && cursor.left > GAP) {
      cursor.left = GAP;
      cursor.top = sheet.height;
    }
    layers.push({ input, ...cursor });
    cursor.left += width + GAP;
    sheet.width = Math.max(sheet.width, cursor.left);
    sheet.height = Math.max(sheet.height, cursor.top + height + GAP);
  }
  await sharp({ create: { ...sheet, channels: 3, background: '#7f7f7f' } })
    .composite(layers)
    .toFile(outputPath);
}

import sharp from 'sharp';

import { THEME_COLORS } from '../../src/ui/theme/colors';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

const LUCERNE_BAY = { lat: 47.049, lon: 8.325 };

async function openChart(options) {
  const app = await openApp(options);
  await app.simulateLeg({ from: LUCERNE_BAY, durationS: 2 });
  await app.page.getByTestId('map').waitFor();
  await app.waitUntilSettled();
  return app;
}

async function countPixels({ page }, hexColor) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const color = Buffer.from(hexColor.slice(1), 'hex');
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    count += Number(
      color.every((value, channel) => Math.abs(pixels[offset + channel] - value) <= 2),
    );
  }
  return count;
}

test('hiding the shore zones removes their bands from the chart', async () => {
  const app = await openChart({ settings: { theme: 'day' } });
  const visibleCount = await countPixels(app, THEME_COLORS.day.shoreInnerFill);

  await app.page.evaluate(() => {
    const { settingsStore } = window.preview.getRuntime();
    const { layerVisibility } = settingsStore.getState().settings;
    return settingsStore.updateSettings({
      layerVisibility: { ...layerVisibility, shore_speed: false },
    });
  });
  await app.waitUntilSettled();

  expect(visibleCount).toBeGreaterThan(2_000);
  expect(await countPixels(app, THEME_COLORS.day.shoreInnerFill)).toBeLessThan(visibleCount / 10);
});

test('a new theme redraws the chart', async () => {
  const app = await openChart({ settings: { theme: 'day' } });

  await app.page.evaluate(() =>
    window.preview.getRuntime().settingsStore.updateSettings({ theme: 'dark' }),
  );
  await app.waitUntilSettled();

  expect(await countPixels(app, THEME_COLORS.dark.shoreInnerFill)).toBeGreaterThan(2_000);
});

test('a long touch opens the point editor', async () => {
  const { page } = await openChart();
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 150, y: 380 }],
  });

  await page.getByTestId('map-pin').waitFor();
  expect(await page.getByTestId('map-pin').isVisible()).toBe(true);
});

test('the canvas follows the size of the window', async () => {
  const app = await openChart();

  await app.page.setViewportSize({ width: 500, height: 800 });
  await app.waitUntilSettled();

  expect((await app.page.locator('canvas').boundingBox()).width).toBe(500);
});

import { setUpBrowser } from './setUpBrowser';

const ANCHOR = { lat: 47.0135, lon: 8.4 };

const openApp = setUpBrowser();

async function openArmedWatch() {
  const app = await openApp();
  await app.openDrawerScreen('AnchorWatch');
  await app.simulateLeg({ from: ANCHOR });
  await app.pressButton('Arm');
  await app.page.getByText(/^Armed since/).waitFor();
  return app;
}

const getRing = ({ page }) =>
  page.evaluate(() => window.preview.getRuntime().anchorWatch.getState().ring);

async function dragRight({ page }, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test('a dragged anchor moves only once the move is confirmed', async () => {
  const app = await openArmedWatch();
  await dragRight(app, app.page.getByTestId('anchor-marker'), 60);
  expect((await getRing(app)).center).toEqual(ANCHOR);
  await app.pressButton('Move anchor');
  const { center } = await getRing(app);
  expect(center.lon).toBeGreaterThan(ANCHOR.lon);
  expect(center.lat).toBeCloseTo(ANCHOR.lat, 6);
});

test('the slider reaches 200 m', async () => {
  const app = await openArmedWatch();
  await dragRight(app, app.page.getByRole('slider'), 120);
  expect((await getRing(app)).radiusM).toBe(200);
});

test('holding the button stops the watch, even if the pointer moves', async () => {
  const app = await openArmedWatch();
  const button = app.page.getByRole('button', { name: 'Hold to stop' });
  await button.hover();
  await app.page.mouse.down();
  await app.page.getByText('Keep holding').waitFor();
  await button.hover({ position: { x: 20, y: 20 } });
  await app.advanceTime(1_500);
  await app.page.getByText('Off', { exact: true }).waitFor();
  expect(await getRing(app)).toBeNull();
});

test('the alarm can be silenced over an open sheet', async () => {
  const app = await openArmedWatch();
  await app.pressButton('Adjust');
  await app.advanceTime(60_000);
  await app.pressButton('Silence');
  expect(await app.page.evaluate(() => window.preview.standIns.anchor.alarmPlayer.isSounding)).toBe(
    false,
  );
});

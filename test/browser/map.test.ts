import { DEVICES } from '../../dev/browser/devices';
import { VESSEL_SYMBOL_SIZE } from '../../src/features/chart/symbolStyles';
import { setUpBrowser } from './setUpBrowser';

const OPEN_WATER = { lat: 46.98, lon: 8.51 };
const LUCERNE_BAY = { lat: 47.051, lon: 8.3185 };
const SPEEDING_LEG = { from: LUCERNE_BAY, speedKmh: 15, headingDeg: 80, durationS: 6 };

const openApp = setUpBrowser();

function measureButtons({ page }, names) {
  return Promise.all(names.map((name) => page.getByRole('button', { name }).first().boundingBox()));
}

test('a crossing shows speed, warning and bans without an external request', async () => {
  const app = await openApp();
  const { page } = app;
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.relaunchApp();

  await app.simulateLeg({ from: OPEN_WATER, speedKmh: 18, headingDeg: 270, durationS: 3 });
  await page.getByText('18.0', { exact: true }).waitFor();
  await page.getByText('9.7 kn').waitFor();

  const position = await app.simulateLeg(SPEEDING_LEG);
  await page.getByText('Slow down').waitFor();
  await app.simulateLeg({ ...SPEEDING_LEG, from: position, speedKmh: 8 });
  await page.getByText('Slow down').waitFor({ state: 'detached' });

  await app.tapMapCenter();
  await page.getByRole('dialog').getByText('Kitesurfing', { exact: true }).first().waitFor();

  const origins = new Set(requestUrls.map((url) => new URL(url).origin));
  expect(origins).toEqual(new Set([process.env.PREVIEW_URL]));
});

test('no control moves when the speeding banner appears', async () => {
  const app = await openApp();
  const names = [/^Zoom in/, /^Zoom out/, /^Layers/, /^Anchor$/, /^Centre/, /^SOS/, /^Search/];
  await app.simulateLeg({ from: OPEN_WATER });
  await app.waitUntilSettled();
  const boxes = await measureButtons(app, names);
  await app.simulateLeg(SPEEDING_LEG);
  await app.page.getByText('Slow down').waitFor();
  expect(await measureButtons(app, names)).toEqual(boxes);
});

test('"Show on map" centres a port so that a tap there opens it again', async () => {
  const app = await openApp();
  await app.pressButton('Search');
  await app.page.getByRole('searchbox').fill('bootshafen hergiswil');
  await app.pressButton(/^Bootshafen Hergiswil/);
  await app.pressButton('Show on map');
  const heading = app.page.getByRole('heading', { name: 'Bootshafen Hergiswil' });
  await heading.waitFor({ state: 'detached' });
  await app.tapMapCenter();
  await heading.waitFor();
  expect(await heading.isVisible()).toBe(true);
});

test('dragging the map ends following', async () => {
  const app = await openApp();
  const { page } = app;
  await app.simulateLeg({ from: OPEN_WATER });
  const { x, y } = await app.getMapCenter();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Centre', exact: true }).waitFor();
  expect(await page.getByRole('button', { name: /following/ }).count()).toBe(0);
});

test.each([
  ['a small phone', { device: DEVICES.small }],
  ['a phone with large text', { device: DEVICES.phone, fontScale: 2 }],
])('on %s the overboard banner leaves the upper half of the map visible', async (_, options) => {
  const app = await openApp(options);
  await app.simulateLeg({ from: OPEN_WATER });
  await app.page.evaluate(() => window.preview.getRuntime().overboardStore.markPosition());
  const [banner] = await measureButtons(app, [/^Person overboard/]);
  expect(banner.y).toBeGreaterThan(options.device.height / 2);
});

test.each([
  ['a small phone', { device: DEVICES.small }],
  ['a phone with large text', { device: DEVICES.phone, fontScale: 2 }],
])('on %s nothing covers a speeding vessel during guidance', async (_, options) => {
  const app = await openApp(options);
  await app.simulateLeg({ ...SPEEDING_LEG, durationS: 1 });
  await app.pressButton('Nearest port');
  await app.pressButton('Centre');
  await app.simulateLeg(SPEEDING_LEG);
  const vessel = await app.getMapCenter();
  const controls = await app.page.getByTestId('map-controls').boundingBox();
  const credits = await app.page.getByText(/^©/).boundingBox();
  expect(vessel.y - (controls.y + controls.height)).toBeGreaterThan(VESSEL_SYMBOL_SIZE);
  expect(credits.y - vessel.y).toBeGreaterThan(VESSEL_SYMBOL_SIZE);
});

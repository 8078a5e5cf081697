import { ZONE_POSITIONS } from '../../dev/simulation/zonePositions';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const SPEEDING = { from: ZONE_POSITIONS.lucerneBay, speedKmh: 15, headingDeg: 290, durationS: 6 };

test('speeding shows the banner until the boat slows down', async () => {
  const app = await openApp();
  const banner = app.page.getByRole('alert');
  const from = await app.simulateLeg(SPEEDING);
  expect(await banner.innerText()).toContain('Slow down');

  await app.simulateLeg({ ...SPEEDING, from, speedKmh: 8 });
  await app.page.getByRole('button', { name: 'Speed 8.0 km/h, 4.3 kn' }).waitFor();
  expect(await banner.count()).toBe(0);
});

test('the banner does not move the buttons', async () => {
  const app = await openApp();
  const layersButton = app.page.getByRole('button', { name: 'Layers' });
  await app.waitUntilSettled();
  const initialBox = await layersButton.boundingBox();
  await app.simulateLeg(SPEEDING);
  await app.page.getByRole('alert').waitFor();
  expect(await layersButton.boundingBox()).toEqual(initialBox);
});

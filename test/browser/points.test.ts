import { createPoints } from '../support/createPoints';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

function readPoints(page) {
  return page.evaluate(() => window.preview.getRuntime().pointStore.getState().points);
}

async function openPointList(app) {
  await app.pressButton('Menu');
  await app.page.getByRole('menuitem', { name: 'My points' }).click();
}

test('acceptance check 6: a long press creates a point that a tap on the map opens', async () => {
  const app = await openApp();
  const { page } = app;
  await app.openDrawerScreen('Map', { focus: { lat: 46.98, lon: 8.5 } });
  await app.waitUntilSettled();

  await page.mouse.click(150, 330, { delay: 1_200 });
  await page.getByLabel('Name').fill('Swim bay');
  await page.getByLabel('Note').fill('Warm in the evening');
  await app.pressButton('Save');
  await app.waitUntilSettled();
  await page.mouse.click(150, 330);

  expect(await page.getByLabel('Name').inputValue()).toBe('Swim bay');
  await app.pressButton('Back');
  await openPointList(app);
  await page.getByText('Warm in the evening').waitFor();
});

test('acceptance check 7: a point is edited, and deleted after a confirmation', async () => {
  const app = await openApp();
  const { page } = app;
  await page.evaluate(
    (points) => window.preview.getRuntime().pointStore.addPoints(points),
    createPoints(1, { name: 'Swim bay' }),
  );
  await openPointList(app);

  await app.pressButton('Edit Swim bay');
  await page.getByLabel('Note').fill('Too many ducks');
  await app.pressButton('Save');
  await app.pressButton('Edit Swim bay');
  expect(await page.getByLabel('Note').inputValue()).toBe('Too many ducks');
  await app.pressButton('Delete point');
  await app.pressButton('Delete permanently');

  await page.getByText('No points yet – long-press the map').waitFor();
  expect(await readPoints(page)).toEqual([]);
});

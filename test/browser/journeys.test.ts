import { ZONE_POSITIONS } from '../../dev/simulation/zonePositions';
import { readTestPack } from '../support/readTestPack';
import { setUpBrowser } from './setUpBrowser';

const LUCERNE_RAILWAY_STATION = { lat: 47.0502, lon: 8.3103 };
const ANCHORAGE = { lat: 46.9765, lon: 8.43 };
const HOUR_MS = 3_600_000;

const openApp = setUpBrowser();

const getVisible = ({ page }, role, name) =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true });

const waitForText = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

/** Opens a fresh installation offline, at 08:40 on a day in July, and completes the introduction. */
async function installApp(activity) {
  const app = await openApp({
    pausedAt: '2026-07-06T06:40:00Z',
    permission: { access: 'undetermined', isBackgroundGranted: false },
    settings: { hasSeenIntroduction: false },
  });
  await getVisible(app, 'radio', activity).click();
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await getVisible(app, 'button', 'Menu').waitFor();
  return app;
}

async function selectMenuItem(app, label) {
  await app.pressButton('Menu');
  await app.page.getByText(label, { exact: true }).filter({ visible: true }).last().click();
}

async function openSearchResult(app, query, resultName) {
  await app.pressButton('Search');
  await app.page.getByRole('searchbox').fill(query);
  await app.pressButton(resultName);
}

const isAlarmSounding = ({ page }) =>
  page.evaluate(() => window.preview.standIns.anchor.alarmPlayer.isSounding);

test('a motor boater refuels, saves a point, and is woken by a dragging anchor', async () => {
  const port = readTestPack().ports.find(({ name }) => name === 'Bootshafen Buochs');
  const app = await installApp('Motor');
  await app.simulateLeg({ from: ZONE_POSITIONS.openWater });
  await selectMenuItem(app, 'Ports');
  await getVisible(app, 'checkbox', 'Guest berths only').click();
  await getVisible(app, 'checkbox', 'Fuel').click();
  await app.pressButton(/^Bootshafen Buochs/);
  await app.pressButton('Go to');
  await app.simulateLeg({ from: port, durationS: 3 });
  await waitForText(app, 'You have arrived');

  await app.pressButton(/^Centre/);
  await app.pressButton('Add point here');
  await getVisible(app, 'textbox', 'Name').fill('Fuel pier');
  await app.pressButton('Save');
  await selectMenuItem(app, 'My points');
  await app.pressButton(/^Fuel pier/);
  await app.simulateLeg({ from: ANCHORAGE, durationS: 3 });
  await app.pressButton('Anchor');
  await app.pressButton('Arm');
  await app.pressButton('Continue');
  await waitForText(app, /^Armed since/);
  await app.simulateLeg({ from: ANCHORAGE, durationS: 120 });
  expect(await isAlarmSounding(app)).toBe(false);

  await app.simulateLeg({ from: ANCHORAGE, speedKmh: 3.6, headingDeg: 60, durationS: 45 });
  await getVisible(app, 'alertdialog', 'Anchor dragging').waitFor();
  expect(await isAlarmSounding(app)).toBe(true);
  await app.pressButton('Silence');
  await getVisible(app, 'button', 'Hold to stop').hover();
  await app.page.mouse.down();
  await waitForText(app, 'Keep holding');
  await app.advanceTime(2_000);
  await waitForText(app, 'Off');
  await app.advanceTime(HOUR_MS);
  expect(await isAlarmSounding(app)).toBe(false);
});

test('a kitesurfer reads the rules of Isleten at home, and gets them on the water', async () => {
  const app = await installApp('Kitesurf');
  await app.simulateLeg({ from: ZONE_POSITIONS.zurich });
  await waitForText(app, 'Outside coverage');
  await openSearchResult(app, 'Isleten', /^Isleten-Isenthal/);
  await app.pressButton('Show on map');
  const marker = await app.getMapCenter();
  // The water north-east of the station's marker, outside its hit area.
  await app.page.mouse.click(marker.x + 37, marker.y - 10);
  const sheetText = await app.page.getByRole('dialog').innerText();
  expect(sheetText).toContain('Kite launch ban, Isleten');
  expect(sheetText).toContain('In force now: 15\u00a0Jun to 31\u00a0Aug');
  await app.pressButton('Close');

  await app.advanceTime(4 * HOUR_MS);
  await app.simulateLeg({ from: ZONE_POSITIONS.isleten, durationS: 3 });
  await getVisible(app, 'button', 'Kitesurf · Rules here: No launching or landing here').waitFor();
  await app.simulateLeg({ from: ZONE_POSITIONS.harderband, speedKmh: 10, durationS: 6 });
  expect(await app.page.getByRole('alert').innerText()).toContain('Leave the closed area');
});

test('a tourist reads about Tell’s Chapel, plans a day trip, and opens the conditions', async () => {
  const app = await installApp('Passenger');
  await app.simulateLeg({ from: LUCERNE_RAILWAY_STATION });
  await openSearchResult(app, "Tell's Chapel", /^Tell’s Chapel/);
  await waitForText(app, /^Legend says that William Tell/);
  await app.pressButton('Back');
  await app.pressButton('Back');

  await selectMenuItem(app, 'Boat stations');
  await app.pressButton(/^Luzern Bahnhofquai/);
  await app.pressButton('Where to?');
  // The sample timetable has no call at the chapel's own station, Tellsplatte.
  await app.pressButton(/^Sisikon/);
  const outwardBoat = getVisible(app, 'button', /Arrives Sisikon/).first();
  const lastBoatBack = app.page.getByText(/boat back from Sisikon$/).locator('../..');
  const [, arrivalTime] = (await outwardBoat.innerText()).match(/Arrives Sisikon (\S+)/);
  const [returnTime] = (await lastBoatBack.innerText()).match(/\d\d:\d\d/);
  expect(arrivalTime < returnTime).toBe(true);
  await waitForText(app, /may be outdated$/);
  await app.pressButton('Back');

  await selectMenuItem(app, 'Conditions');
  await waitForText(app, 'Water temperature');
  await waitForText(app, 'Connect once to load');
});

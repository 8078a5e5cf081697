import { readTestPack } from '../support/readTestPack';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

const DRAWER_SCREENS = [
  'Map',
  'Points',
  'AnchorWatch',
  'Ports',
  'Stations',
  'Landmarks',
  'Conditions',
  'Info',
  'Settings',
];

function listStackScreens({ ports, stations, landmarks, articles }) {
  return {
    PointEditor: { position: { lat: 46.98, lon: 8.5 } },
    PortDetail: { portId: ports[0].id },
    StationDepartures: { stationId: stations[0].id },
    LandmarkDetail: { landmarkId: landmarks[0].id },
    InfoSection: { section: 'contacts' },
    Article: { articleId: articles[0].id },
    Emergency: undefined,
    Search: undefined,
    About: undefined,
  };
}

test.each(['en-GB', 'de-CH'])(
  'in %s every control has a role, a name and a 56 dp target, and every text fits',
  async (languageTag) => {
    const app = await openApp({ languageTag });
    const problems = [];
    async function auditScreen(name) {
      await app.waitUntilSettled();
      problems.push(...(await app.auditScreen()).map((problem) => `${name}: ${problem}`));
    }

    for (const name of DRAWER_SCREENS) {
      await app.openDrawerScreen(name);
      await auditScreen(name);
    }
    for (const [name, params] of Object.entries(listStackScreens(readTestPack()))) {
      await app.openStackScreen(name, params);
      await auditScreen(name);
    }

    expect(problems).toEqual([]);
  },
);

test('the audit finds a small control without a name', async () => {
  const app = await openApp({ isDatabaseDamaged: true });

  await app.page.evaluate(() => document.body.prepend(document.createElement('button')));

  expect(await app.auditScreen()).toEqual([
    expect.stringMatching(/^Control without a name/),
    expect.stringMatching(/^Control of \d+ × \d+/),
  ]);
});

import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Client } from 'pg';

import { readManifest } from '../../content/pack/readPack';
import { writeGtfsFeed } from '../support/backend/gtfsFeed';
import { startTestBackend } from '../support/backend/startTestBackend';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { TEST_PACK_DIRECTORY } from '../support/testPackDirectory';
import { setUpBrowser } from './setUpBrowser';

const NEW_VERSION = 29990102030405;
/** 08:30 at the lake, before the feed's only boat. */
const START_TIME = '2026-07-06T06:30:00Z';

const openApp = setUpBrowser();
const packDirectory = createTemporaryDirectory();
let backend;

function openAppWithBackend() {
  return openApp({ pausedAt: START_TIME, backendUrl: backend.url });
}

/** Publishes the bundled pack's zip under a later version. */
function publishNewPack() {
  const manifest = readManifest(TEST_PACK_DIRECTORY);
  const url = `pack-${NEW_VERSION}.zip`;
  copyFileSync(join(TEST_PACK_DIRECTORY, manifest.url), join(packDirectory, url));
  writeFileSync(
    join(packDirectory, 'pack.json'),
    JSON.stringify({ ...manifest, version: NEW_VERSION, url }),
  );
}

async function insertMeasurements() {
  const client = new Client({ connectionString: backend.databaseUrl });
  await client.connect();
  await client.query(`
    INSERT INTO measurements (quantity, measured_at, value)
    VALUES ('levelM', '2026-07-06T06:20Z', 433.71), ('tempC', '2026-07-06T06:10Z', 21.3)`);
  await client.end();
}

beforeAll(async () => {
  publishNewPack();
  backend = await startTestBackend({ PACK_DIRECTORY: packDirectory });
  await backend.importFeed(writeGtfsFeed());
  await insertMeasurements();
});

afterAll(() => backend?.stop());

test('the departures come from the imported feed', async () => {
  const app = await openAppWithBackend();

  await app.openStackScreen('StationDepartures', { stationId: 'weggis' });

  await app.page.getByText(/^Current timetable/).waitFor();
  expect(await app.page.getByRole('button', { name: /^\d\d:\d\d/ }).allInnerTexts()).toEqual([
    expect.stringMatching(/^09:53\sVitznau.*3600/s),
  ]);
});

test('the conditions come from the database', async () => {
  const app = await openAppWithBackend();

  await app.openDrawerScreen('Conditions');

  await app.page.getByText('Lucerne lake gauge').waitFor();
  expect(await app.page.getByText(/^(21\.3|433\.71)$/).allInnerTexts()).toEqual(['21.3', '433.71']);
});

test('the published pack is downloaded and installed', async () => {
  const app = await openAppWithBackend();

  await app.openDrawerScreen('Settings');

  await app.page.getByText('The new lake data is installed.').waitFor();
  expect(await app.page.getByText(/^Version \d/).innerText()).toBe('Version 2999.01.02-0304');
});

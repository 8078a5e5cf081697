import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { createPoints } from '../support/createPoints';
import { launchApp } from '../support/launchApp';
import { startTestRuntime } from '../support/startTestRuntime';
import { createDiskDevice } from './diskDevice';

const DRAFT = {
  name: 'Secret bay',
  note: 'Under the willow',
  category: 'favourite',
  lat: 46.981234,
  lon: 8.504321,
};

afterEach(() => jest.restoreAllMocks());

async function createDeviceWithPoint() {
  const device = createDiskDevice();
  const runtime = await startTestRuntime(device);
  await runtime.settingsStore.updateSettings({ hasSeenIntroduction: true });
  await runtime.pointStore.createPoint(DRAFT);
  await runtime.stopRuntime();
  return device;
}

async function readPointsAfterRestart(device) {
  return (await startTestRuntime(device)).pointStore.getState().points;
}

function readDatabaseFiles({ databasePath }) {
  const directory = dirname(databasePath);
  return readdirSync(directory)
    .map((name) => readFileSync(join(directory, name), 'latin1'))
    .join();
}

test('a point survives a restart', async () => {
  expect(await readPointsAfterRestart(await createDeviceWithPoint())).toMatchObject([DRAFT]);
});

test('settings survive a restart', async () => {
  const device = createDiskDevice();
  const runtime = await startTestRuntime(device);
  await runtime.settingsStore.updateSettings({ primarySpeedUnit: 'kn' });
  await runtime.stopRuntime();

  const { settingsStore } = await startTestRuntime(device);

  expect(settingsStore.getState().settings.primarySpeedUnit).toBe('kn');
});

test('no version of a deleted point remains in the database file', async () => {
  const device = await createDeviceWithPoint();
  const { pointStore } = await startTestRuntime(device);
  const [point] = pointStore.getState().points;
  await pointStore.updatePoint(point, { ...DRAFT, note: 'Behind the reeds '.repeat(100) });
  expect(readDatabaseFiles(device)).toContain('Secret bay');

  await pointStore.deletePoints([point.id]);

  expect(readDatabaseFiles(device)).not.toMatch(/Secret bay|willow|reeds|46\.981234|8\.504321/);
});

test('a point that is deleted and imported again can be edited', async () => {
  const device = await createDeviceWithPoint();
  const runtime = await startTestRuntime(device);
  const [point] = runtime.pointStore.getState().points;
  await runtime.pointStore.deletePoints([point.id]);
  await runtime.pointStore.addPoints([point]);

  await runtime.pointStore.updatePoint(point, { ...DRAFT, name: 'Known bay' });

  await runtime.stopRuntime();
  expect(await readPointsAfterRestart(device)).toMatchObject([{ name: 'Known bay' }]);
});

test.each([
  ['before a save commits', { pointCount: 1, keyword: 'COMMIT', occurrence: 1 }, 1],
  ['right after a save', { pointCount: 1, keyword: 'never matches', occurrence: 1 }, 2],
  ['in the middle of an import', { pointCount: 4_000, keyword: 'INSERT', occurrence: 3_500 }, 1],
])(
  'a process killed %s leaves a consistent database',
  async (_moment, killPoint, expectedCount) => {
    const device = await createDeviceWithPoint();
    const { dataDirectory, databaseStorage } = device;
    const options = { dataDirectory, databaseName: databaseStorage.databaseName, ...killPoint };

    const child = spawnSync(process.execPath, [
      '--import=tsx',
      join(__dirname, 'killDuringWrite.ts'),
      JSON.stringify(options),
    ]);

    expect(child.signal).toBe('SIGKILL');
    const points = await readPointsAfterRestart(device);
    expect(points).toHaveLength(expectedCount);
    expect(points[0]).toMatchObject(DRAFT);
  },
);

test('an import that fills the disk stores none of its points', async () => {
  const device = await createDeviceWithPoint();
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const runtime = await startTestRuntime(device);
  prepare.mock.contexts.at(-1).pragma('max_page_count = 40');

  const result = await runtime.pointStore.addPoints(createPoints(2_000));

  expect(result).toBe('storage_failed');
  await runtime.stopRuntime();
  expect(await readPointsAfterRestart(device)).toMatchObject([DRAFT]);
});

describe.each([
  ['header', (bytes) => bytes.fill('x', 0, 100)],
  ['last page', (bytes) => bytes.fill('x', bytes.length - 4_096)],
  ['second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a database with a corrupt or missing %s', (_part, damageBytes) => {
  async function launchWithDamagedFile() {
    const device = await createDeviceWithPoint();
    const intactBytes = readFileSync(device.databasePath);
    const damagedBytes = damageBytes(Buffer.from(intactBytes));
    writeFileSync(device.databasePath, damagedBytes);
    return { ...(await launchApp({ device })), intactBytes, damagedBytes };
  }

  test('is reported and left unchanged', async () => {
    const { device, damagedBytes } = await launchWithDamagedFile();

    expect(screen.getByText('Your saved data could not be opened')).toBeOnTheScreen();
    expect(readFileSync(device.databasePath).equals(damagedBytes)).toBe(true);
  });

  test('opens on "Try again" once the cause is gone', async () => {
    const { device, intactBytes, pressButton } = await launchWithDamagedFile();
    writeFileSync(device.databasePath, intactBytes);

    await pressButton('Try again');

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('is kept when the user starts with empty data', async () => {
    const { device, damagedBytes, pressButton } = await launchWithDamagedFile();

    await pressButton('Start with empty data');
    await pressButton('Start empty');

    await screen.findByRole('button', { name: 'Skip' });
    const archive = readdirSync(device.dataDirectory, { recursive: true }).find((path) =>
      /damaged.*_trial_/.test(path),
    );
    expect(readFileSync(join(device.dataDirectory, archive)).equals(damagedBytes)).toBe(true);
  });
});

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { addRxPlugin } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { z } from 'zod';

import { openDatabase } from '../../src/storage/openDatabase';
import { openRecord } from '../../src/storage/openRecord';
import { bundlePack, createPack } from '../support/packPublishing';
import { startTestRuntime } from '../support/startTestRuntime';
import { TEST_PACK_DIRECTORY } from '../support/testPackDirectory';
import { createDiskDevice } from './diskDevice';

const DUMP = readFileSync(join(__dirname, 'dumps/version-0.sql'), 'utf8');
const POSITION = { lat: 46.98, lon: 8.5 };
const WRITTEN_AT = '2026-07-06T11:00:00.000Z';

function createDeviceFromDump() {
  const device = createDiskDevice();
  mkdirSync(dirname(device.databasePath));
  new Sqlite(device.databasePath).exec(DUMP).close();
  return device;
}

/** The dump points to the files of pack 3, which a launch on another database installs. */
async function startFromDump() {
  const device = createDeviceFromDump();
  bundlePack(device, createPack(3));
  const { databaseStorage } = createDiskDevice();
  await (await startTestRuntime({ ...device, databaseStorage })).stopRuntime();
  return startTestRuntime(device);
}

function listTableNames(dump) {
  return [...dump.matchAll(/^CREATE TABLE "(.+)-\d+"/gm)].map(([, name]) => name).sort();
}

test('the dump holds every collection that the app writes', () => {
  const currentDump = execFileSync(
    process.execPath,
    ['--import=tsx', join(__dirname, 'printDatabaseDump.ts'), TEST_PACK_DIRECTORY],
    { encoding: 'utf8', stdio: 'pipe' },
  );

  expect(listTableNames(DUMP)).toEqual(listTableNames(currentDump));
});

describe('a database written with version 0', () => {
  test('opens without an error report', async () => {
    const { device } = await startFromDump();

    expect(device.crashReporter.errorCodes).toEqual([]);
  });

  test('restores the settings', async () => {
    const { settings } = (await startFromDump()).settingsStore.getState();

    expect(settings).toMatchObject({ primarySpeedUnit: 'kn', activity: 'sail' });
  });

  test('restores the points', async () => {
    const { points } = (await startFromDump()).pointStore.getState();

    expect(points).toEqual([
      {
        ...POSITION,
        id: expect.any(String),
        name: 'Rütli 🦆',
        note: "Anna's bay\nWarm in the evening",
        category: 'favourite',
        createdAt: WRITTEN_AT,
        updatedAt: WRITTEN_AT,
      },
    ]);
  });

  test('keeps the installed pack', async () => {
    const { pack } = (await startFromDump()).packStore.getState();

    expect(pack).toMatchObject({ version: 3, installedAt: WRITTEN_AT });
  });

  test('restores the armed anchor watch', async () => {
    const watch = (await startFromDump()).anchorWatch.getState();

    expect(watch).toMatchObject({ state: 'armed', ring: { center: POSITION, radiusM: 45 } });
  });

  test('restores the overboard mark', async () => {
    const { mark } = (await startFromDump()).overboardStore.getState();

    expect(mark).toMatchObject({ ...POSITION, accuracyM: 5 });
  });

  test('restores the cached responses', async () => {
    const { queryClient } = await startFromDump();

    expect(queryClient.getQueryData(['conditions']).value).toMatchObject({ levelM: 433.62 });
  });

  test('restores the pending pack update', async () => {
    const { packUpdater } = await startFromDump();

    await packUpdater.updateIfDue();

    expect(packUpdater.getState().phase).toBe('awaiting_anchor_watch');
  });
});

describe('a later release', () => {
  let database;

  beforeEach(async () => {
    database = await openDatabase(createDeviceFromDump().databaseStorage);
  });

  afterEach(() => database.close());

  test('can migrate a record', async () => {
    const record = await openRecord(database, 'settings', z.object({ unit: z.string() }), [
      ({ primarySpeedUnit }) => ({ unit: primarySpeedUnit }),
    ]);

    expect(await record.read()).toEqual({ status: 'found', value: { unit: 'kn' } });
  });

  test('can migrate the points', async () => {
    addRxPlugin(RxDBMigrationSchemaPlugin);
    const properties = { id: { type: 'string', maxLength: 36 }, title: { type: 'string' } };

    const { points } = await database.addCollections({
      points: {
        schema: { version: 1, type: 'object', primaryKey: 'id', properties },
        migrationStrategies: { 1: ({ id, name }) => ({ id, title: name }) },
      },
    });

    expect(await points.findOne().exec()).toHaveProperty('title', 'Rütli 🦆');
  });
});

// Fills every collection through the app's own stores, and prints the database as SQL.
// It takes the directory of a built pack as its argument.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { simulateLeg } from '../../dev/simulation/simulateLeg';
import { createDiskStorage } from '../../dev/standIns/createDiskStorage';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { createStartup } from '../../src/app/startup';
import { createConditionsQuery } from '../../src/features/conditions/conditionsQuery';
import { createI18n } from '../../src/i18n/createI18n';
import { flushTasks } from '../support/flushTasks';

const POSITION = { lat: 46.98, lon: 8.5 };
const packDirectory = process.argv[2];

/** Returns a device on mobile data, which bundles pack 3 and is offered pack 4. */
function createDevice(dataDirectory) {
  const device = createStandIns({
    wallTimeMs: Date.parse('2026-07-06T11:00:00Z'),
    readBundledFile: async (fileName) => readFileSync(join(packDirectory, fileName)),
  });
  const manifest = JSON.parse(readFileSync(join(packDirectory, 'pack.json'), 'utf8'));
  device.bundledPack.readManifest = async () => JSON.stringify({ ...manifest, version: 3 });
  device.network.backend.packSource.manifest.version = 4;
  device.connectivity.setState({ isOnline: true, isUnmetered: false });
  return { ...device, databaseStorage: createDiskStorage(dataDirectory) };
}

async function fillCollections(runtime) {
  await runtime.settingsStore.updateSettings({ primarySpeedUnit: 'kn', activity: 'sail' });
  await runtime.pointStore.createPoint({
    ...POSITION,
    name: 'Rütli 🦆',
    note: "Anna's bay\nWarm in the evening",
    category: 'favourite',
  });
  await runtime.packUpdater.updateIfDue();
  await runtime.queryClient.query(createConditionsQuery(runtime.services));
  // Two hours of history keep the dump readable.
  runtime.queryClient.setQueryData(['conditions'], ({ value, fetchedAtMs }) => ({
    value: { ...value, history: value.history.slice(-2) },
    fetchedAtMs,
  }));
  simulateLeg(runtime.services, { from: POSITION, durationS: 0 });
  runtime.overboardStore.markPosition();
  await runtime.anchorWatch.armWatch({ center: POSITION, radiusM: 45 });
  await flushTasks();
}

function printSql(databasePath) {
  const database = new Sqlite(databasePath);
  const quoteValue = database.prepare('SELECT quote(?)').pluck();
  const tables = database.prepare("SELECT name, sql FROM sqlite_schema WHERE type = 'table'").all();
  for (const { name, sql } of tables) {
    console.log(`${sql.replace(/\s+/g, ' ')};`);
    for (const row of database.prepare(`SELECT * FROM "${name}"`).safeIntegers().raw().all()) {
      const values = row.map((value) => quoteValue.get(value));
      console.log(`INSERT INTO "${name}" VALUES (${values.join(', ')});`);
    }
  }
  database.close();
}

async function printDatabaseDump() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'lake-dump-'));
  const startup = createStartup(createDevice(dataDirectory), createI18n('en'));
  await startup.startApp();
  await fillCollections(startup.getState().runtime);
  await startup.stopApp();
  printSql(join(dataDirectory, 'database', '_trial_lake'));
  rmSync(dataDirectory, { recursive: true });
}

printDatabaseDump();

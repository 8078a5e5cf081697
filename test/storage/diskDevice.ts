import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDiskStorage } from '../../dev/standIns/createDiskStorage';
import { createTestDevice } from '../support/createTestDevice';

const dataDirectories = [];

afterAll(() => dataDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns a test device whose database is a real SQLite file at `databasePath`. */
export function createDiskDevice() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'lake-storage-'));
  dataDirectories.push(dataDirectory);
  // RxDB keeps a failed connection by name for the life of the process.
  const databaseName = `test_${randomUUID()}`;
  return {
    ...createTestDevice(),
    databaseStorage: createDiskStorage(dataDirectory, databaseName),
    dataDirectory,
    databasePath: join(dataDirectory, 'database', `_trial_${databaseName}`),
  };
}

import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createDiskStorage } from '../../dev/standIns/createDiskStorage';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestDevice } from '../support/createTestDevice';

/** Returns a test device whose database is a real SQLite file at `databasePath`. */
export function createDiskDevice() {
  const dataDirectory = createTemporaryDirectory();
  // RxDB keeps a failed connection by name for the life of the process.
  const databaseName = `test_${randomUUID()}`;
  return {
    ...createTestDevice(),
    databaseStorage: createDiskStorage(dataDirectory, databaseName),
    dataDirectory,
    databasePath: join(dataDirectory, 'database', `_trial_${databaseName}`),
  };
}

import { mkdir, readdir, rename } from 'node:fs/promises';

import { createDatabaseStorage } from '../../src/adapters/sqlite/createDatabaseStorage';
import type { DatabaseStorage } from '../../src/services/DatabaseStorage';

/** The phone's storage adapter on a real SQLite file, through op-sqlite's Node build. */
export function createDiskStorage(dataDirectory: string, databaseName?: string): DatabaseStorage {
  return createDatabaseStorage(
    {
      getDataDirectory: () => dataDirectory,
      createDirectory: async (path) => void (await mkdir(path, { recursive: true })),
      listDirectory: (path) => readdir(path),
      moveFile: rename,
    },
    databaseName,
  );
}

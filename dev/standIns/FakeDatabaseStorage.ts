import type { RxStorage } from 'rxdb';

import type { DatabaseStorage } from '../../src/services/DatabaseStorage';

type Storage = RxStorage<unknown, unknown>;

/** Wraps a real RxDB storage, counts its writes and makes it fail on request. */
export class FakeDatabaseStorage implements DatabaseStorage {
  databaseName: string;
  readonly rxStorage: Storage;
  isDamaged = false;
  isDiskFull = false;
  writeCount = 0;

  constructor(databaseName: string, baseStorage: Storage) {
    this.databaseName = databaseName;
    this.rxStorage = {
      ...baseStorage,
      createStorageInstance: async (parameters) => {
        if (this.isDamaged) {
          throw new Error('database disk image is malformed');
        }
        const instance = await baseStorage.createStorageInstance(parameters);
        const writeDocuments = instance.bulkWrite.bind(instance);
        instance.bulkWrite = async (rows, context) => {
          if (this.isDiskFull) {
            throw new Error('database or disk is full');
          }
          this.writeCount += 1;
          return writeDocuments(rows, context);
        };
        return instance;
      },
    };
  }

  async archiveDamagedDatabase(): Promise<void> {
    this.databaseName += '_replacement';
    this.isDamaged = false;
  }
}

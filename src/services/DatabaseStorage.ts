import type { RxStorage } from 'rxdb';

export interface DatabaseStorage {
  readonly databaseName: string;
  readonly rxStorage: RxStorage<unknown, unknown>;
  /** Renames a damaged database file, so that it is kept and the next open starts empty. */
  archiveDamagedDatabase(): Promise<void>;
}

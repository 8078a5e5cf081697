import {
  getRxStorageSQLite,
  type SQLiteBasics,
  type SQLResultRow,
} from 'rxdb/plugins/storage-sqlite';

import type { DatabaseStorage } from '../../services/DatabaseStorage';
import type { FileSystem } from '../../services/FileSystem';
import { SqliteConnection } from './SqliteConnection';

type DatabaseFiles = Pick<
  FileSystem,
  'getDataDirectory' | 'createDirectory' | 'listDirectory' | 'moveFile'
>;

/** RxDB on SQLite, in the data directory, which is excluded from cloud backups. */
export function createDatabaseStorage(
  fileSystem: DatabaseFiles,
  databaseName = 'lake',
): DatabaseStorage {
  const directory = `${fileSystem.getDataDirectory()}/database`;
  let currentConnection: SqliteConnection | null = null;

  const sqliteBasics: SQLiteBasics<SqliteConnection> = {
    async open(fileName) {
      await fileSystem.createDirectory(directory);
      currentConnection = new SqliteConnection(directory, fileName);
      return currentConnection;
    },
    async all(connection, { query, params }) {
      return connection.executeStatement(query, params) as SQLResultRow[];
    },
    async run(connection, { query, params }) {
      connection.executeStatement(query, params);
    },
    async setPragma(connection, key, value) {
      connection.executeStatement(`PRAGMA ${key} = ${value}`, []);
    },
    async close(connection) {
      connection.close();
    },
    journalMode: '',
  };

  async function archiveDamagedDatabase(): Promise<void> {
    currentConnection?.close();
    const archiveDirectory = `${directory}-damaged-${Date.now()}`;
    await fileSystem.createDirectory(archiveDirectory);
    for (const name of await fileSystem.listDirectory(directory)) {
      await fileSystem.moveFile(`${directory}/${name}`, `${archiveDirectory}/${name}`);
    }
  }

  return { databaseName, rxStorage: getRxStorageSQLite({ sqliteBasics }), archiveDamagedDatabase };
}

// A child process that adds points and is killed when SQLite reaches the given statement.
import Sqlite from 'better-sqlite3';

import { createDiskStorage } from '../../dev/standIns/createDiskStorage';
import { openPointStore } from '../../src/features/points/pointStore';
import { openDatabase } from '../../src/storage/openDatabase';
import { createPoints } from '../support/createPoints';

const { dataDirectory, databaseName, pointCount, keyword, occurrence } = JSON.parse(
  process.argv[2],
);

function killAtStatement() {
  const { prepare } = Sqlite.prototype;
  let matchCount = 0;
  Sqlite.prototype.prepare = function (statement) {
    if (statement.includes(keyword) && ++matchCount === occurrence) {
      process.kill(process.pid, 'SIGKILL');
    }
    return prepare.call(this, statement);
  };
}

async function addPoints() {
  const database = await openDatabase(createDiskStorage(dataDirectory, databaseName));
  const pointStore = await openPointStore({ database, services: {} });
  killAtStatement();
  // Long notes exceed SQLite's page cache, so uncommitted pages reach the file.
  await pointStore.addPoints(createPoints(pointCount, { note: '🦆'.repeat(2_000) }));
  process.kill(process.pid, 'SIGKILL');
}

addPoints();

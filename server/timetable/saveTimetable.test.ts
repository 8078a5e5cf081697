import { createTestDatabase } from '../../test/support/backend/createTestDatabase';
import { Database } from '../database/Database';
import { saveTimetable } from './saveTimetable';

const YEAR_2026 = {
  firstDate: '2025-12-14',
  lastDate: '2026-12-12',
  stationNames: {},
  services: ['1'],
  patterns: [],
};

let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;
let database: Database;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = new Database(testDatabase.url);
});

afterEach(async () => {
  await database.close();
  await testDatabase.drop();
});

test('concurrent first imports of one year leave one timetable', async () => {
  const otherDatabase = new Database(testDatabase.url);
  await Promise.all(
    [database, otherDatabase].map((connection) => saveTimetable(connection, YEAR_2026)),
  );
  await otherDatabase.close();
  expect(await database.query('SELECT id FROM timetables')).toHaveLength(1);
});

test('a failed insert rolls the deletion back', async () => {
  await saveTimetable(database, YEAR_2026);
  // PostgreSQL's jsonb cannot hold NUL.
  await expect(saveTimetable(database, { ...YEAR_2026, services: ['\0'] })).rejects.toThrow();
  expect(await database.query('SELECT content FROM timetables')).toEqual([{ content: YEAR_2026 }]);
});

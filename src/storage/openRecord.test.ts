import { z } from 'zod';

import { createTestDevice } from '../../test/support/createTestDevice';
import { openDatabase } from './openDatabase';
import { openRecord } from './openRecord';

const counterSchema = z.object({ count: z.number() });

let device;
let database;
let record;

beforeEach(async () => {
  device = createTestDevice();
  database = await openDatabase(device.databaseStorage);
  record = await openRecord(database, 'counter', counterSchema);
});

afterEach(() => database.close());

test('a record that was never written is missing', async () => {
  expect(await record.read()).toEqual({ status: 'missing' });
});

test('the last of several concurrent writes wins', async () => {
  await Promise.all([1, 2, 3].map((count) => record.write({ count })));

  expect(await record.read()).toEqual({ status: 'found', value: { count: 3 } });
});

test('a value that does not match the schema is unreadable', async () => {
  await record.write({ count: 'three' });

  expect(await record.read()).toEqual({ status: 'unreadable' });
});

test('a write succeeds after a failed write', async () => {
  device.databaseStorage.isDiskFull = true;
  await expect(record.write({ count: 1 })).rejects.toThrow('disk is full');
  device.databaseStorage.isDiskFull = false;

  await record.write({ count: 2 });

  expect(await record.read()).toEqual({ status: 'found', value: { count: 2 } });
});

describe('a release with another format version', () => {
  const addTen = ({ count }) => ({ count: count + 10 });
  const doubleCount = ({ count }) => ({ count: count * 2 });

  async function reopenRecord(migrations) {
    await database.close();
    database = await openDatabase(device.databaseStorage);
    return openRecord(database, 'counter', counterSchema, migrations);
  }

  test('applies every migration in order', async () => {
    await record.write({ count: 1 });

    const newRecord = await reopenRecord([addTen, doubleCount]);

    expect(await newRecord.read()).toEqual({ status: 'found', value: { count: 22 } });
  });

  test('skips the migrations that precede the stored version', async () => {
    await (await reopenRecord([addTen])).write({ count: 1 });

    const newRecord = await reopenRecord([addTen, doubleCount]);

    expect(await newRecord.read()).toEqual({ status: 'found', value: { count: 2 } });
  });

  test('does not read the value of a later version', async () => {
    await (await reopenRecord([addTen])).write({ count: 1 });

    const oldRecord = await reopenRecord([]);

    expect(await oldRecord.read()).toEqual({ status: 'unreadable' });
  });
});

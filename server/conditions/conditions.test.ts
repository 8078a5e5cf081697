import { conditionsSchema } from '../../contracts/conditions';
import { createTestDatabase } from '../../test/support/backend/createTestDatabase';
import { type Observation, startFakeFoen } from '../../test/support/backend/startFakeFoen';
import { startServerProcess } from '../../test/support/backend/startServerProcess';
import { SERVE_SCRIPT } from '../../test/support/backend/startTestBackend';
import { Database } from '../database/Database';
import { pollHydrology } from './hydrologyPoller';
import { loadConditions } from './loadConditions';

const HOUR_MS = 3_600_000;
const CURRENT_HOUR_MS = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;

let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;
let foen: Awaited<ReturnType<typeof startFakeFoen>>;
let database: Database;

function formatAge(ageHours: number): string {
  return new Date(CURRENT_HOUR_MS - ageHours * HOUR_MS).toISOString();
}

function createLevel(ageHours: number, value: number | null): Observation {
  return { stationNo: '2207', parameterName: 'W', timestamp: formatAge(ageHours), value };
}

function createTemperature(ageHours: number, value: number | null): Observation {
  return { stationNo: '2152', parameterName: 'WT', timestamp: formatAge(ageHours), value };
}

async function pollAndLoad() {
  const logger = { info: jest.fn(), warn: jest.fn() };
  const { signal } = new AbortController();
  await pollHydrology({ hydrologyUrl: foen.url, database, logger, signal });
  return loadConditions(database);
}

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = new Database(testDatabase.url);
  foen = await startFakeFoen();
  foen.state.data_live = [createLevel(1, 433.62), createTemperature(2, 18.4)];
});

afterEach(async () => {
  await foen.close();
  await database.close();
  await testDatabase.drop();
});

test('with HYDROLOGY_URL, the server polls and serves conditions.json', async () => {
  const environment = { DATABASE_URL: testDatabase.url, HYDROLOGY_URL: foen.url };
  const server = await startServerProcess(SERVE_SCRIPT, environment);
  await server.waitForLog(/data_live/);
  const body = await (await fetch(`${server.url}/conditions.json`)).json();
  await server.terminate();
  expect(conditionsSchema.parse(body)).toMatchObject({ levelM: 433.62, tempC: 18.4 });
});

test('measuredAt is the older of the two times', async () => {
  expect(await pollAndLoad()).toMatchObject({
    measuredAt: formatAge(2),
    levelMeasuredAt: formatAge(1),
    tempMeasuredAt: formatAge(2),
  });
});

test('there are no conditions until both quantities are measured', async () => {
  foen.state.data_live = [createLevel(1, 433.62)];
  expect(await pollAndLoad()).toBeNull();
});

test('the newest value counts, whatever the order of the rows', async () => {
  foen.state.data_live.unshift(createLevel(0, 433.65));
  expect((await pollAndLoad())?.levelM).toBe(433.65);
});

test('a corrected value replaces the earlier one', async () => {
  await pollAndLoad();
  foen.state.data_live = [createLevel(1, 433.6), createLevel(1, 433.6)];
  expect((await pollAndLoad())?.levelM).toBe(433.6);
});

test('the history has hourly means, and null for a gap', async () => {
  foen.state.data_1hour_mean = [createLevel(3, 433.5)];
  foen.state.data_live.push(createLevel(0.5, 433.64));
  expect((await pollAndLoad())?.history.slice(-3)).toEqual([
    { t: formatAge(3), levelM: 433.5, tempC: null },
    { t: formatAge(2), levelM: null, tempC: 18.4 },
    { t: formatAge(1), levelM: 433.63, tempC: null },
  ]);
});

test('the history spans 7 days', async () => {
  foen.state.data_1hour_mean = [createLevel(169, 433.4), createLevel(168, 433.5)];
  expect((await pollAndLoad())?.history[0]).toMatchObject({ t: formatAge(168), levelM: 433.5 });
});

test('a flood at the record level is plausible', async () => {
  foen.state.data_live.push(createLevel(0.5, 435.2), createLevel(0, 435.25));
  expect((await pollAndLoad())?.levelM).toBe(435.25);
});

test('the hourly means apply while the live values fail', async () => {
  foen.state.data_1hour_mean = foen.state.data_live;
  foen.state.override = { status: 500, body: '', series: 'data_live' };
  expect((await pollAndLoad())?.levelM).toBe(433.62);
});

test.each<[string, Observation[]]>([
  ['no rows', []],
  ['nulls', [createLevel(1, null), createTemperature(0, null)]],
  ['zeros', [createLevel(1, 0), createTemperature(0, 0)]],
  ['values above the range', [createLevel(0, 436.51), createTemperature(0, 32.1)]],
  ['a value in the future', [createLevel(-2, 433.7)]],
  ["the river's level", [{ ...createLevel(0, 433), stationNo: '2152' }]],
  ['a malformed timestamp', [{ ...createLevel(0, 433.7), timestamp: 'now' }]],
  ['a spike', [createLevel(1, 433.62), createLevel(0.9, 433.62), createLevel(0.8, 434.9)]],
])('a response with %s keeps the values', async (_name, observations) => {
  await pollAndLoad();
  foen.state.data_live = observations;
  expect(await pollAndLoad()).toMatchObject({ levelM: 433.62, tempC: 18.4 });
});

test.each([
  ['status 403', 403, 'Forbidden'],
  ['HTML', 200, '<html>Maintenance</html>'],
  ['no data', 200, '{"data":null}'],
  [
    'errors beside data',
    200,
    JSON.stringify({
      errors: [{ message: 'Partial result' }],
      data: { water: { observations: { data_live: [createLevel(0, 433.9)] } } },
    }),
  ],
])('a response with %s changes nothing', async (_name, status, body) => {
  const expected = await pollAndLoad();
  foen.state.override = { status, body };
  expect(await pollAndLoad()).toEqual(expected);
});

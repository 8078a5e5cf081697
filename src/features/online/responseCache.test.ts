import { waitFor } from '@testing-library/react-native';

import { addCalendarDays } from '../../../contracts/lakeTime';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { createConditionsQuery } from '../conditions/conditionsQuery';
import { createDeparturesQuery } from '../departures/departuresQuery';

const DAY_MS = 86_400_000;

async function startOnline() {
  const device = createTestDevice();
  device.connectivity.setState({ isOnline: true });
  const runtime = await startTestRuntime(device);
  await runtime.packUpdater.updateIfDue();
  await runtime.queryClient.query(createConditionsQuery(device));
  return runtime;
}

function fetchDay({ device, queryClient }, dayIndex) {
  const date = addCalendarDays('2026-07-06', dayIndex);
  return queryClient.query(createDeparturesQuery(device, { station: '8508464', date }));
}

async function listKeysAfterRestart({ device, stopRuntime }) {
  await stopRuntime();
  device.connectivity.setState({ isOnline: false });
  const { queryClient } = await startTestRuntime(device);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey.join());
}

test('responses that arrive together are saved in one write', async () => {
  const runtime = await startOnline();
  const { clock, databaseStorage } = runtime.device;
  const initialWriteCount = databaseStorage.writeCount;
  await Promise.all([0, 1, 2].map((dayIndex) => fetchDay(runtime, dayIndex)));

  clock.advanceTime(5_000);

  await waitFor(() => expect(databaseStorage.writeCount).toBeGreaterThan(initialWriteCount));
  await runtime.stopRuntime();
  expect(databaseStorage.writeCount).toBe(initialWriteCount + 1);
});

test('after 7 days departures are dropped and conditions are kept', async () => {
  const runtime = await startOnline();
  await fetchDay(runtime, 0);
  runtime.device.clock.setWallTime(runtime.device.clock.getWallTimeMs() + 7 * DAY_MS);

  expect(await listKeysAfterRestart(runtime)).toEqual(['conditions']);
});

test('only the 40 latest departure responses are saved', async () => {
  const runtime = await startOnline();
  for (let dayIndex = 0; dayIndex <= 40; dayIndex += 1) {
    runtime.device.clock.advanceTime(1);
    await fetchDay(runtime, dayIndex);
  }

  const keys = await listKeysAfterRestart(runtime);

  expect(keys).not.toContain('departures,8508464,2026-07-06');
  expect(keys).toContain('departures,8508464,2026-07-07');
});

test('a response stays saved when its refresh fails', async () => {
  const runtime = await startOnline();
  const { device, queryClient } = runtime;
  device.network.backend.conditionsSource.behaviour = 'fail';
  await queryClient.refetchQueries();

  expect(await listKeysAfterRestart(runtime)).toEqual(['conditions']);
});

test('an outage is reported once', async () => {
  const runtime = await startOnline();
  runtime.device.network.backend.departuresSource.behaviour = 'fail';

  await Promise.allSettled([0, 1, 2].map((dayIndex) => fetchDay(runtime, dayIndex)));

  expect(runtime.device.crashReporter.errorCodes).toEqual(['departures_fetch_failed']);
});

test('a full disk is reported, and the response stays in use', async () => {
  const { device, queryClient } = await startOnline();
  device.databaseStorage.isDiskFull = true;

  device.clock.advanceTime(5_000);

  await waitFor(() => expect(device.crashReporter.errorCodes).toEqual(['database_write_failed']));
  expect(queryClient.getQueryData(['conditions'])).toBeDefined();
});

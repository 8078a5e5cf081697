import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { ManualClock } from '../../../dev/standIns/ManualClock';
import { flushTasks } from '../../../test/support/flushTasks';
import { createBackgroundService } from './backgroundService';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  // `start` resolves even if the system then refuses the service.
  BackgroundActions.start.mockReset().mockResolvedValue();
  BackgroundActions.stop.mockReset().mockResolvedValue();
});
afterEach(() => jest.restoreAllMocks());

async function startService(platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const clock = new ManualClock(0);
  const service = createBackgroundService(clock);
  const outcome = service.startService({ title: 'Armed', body: 'Watching' }).then(
    () => 'confirmed',
    () => 'refused',
  );
  await flushTasks();
  return { clock, service, outcome, runTask: () => BackgroundActions.start.mock.lastCall[0]() };
}

test('the service starts with the location type', async () => {
  await startService();
  expect(BackgroundActions.start.mock.lastCall[1].foregroundServiceType).toEqual(['location']);
});

test('the running task confirms the service, and stays pending', async () => {
  const { outcome, runTask } = await startService();
  const onTaskEnd = jest.fn();
  runTask().then(onTaskEnd);
  expect(await outcome).toBe('confirmed');
  expect(onTaskEnd).not.toHaveBeenCalled();
});

test('a task that has not run after 5 s means that the service was refused', async () => {
  const { clock, outcome } = await startService();
  clock.advanceTime(5_000);
  expect(await outcome).toBe('refused');
});

test('a stop waits for the start, because stopping a starting service crashes the app', async () => {
  const { service, runTask } = await startService();
  BackgroundActions.stop.mockClear();
  const stopping = service.stopService();
  await flushTasks();
  expect(BackgroundActions.stop).not.toHaveBeenCalled();
  runTask();
  await stopping;
  expect(BackgroundActions.stop).toHaveBeenCalledTimes(1);
});

test('iOS does not use the library', async () => {
  expect(await (await startService('ios')).outcome).toBe('confirmed');
  expect(BackgroundActions.start).not.toHaveBeenCalled();
});

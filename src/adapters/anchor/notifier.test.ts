import notifee, { AlarmType } from 'react-native-notify-kit';

import { ManualClock } from '../../../dev/standIns/ManualClock';
import { createNotifier } from './notifier';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOTIFICATION = { title: 'Title', body: 'Body', channelName: 'Channel' };

afterEach(() => jest.clearAllMocks());

test('the watchdog is an alarm-clock trigger that replaces itself', async () => {
  const clock = new ManualClock(1_000_000);
  const notifier = createNotifier(clock);
  await notifier.scheduleWatchdog(NOTIFICATION, 90_000);
  clock.advanceTime(20_000);
  await notifier.scheduleWatchdog(NOTIFICATION, 90_000);
  const alarmManager = { type: AlarmType.SET_ALARM_CLOCK };
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'anchor_watchdog' }, { timestamp: 1_090_000, alarmManager }],
    [{ id: 'anchor_watchdog' }, { timestamp: 1_110_000, alarmManager }],
  ]);
});

test.each([
  ['alarm', { sound: 'anchor_alarm', loopSound: true }, 'anchor_alarm.wav'],
  ['battery', { sound: 'default', loopSound: false }, 'default'],
])('the %s notification has a sound', async (kind, android, sound) => {
  await createNotifier(new ManualClock(0)).showNotification(kind, NOTIFICATION);
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe(android.sound);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({ android, ios: { sound } });
});

test('a cancellation does not overtake the schedule before it', async () => {
  const notifier = createNotifier(new ManualClock(0));
  await Promise.all([notifier.scheduleWatchdog(NOTIFICATION, 90_000), notifier.cancelWatchdog()]);
  expect(notifee.cancelTriggerNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('a call succeeds after one that threw', async () => {
  const notifier = createNotifier(new ManualClock(0));
  notifee.createTriggerNotification.mockImplementationOnce(() => {
    throw new Error("'trigger.timestamp' date must be in the future.");
  });
  await expect(notifier.scheduleWatchdog(NOTIFICATION, 90_000)).rejects.toThrow();
  await expect(notifier.scheduleWatchdog(NOTIFICATION, 90_000)).resolves.toBeUndefined();
});

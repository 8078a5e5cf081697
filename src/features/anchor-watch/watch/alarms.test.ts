import { ANCHOR, getPositionAt, startArmedWatch } from '../../../../test/support/anchorWatch';
import { flushTasks } from '../../../../test/support/flushTasks';
import { simulateLeg } from '../../../../dev/simulation/simulateLeg';

describe('dragging', () => {
  test('the third consecutive fix beyond the threshold raises the alarm', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(35.1, 2);
    expect(watch.getState().state).toBe('armed');
    deliverFixes(35.1);
    expect(watch.getState()).toMatchObject({ state: 'alarm', alarmReason: 'dragging' });
  });

  test('fixes beyond the radius but within its accuracy raise no alarm', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(34.9, 10);
    expect(watch.getState().state).toBe('armed');
  });

  test('one fix at 0, 0 raises no alarm', async () => {
    const { device, notifier, deliverFixes } = await startArmedWatch();
    simulateLeg(device, { from: { lat: 0, lon: 0 } });
    deliverFixes(5, 5);
    expect(notifier.shownKinds).toEqual([]);
  });

  test('two fixes outside, one inside and two outside raise no alarm', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 2);
    deliverFixes(20);
    deliverFixes(40, 2);
    expect(watch.getState().state).toBe('armed');
  });

  test('an unusable fix neither counts nor resets the count', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 2);
    deliverFixes(900, 1, 51);
    expect(watch.getState().state).toBe('armed');
    deliverFixes(40);
    expect(watch.getState().state).toBe('alarm');
  });

  test('the alarm continues after the boat has swung back', async () => {
    const { alarmPlayer, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 3);
    deliverFixes(10, 30);
    expect(alarmPlayer.isSounding).toBe(true);
  });

  test('the alarm posts a notification with its reason', async () => {
    const { notifier, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 3);
    expect(notifier.getNotifications().alarm.title).toBe('Anchor dragging');
  });

  test('a corrected anchor applies to the following fixes', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 2);
    watch.moveAnchor(getPositionAt(20));
    deliverFixes(40, 5);
    expect(watch.getState()).toMatchObject({ state: 'armed', lastDistanceM: expect.closeTo(20) });
  });

  test('a radius outside the range is clamped', async () => {
    const { watch } = await startArmedWatch();
    watch.setRadius(500);
    expect(watch.getState().ring).toEqual({ center: ANCHOR, radiusM: 200 });
  });
});

describe('GPS lost', () => {
  test('fixes stop and no other event arrives: the alarm sounds after 60 s', async () => {
    const { device, watch, alarmPlayer } = await startArmedWatch();
    device.clock.advanceTime(59_999);
    expect(alarmPlayer.isSounding).toBe(false);
    device.clock.advanceTime(1);
    expect(alarmPlayer.isSounding).toBe(true);
    expect(watch.getState().alarmReason).toBe('gps_lost');
  });

  test('accuracy degrades to 500 m: it counts as no fix', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(700, 59, 500);
    expect(watch.getState().state).toBe('armed');
    deliverFixes(700, 1, 500);
    expect(watch.getState().alarmReason).toBe('gps_lost');
  });

  test('a drag replaces it as the reason of a sounding alarm', async () => {
    const { device, watch, deliverFixes } = await startArmedWatch();
    device.clock.advanceTime(60_000);
    deliverFixes(40, 3);
    expect(watch.getState().alarmReason).toBe('dragging');
  });
});

describe('silence', () => {
  test('it suppresses the same reason for 60 s', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 3);
    watch.silenceAlarm();
    deliverFixes(40, 59);
    expect(watch.getState().state).toBe('armed');
    deliverFixes(40);
    expect(watch.getState().state).toBe('alarm');
  });

  test('"GPS lost" silenced, then a drag: the drag alarms at once', async () => {
    const { device, watch, deliverFixes } = await startArmedWatch();
    device.clock.advanceTime(60_000);
    watch.silenceAlarm();
    deliverFixes(40, 3);
    expect(watch.getState().alarmReason).toBe('dragging');
  });

  test('silencing without an alarm suppresses nothing', async () => {
    const { watch, deliverFixes } = await startArmedWatch();
    watch.silenceAlarm();
    deliverFixes(40, 3);
    expect(watch.getState().state).toBe('alarm');
  });

  test('it removes the notification', async () => {
    const { watch, notifier, deliverFixes } = await startArmedWatch();
    deliverFixes(40, 3);
    watch.silenceAlarm();
    expect(notifier.getNotifications()).toEqual({});
  });

  test('it also ends a test that the alarm interrupted', async () => {
    const { watch, alarmPlayer, deliverFixes } = await startArmedWatch();
    watch.startAlarmTest();
    deliverFixes(40, 3);
    watch.silenceAlarm();
    expect(alarmPlayer.isSounding).toBe(false);
  });

  test('ending a test does not silence a real alarm', async () => {
    const { watch, alarmPlayer, deliverFixes } = await startArmedWatch();
    watch.startAlarmTest();
    deliverFixes(40, 3);
    watch.endAlarmTest({ wasHeard: false });
    expect(alarmPlayer.isSounding).toBe(true);
  });
});

test.each([
  ['the database', (device) => (device.databaseStorage.isDiskFull = true)],
  ['the notifier', (device) => (device.anchor.notifier.isFailing = true)],
])('the alarm sounds although %s fails', async (_name, injectFailure) => {
  const { device, alarmPlayer, deliverFixes } = await startArmedWatch();
  injectFailure(device);
  deliverFixes(40, 3);
  await flushTasks();
  expect(alarmPlayer.isSounding).toBe(true);
});

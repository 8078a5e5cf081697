import { z } from 'zod';

import {
  relaunchApp,
  RING,
  startArmedWatch,
  startWatchRuntime,
} from '../../../../test/support/anchorWatch';
import { flushTasks } from '../../../../test/support/flushTasks';
import { createTestDevice } from '../../../../test/support/createTestDevice';
import { openDatabase } from '../../../storage/openDatabase';
import { openRecord } from '../../../storage/openRecord';

/** Returns the device of an armed watch whose process has died. */
async function terminateArmedWatch() {
  const app = await startArmedWatch();
  await app.terminateApp();
  return app.device;
}

describe('termination', () => {
  test('while Off: the next launch is Off and reports nothing', async () => {
    const { watch } = await relaunchApp(await startWatchRuntime());
    expect(watch.getState()).toMatchObject({ state: 'off', report: null });
  });

  test('while Armed: the next launch restores the watch and its service', async () => {
    const { watch, backgroundService } = await relaunchApp(await startArmedWatch());
    expect(watch.getState()).toMatchObject({ state: 'armed', ring: RING, isInterrupted: false });
    expect(backgroundService.isRunning).toBe(true);
  });

  test('while Armed: within a second the next launch has postponed the notification', async () => {
    const device = await terminateArmedWatch();
    device.clock.advanceTime(30_000);
    const { notifier } = await startWatchRuntime(device);
    device.clock.advanceTime(1_000);
    expect(notifier.watchdog.dueWallTimeMs).toBe(device.clock.getWallTimeMs() + 90_000);
  });

  test('during an alarm: the next launch sounds it again', async () => {
    const app = await startArmedWatch();
    app.deliverFixes(40, 3);
    const { watch, alarmPlayer } = await relaunchApp(app);
    expect(watch.getState().alarmReason).toBe('dragging');
    expect(alarmPlayer.isSounding).toBe(true);
  });

  test('while silenced: a continuing drag alarms again at once', async () => {
    const app = await startArmedWatch();
    app.deliverFixes(40, 3);
    app.watch.silenceAlarm();
    const { watch, deliverFixes } = await relaunchApp(app);
    deliverFixes(40, 3);
    expect(watch.getState().state).toBe('alarm');
  });

  test('the scheduled notification sounds within 90 s', async () => {
    const device = await terminateArmedWatch();
    device.clock.advanceTime(90_000);
    expect(device.anchor.notifier.getNotifications()).toHaveProperty('watchdog');
  });
});

describe('the gap', () => {
  test('it runs from the last checkpoint to the launch', async () => {
    const app = await startArmedWatch();
    app.deliverFixes(5, 120);
    const startMs = app.device.clock.getWallTimeMs();
    await app.terminateApp();
    app.device.clock.advanceTime(3_600_000);
    const { watch } = await startWatchRuntime(app.device);
    expect(watch.getState().report).toEqual({ kind: 'gap', startMs, endMs: startMs + 3_600_000 });
  });

  test('it survives a second termination until it is acknowledged', async () => {
    const device = await terminateArmedWatch();
    const startMs = device.clock.getWallTimeMs();
    device.clock.advanceTime(3_600_000);
    const { watch } = await relaunchApp(await startWatchRuntime(device));
    expect(watch.getState().report.startMs).toBe(startMs);
  });
});

describe('a launch that cannot resume', () => {
  test('a slow service does not delay the launch, and the watch shows as interrupted', async () => {
    const device = await terminateArmedWatch();
    device.anchor.backgroundService.startDelay = new Promise(() => {});
    const { watch } = await startWatchRuntime(device);
    expect(watch.getState().isInterrupted).toBe(true);
  });

  test.each([
    ['a refused service', (device) => (device.anchor.backgroundService.isRefused = true)],
    ['a revoked permission', (device) => (device.locationPermissions.status.access = 'denied')],
    ['the background', (device) => device.appLifecycle.setState({ isForeground: false })],
  ])('because of %s, it raises the alarm after 10 s', async (_name, injectFailure) => {
    const device = await terminateArmedWatch();
    injectFailure(device);
    const { watch } = await startWatchRuntime(device);
    device.clock.advanceTime(9_999);
    expect(watch.getState().alarmReason).toBeNull();
    device.clock.advanceTime(1);
    expect(watch.getState().alarmReason).toBe('interrupted');
  });

  test('without timers, it does not postpone the scheduled notification', async () => {
    const device = await terminateArmedWatch();
    const { dueWallTimeMs } = device.anchor.notifier.watchdog;
    device.appLifecycle.setState({ isForeground: false });
    device.clock.advanceTime(30_000);
    const { notifier } = await startWatchRuntime(device);
    expect(notifier.watchdog.dueWallTimeMs).toBe(dueWallTimeMs);
  });

  test('silencing its alarm also ends the scheduled notification', async () => {
    const device = await terminateArmedWatch();
    device.locationPermissions.status.access = 'denied';
    device.clock.advanceTime(90_000);
    const { watch, notifier } = await startWatchRuntime(device);
    device.clock.advanceTime(10_000);
    watch.silenceAlarm();
    expect(notifier.getNotifications()).toEqual({});
  });

  test('a later launch that resumes ends its alarm notification', async () => {
    const device = await terminateArmedWatch();
    device.appLifecycle.setState({ isForeground: false });
    const app = await startWatchRuntime(device);
    device.clock.advanceTime(10_000);
    await app.terminateApp();
    device.appLifecycle.setState({ isForeground: true });
    const { notifier } = await startWatchRuntime(device);
    expect(notifier.getNotifications()).toEqual({});
  });

  test('it resumes in the foreground, and ends the alarm and the notifications', async () => {
    const device = await terminateArmedWatch();
    device.appLifecycle.setState({ isForeground: false });
    device.clock.advanceTime(90_000);
    const { watch, notifier } = await startWatchRuntime(device);
    device.clock.advanceTime(10_000);
    expect(Object.keys(notifier.getNotifications())).toEqual(['watchdog', 'alarm']);
    device.appLifecycle.setState({ isForeground: true });
    await flushTasks();
    expect(watch.getState()).toMatchObject({ state: 'armed', isInterrupted: false });
    expect(notifier.getNotifications()).toEqual({});
  });
});

describe('stopping', () => {
  test('stop during an alarm, then relaunch: the watch is Off and silent', async () => {
    const app = await startArmedWatch();
    app.deliverFixes(40, 3);
    await app.watch.stopWatch();
    const { device, watch, alarmPlayer, notifier } = await relaunchApp(app);
    device.clock.advanceTime(600_000);
    expect(watch.getState()).toMatchObject({ state: 'off', report: null });
    expect(alarmPlayer.isSounding).toBe(false);
    expect(notifier.getNotifications()).toEqual({});
  });

  test('a failed write still stops the watch, and is reported', async () => {
    const { device, watch } = await startArmedWatch();
    device.databaseStorage.isDiskFull = true;
    await watch.stopWatch();
    expect(watch.getState()).toMatchObject({ state: 'off', report: { kind: 'stopNotSaved' } });
  });

  test('a failed write is retried until the stop is saved', async () => {
    const app = await startArmedWatch();
    app.device.databaseStorage.isDiskFull = true;
    await app.watch.stopWatch();
    app.device.databaseStorage.isDiskFull = false;
    app.device.clock.advanceTime(20_000);
    expect((await relaunchApp(app)).watch.getState().state).toBe('off');
  });

  test('the radius is kept for the next watch', async () => {
    const app = await startArmedWatch();
    app.watch.setRadius(45);
    await app.watch.stopWatch();
    expect((await relaunchApp(app)).watch.getState().lastRadiusM).toBe(45);
  });
});

describe('unreadable saved state', () => {
  async function corruptSavedState(device) {
    const database = await openDatabase(device.databaseStorage);
    const record = await openRecord(database, 'anchor_watch', z.unknown());
    await record.write({ watch: { ring: null } });
    await database.close();
    return device;
  }

  test('it is reported at every launch until it is acknowledged', async () => {
    const app = await relaunchApp(
      await startWatchRuntime(await corruptSavedState(createTestDevice())),
    );
    expect(app.watch.getState().report).toEqual({ kind: 'unreadable' });
    app.watch.acknowledgeReport();
    expect((await relaunchApp(app)).watch.getState().report).toBeNull();
  });

  test('it leaves the scheduled notification in place', async () => {
    const { notifier } = await startWatchRuntime(
      await corruptSavedState(await terminateArmedWatch()),
    );
    expect(notifier.watchdog).not.toBeNull();
  });
});

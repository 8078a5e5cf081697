import { startArmedWatch } from '../../../../test/support/anchorWatch';
import { flushTasks } from '../../../../test/support/flushTasks';

const HOUR_MS = 3_600_000;

/** Delivers fixes inside the ring until the next device check has run. */
async function runDeviceCheck({ deliverFixes }) {
  deliverFixes(5, 20);
  await flushTasks();
}

describe('the watchdog notification', () => {
  test('it never sounds while the watch runs', async () => {
    const { notifier, deliverFixes } = await startArmedWatch();
    deliverFixes(5, 600);
    expect(notifier.shownKinds).toEqual([]);
  });

  test('it does not sound during a long "GPS lost" alarm', async () => {
    const { device, notifier } = await startArmedWatch();
    device.clock.advanceTime(600_000);
    expect(notifier.shownKinds).toEqual(['alarm']);
  });

  test('a failure to schedule it is shown', async () => {
    const app = await startArmedWatch();
    app.notifier.isFailing = true;
    await runDeviceCheck(app);
    expect(app.watch.getState().isWatchdogFailing).toBe(true);
  });
});

describe.each([HOUR_MS, -HOUR_MS])('the wall clock jumps by %i ms', (jumpMs) => {
  async function startAfterJump() {
    const app = await startArmedWatch();
    app.device.clock.setWallTime(app.device.clock.getWallTimeMs() + jumpMs);
    return app;
  }

  test('no alarm is raised and no gap is reported', async () => {
    const { watch, deliverFixes } = await startAfterJump();
    deliverFixes(5, 120);
    expect(watch.getState()).toMatchObject({ state: 'armed', report: null });
  });

  test('"GPS lost" still takes 60 s', async () => {
    const { device, watch } = await startAfterJump();
    device.clock.advanceTime(59_999);
    expect(watch.getState().state).toBe('armed');
    device.clock.advanceTime(1);
    expect(watch.getState().state).toBe('alarm');
  });

  test('within a second the watchdog is 90 s ahead again', async () => {
    const { device, notifier } = await startAfterJump();
    device.clock.advanceTime(1_000);
    expect(notifier.watchdog.dueWallTimeMs).toBe(device.clock.getWallTimeMs() + 90_000);
  });

  test('after the next fix the watchdog is not shown', async () => {
    const { notifier, deliverFixes } = await startAfterJump();
    deliverFixes(5);
    expect(notifier.getNotifications()).toEqual({});
  });
});

describe('the service dies and the device sleeps, which stops the monotonic clock', () => {
  async function startAfterSleep() {
    const app = await startArmedWatch();
    app.device.appLifecycle.setState({ isForeground: false });
    app.backgroundService.isRunning = false;
    app.device.clock.setWallTime(app.device.clock.getWallTimeMs() + 90_000);
    app.device.clock.advanceTime(1_000);
    return app;
  }

  test('the watchdog keeps sounding', async () => {
    const { notifier } = await startAfterSleep();
    expect(notifier.getNotifications()).toHaveProperty('watchdog');
  });

  test('opening the app restarts the service', async () => {
    const { device, backgroundService } = await startAfterSleep();
    device.appLifecycle.setState({ isForeground: true });
    await flushTasks();
    expect(backgroundService.isRunning).toBe(true);
  });
});

describe('an interruption', () => {
  async function revokePermission(app) {
    app.device.locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
    await runDeviceCheck(app);
    app.deliverFixes(5, 10);
  }

  test('permission revoked while armed: the alarm sounds although fixes still arrive', async () => {
    const app = await startArmedWatch();
    await revokePermission(app);
    expect(app.watch.getState().alarmReason).toBe('interrupted');
  });

  test('the watch resumes when the permission is granted again', async () => {
    const app = await startArmedWatch();
    await revokePermission(app);
    app.device.locationPermissions.status = { access: 'precise', isBackgroundGranted: true };
    await runDeviceCheck(app);
    expect(app.watch.getState()).toMatchObject({ state: 'armed', isInterrupted: false });
  });

  test.each([
    [30_000, 1],
    [30_001, 2],
  ])(
    'when the app is opened %i ms after the last fix, the service has started %i times',
    async (fixAgeMs, expectedStartCount) => {
      const { device, backgroundService } = await startArmedWatch();
      device.appLifecycle.setState({ isForeground: false });
      device.clock.advanceTime(fixAgeMs);
      device.appLifecycle.setState({ isForeground: true });
      await flushTasks();
      expect(backgroundService.startCount).toBe(expectedStartCount);
    },
  );

  test('a process that the system froze reports the gap when it runs again', async () => {
    const { device, watch } = await startArmedWatch();
    const startMs = device.clock.getWallTimeMs();
    // Time passes without any timer firing.
    device.clock.monotonicTimeMs += HOUR_MS;
    device.clock.advanceTime(0);
    expect(watch.getState().report).toEqual({ kind: 'gap', startMs, endMs: startMs + HOUR_MS });
  });
});

describe('device warnings', () => {
  test.each([
    [{ levelPercent: 15, isCharging: false }, ['battery']],
    [{ levelPercent: 16, isCharging: false }, []],
    [{ levelPercent: 5, isCharging: true }, []],
    [null, []],
  ])('the battery status %j shows %j, once', async (status, expectedKinds) => {
    const app = await startArmedWatch();
    app.battery.status = status;
    await runDeviceCheck(app);
    await runDeviceCheck(app);
    expect(app.notifier.shownKinds).toEqual(expectedKinds);
  });

  test.each([
    [0.49, ['volume']],
    [0.5, []],
    [null, []],
  ])('the volume %s shows %j', async (volume, expectedKinds) => {
    const app = await startArmedWatch();
    app.alarmPlayer.volume = volume;
    await runDeviceCheck(app);
    expect(app.notifier.shownKinds).toEqual(expectedKinds);
  });

  test('connecting a charger removes the battery warning', async () => {
    const app = await startArmedWatch();
    app.battery.status = { levelPercent: 10, isCharging: false };
    await runDeviceCheck(app);
    app.battery.status = { levelPercent: 10, isCharging: true };
    await runDeviceCheck(app);
    expect(app.notifier.getNotifications()).toEqual({});
  });
});

test('a quiet watch writes to the database once a minute', async () => {
  const app = await startArmedWatch();
  const initialWriteCount = app.device.databaseStorage.writeCount;
  for (let checkIndex = 0; checkIndex < 30; checkIndex += 1) {
    await runDeviceCheck(app);
  }
  expect(app.device.databaseStorage.writeCount - initialWriteCount).toBe(10);
});

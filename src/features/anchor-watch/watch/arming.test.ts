import {
  ANCHOR,
  relaunchApp,
  RING,
  startArmedWatch,
  startWatchRuntime,
} from '../../../../test/support/anchorWatch';
import { flushTasks } from '../../../../test/support/flushTasks';

async function startWithFix() {
  const app = await startWatchRuntime();
  app.deliverFixes(0);
  return app;
}

/** Returns the function that lets the service's start finish. */
function delayServiceStart({ backgroundService }) {
  let finishStart;
  backgroundService.startDelay = new Promise((resolve) => (finishStart = resolve));
  return finishStart;
}

function expectOff({ device, watch, backgroundService, notifier }) {
  expect(watch.getState()).toMatchObject({ state: 'off', ring: null, isArming: false });
  expect(backgroundService.isRunning).toBe(false);
  expect(device.locationSource.subscription?.isBackgroundEnabled).not.toBe(true);
  expect(notifier.watchdog).toBeNull();
}

test('an armed watch keeps location running in the background', async () => {
  const { device } = await startArmedWatch();
  device.appLifecycle.setState({ isForeground: false });
  expect(device.locationSource.subscription.isBackgroundEnabled).toBe(true);
});

test('stopping in the background ends the location subscription', async () => {
  const { device, watch } = await startArmedWatch();
  device.appLifecycle.setState({ isForeground: false });
  await watch.stopWatch();
  expect(device.locationSource.subscription).toBeNull();
});

test('the state is Armed only once the service is confirmed', async () => {
  const app = await startWithFix();
  const finishStart = delayServiceStart(app);
  const arming = app.watch.armWatch(RING);
  await flushTasks();
  expect(app.watch.getState()).toMatchObject({ state: 'off', isArming: true });
  finishStart();
  await arming;
  expect(app.watch.getState()).toMatchObject({ state: 'armed', isArming: false });
});

test.each([
  [10_000, null],
  [10_001, 'noFix'],
])('arming with a fix that is %i ms old resolves to %s', async (ageMs, expectedFailure) => {
  const { device, watch } = await startWithFix();
  device.clock.advanceTime(ageMs);
  expect(await watch.armWatch(RING)).toBe(expectedFailure);
});

test.each([
  [9_000, null],
  [11_000, 'noFix'],
])(
  'after %i ms of device sleep, which stops the monotonic clock, arming resolves to %s',
  async (sleepDurationMs, expectedFailure) => {
    const { device, watch } = await startWithFix();
    device.appLifecycle.setState({ isForeground: false });
    device.clock.setWallTime(device.clock.getWallTimeMs() + sleepDurationMs);
    device.appLifecycle.setState({ isForeground: true });

    expect(await watch.armWatch(RING)).toBe(expectedFailure);
  },
);

test('an old cached first fix cannot arm the watch', async () => {
  const { device, watch } = await startWatchRuntime();
  const timestampMs = device.clock.getWallTimeMs() - 600_000;
  device.locationSource.emitFix({
    ...ANCHOR,
    timestampMs,
    accuracyM: 5,
    speedMps: 0,
    headingDeg: 0,
  });
  expect(await watch.armWatch(RING)).toBe('noFix');
});

test('an unusable fix cannot arm the watch', async () => {
  const { watch, deliverFixes } = await startWatchRuntime();
  deliverFixes(0, 1, 800);
  expect(await watch.armWatch(RING)).toBe('noFix');
});

test.each([
  { access: 'precise', isBackgroundGranted: false },
  { access: 'approximate', isBackgroundGranted: true },
])('the watch stays Off with the permission %j', async (status) => {
  const app = await startWithFix();
  app.device.locationPermissions.status = status;
  expect(await app.watch.armWatch(RING)).toBe('permission');
  expectOff(app);
});

test('the watch stays Off if the service is refused', async () => {
  const app = await startWithFix();
  app.backgroundService.isRefused = true;
  expect(await app.watch.armWatch(RING)).toBe('service');
  expectOff(app);
});

test('the watch stays Off if the sound cannot be loaded', async () => {
  const app = await startWithFix();
  app.alarmPlayer.isSoundMissing = true;
  expect(await app.watch.armWatch(RING)).toBe('sound');
  expectOff(app);
});

test('a failed database write while arming leaves the watch Off', async () => {
  const app = await startWithFix();
  app.device.databaseStorage.isDiskFull = true;
  expect(await app.watch.armWatch(RING)).toBe('storage');
  expectOff(app);
});

test('the retry of a failed write does not save the watch that failed to arm', async () => {
  const app = await startWithFix();
  app.device.databaseStorage.isDiskFull = true;
  await app.watch.armWatch(RING);
  app.device.databaseStorage.isDiskFull = false;
  app.device.clock.advanceTime(20_000);
  expectOff(await relaunchApp(app));
});

test('a second request during arming starts no second service', async () => {
  const { watch, backgroundService } = await startWithFix();
  await Promise.all([watch.armWatch(RING), watch.armWatch(RING)]);
  expect(backgroundService.startCount).toBe(1);
});

test('a stop during arming leaves the watch Off, also after a relaunch', async () => {
  const app = await startWithFix();
  const finishStart = delayServiceStart(app);
  const arming = app.watch.armWatch(RING);
  await flushTasks();
  await app.watch.stopWatch();
  finishStart();
  await arming;
  expectOff(app);
  expectOff(await relaunchApp(app));
});

test('arming right after a stop leaves the new watch running', async () => {
  const app = await startArmedWatch();
  await Promise.all([app.watch.stopWatch(), app.watch.armWatch({ ...RING, radiusM: 50 })]);
  expect(app.backgroundService.isRunning).toBe(true);
  expect((await relaunchApp(app)).watch.getState().ring.radiusM).toBe(50);
});

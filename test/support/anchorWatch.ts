import { simulateLeg } from '../../dev/simulation/simulateLeg';
import { calculateDestination } from '../../src/geo/sphere';
import { createTestDevice } from './createTestDevice';
import { flushTasks } from './flushTasks';
import { startTestRuntime } from './startTestRuntime';

export const ANCHOR = { lat: 46.98, lon: 8.5 };
export const RING = { center: ANCHOR, radiusM: 30 };

export function getPositionAt(distanceM) {
  return calculateDestination(ANCHOR, 90, distanceM);
}

/** Starts the runtime, and returns shortcuts for driving its anchor watch. */
export async function startWatchRuntime(device = createTestDevice()) {
  const { anchorWatch: watch, stopRuntime } = await startTestRuntime(device);
  await flushTasks();
  return {
    ...device.anchor,
    device,
    watch,
    /** Delivers `fixCount` fixes at `distanceM` from the anchor, one per second. */
    deliverFixes: (distanceM, fixCount = 1, accuracyM = 5) =>
      simulateLeg(device, { from: getPositionAt(distanceM), accuracyM, durationS: fixCount - 1 }),
    async terminateApp() {
      await flushTasks();
      await stopRuntime();
    },
  };
}

/** Returns a watch that is armed with `RING`, at the instant of its latest fix. */
export async function startArmedWatch(device = createTestDevice()) {
  const app = await startWatchRuntime(device);
  app.deliverFixes(0);
  expect(await app.watch.armWatch(RING)).toBeNull();
  await flushTasks();
  return app;
}

export async function relaunchApp(app) {
  await app.terminateApp();
  return startWatchRuntime(app.device);
}

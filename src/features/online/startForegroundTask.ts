import type { Unsubscribe } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';

const POLL_INTERVAL_MS = 60_000;

/**
 * While the app is in the foreground, calls `runTask` at once, every minute and whenever the
 * connection changes. The task decides whether anything is due.
 */
export function startForegroundTask(
  { appLifecycle, clock, connectivity }: Services,
  runTask: () => void,
): Unsubscribe {
  function runInForeground(): void {
    if (appLifecycle.getState().isForeground) {
      runTask();
    }
  }

  const stopFunctions = [
    clock.startInterval(runInForeground, POLL_INTERVAL_MS),
    appLifecycle.subscribe(runInForeground),
    connectivity.subscribe(runInForeground),
  ];
  runInForeground();
  return () => stopFunctions.forEach((stop) => stop());
}

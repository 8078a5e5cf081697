import type { WatchEvent } from '../rules/anchorRule';
import { hasWatchPermission } from '../rules/readiness';
import type { BackgroundWork } from './backgroundWork';
import { dismissNotification } from './notifications';
import type { WatchContext } from './WatchContext';

export interface Supervisor {
  /** Marks the watch as interrupted, and restarts the background work as soon as that can work. */
  interruptWatch(): void;
  dispose(): void;
}

/** Notices when the watch can no longer run with the screen off, and resumes it. */
export function startSupervisor(
  context: WatchContext,
  backgroundWork: BackgroundWork,
  dispatchEvent: (event: WatchEvent) => void,
): Supervisor {
  const { permissionStore, services, view } = context;
  const isPermitted = () => hasWatchPermission(permissionStore.getState());
  const isForeground = () => services.appLifecycle.getState().isForeground;
  let isResuming = false;
  let isDisposed = false;

  async function resumeWatch(): Promise<void> {
    if (isResuming || !view.getState().isInterrupted || !isForeground() || !isPermitted()) {
      return;
    }
    isResuming = true;
    const isRunning = await backgroundWork.startWork();
    isResuming = false;
    if (isRunning && isPermitted() && !isDisposed) {
      dismissNotification(context, 'watchdog');
      dispatchEvent({ type: 'resumed' });
    }
  }

  function interruptWatch(): void {
    dispatchEvent({ type: 'interrupted' });
    void resumeWatch();
  }

  // The device monitor refreshes the permission every 20 s, which also retries a refused service.
  const unsubscribeFromPermission = permissionStore.subscribe(() =>
    isPermitted() ? void resumeWatch() : interruptWatch(),
  );
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(() => {
    // The service sends no event when it dies. Fixes that stop in the background are its symptom.
    if (isForeground() && view.getState().alarmReason === 'gps_lost') {
      interruptWatch();
    } else {
      void resumeWatch();
    }
  });

  return {
    interruptWatch,
    dispose() {
      isDisposed = true;
      unsubscribeFromPermission();
      unsubscribeFromLifecycle();
    },
  };
}

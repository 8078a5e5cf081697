import type { WatchEvent } from '../rules/anchorRule';
import { hasWatchPermission } from '../rules/readiness';
import type { BackgroundWork } from './backgroundWork';
import type { WatchContext } from './WatchContext';

const MAX_FIX_AGE_MS = 30_000;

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

  /** Compares wall-clock times, because the monotonic clock stops while the device sleeps. */
  function hasRecentFix(): boolean {
    const timestampMs = view.getState().usableFix?.timestampMs ?? -Infinity;
    return Math.abs(services.clock.getWallTimeMs() - timestampMs) <= MAX_FIX_AGE_MS;
  }

  async function resumeWatch(): Promise<void> {
    if (isResuming || !view.getState().isInterrupted || !isForeground() || !isPermitted()) {
      return;
    }
    isResuming = true;
    const isRunning = await backgroundWork.startWork();
    isResuming = false;
    if (isRunning && isPermitted() && !isDisposed) {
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
    // The service sends no event when it dies. Missing fixes are the only indication.
    if (isForeground() && !hasRecentFix()) {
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

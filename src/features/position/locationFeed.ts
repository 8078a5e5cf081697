import type { Unsubscribe } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';
import { acceptFix, type Fix } from './fix';
import { hasLocationAccess, type PermissionStore } from './permissionStore';

/** Shares one subscription to the location source among all features. */
export interface LocationFeed {
  /** Receives fixes while the feed runs, without keeping it running. */
  addListener(listener: (fix: Fix) => void): Unsubscribe;
  /** Keeps the feed running, given permission, until the returned function is called. */
  requestUpdates(request: { isBackgroundEnabled: boolean }): Unsubscribe;
  dispose(): void;
}

export function createLocationFeed(
  { clock, locationSource }: Pick<Services, 'clock' | 'locationSource'>,
  permissionStore: PermissionStore,
): LocationFeed {
  const listeners = new Set<(fix: Fix) => void>();
  const requests = new Set<{ isBackgroundEnabled: boolean }>();
  let subscription: { isBackgroundEnabled: boolean; unsubscribe: Unsubscribe } | null = null;

  function startSubscription(isBackgroundEnabled: boolean): void {
    let previousTimestampMs: number | null = null;
    const unsubscribe = locationSource.subscribe({ isBackgroundEnabled }, (rawFix) => {
      const fix = acceptFix(rawFix, {
        previousTimestampMs,
        wallTimeMs: clock.getWallTimeMs(),
        monotonicTimeMs: clock.getMonotonicTimeMs(),
      });
      previousTimestampMs = rawFix.timestampMs;
      if (fix !== null) {
        listeners.forEach((listener) => listener(fix));
      }
    });
    subscription = { isBackgroundEnabled, unsubscribe };
  }

  function stopSubscription(): void {
    subscription?.unsubscribe();
    subscription = null;
  }

  function updateSubscription(): void {
    const isBackgroundEnabled = [...requests].some((request) => request.isBackgroundEnabled);
    if (requests.size === 0 || !hasLocationAccess(permissionStore.getState())) {
      stopSubscription();
    } else if (subscription?.isBackgroundEnabled !== isBackgroundEnabled) {
      stopSubscription();
      startSubscription(isBackgroundEnabled);
    }
  }

  const unsubscribeFromPermission = permissionStore.subscribe((status, previousStatus) => {
    if (status.access !== previousStatus.access) {
      stopSubscription();
      updateSubscription();
    }
  });

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestUpdates({ isBackgroundEnabled }) {
      const request = { isBackgroundEnabled };
      requests.add(request);
      updateSubscription();
      return () => {
        requests.delete(request);
        updateSubscription();
      };
    },
    dispose() {
      unsubscribeFromPermission();
      requests.clear();
      stopSubscription();
    },
  };
}

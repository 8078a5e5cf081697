import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../app/coreRuntime';
import type { CancelTimer } from '../../services/Clock';
import type { ReadableStore, Unsubscribe } from '../../services/ReadableStore';
import type { Fix } from './fix';
import {
  applyFix,
  expireFix,
  INITIAL_TRACKING_STATE,
  MAX_FIX_AGE_MS,
  type PositionState,
  type TrackingState,
} from './positionRules';

export interface PositionTracker extends ReadableStore<PositionState> {
  dispose(): void;
}

/** Tracks position, speed and heading while the app is in the foreground. */
export function createPositionTracker({ services, locationFeed }: CoreRuntime): PositionTracker {
  const { appLifecycle, clock, locationSource } = services;
  let trackingState = INITIAL_TRACKING_STATE;
  const store = createStore<PositionState>(() => trackingState.position);
  let cancelExpiry: CancelTimer | null = null;
  let subscriptions: Unsubscribe[] = [];

  function publishState(nextState: TrackingState): void {
    trackingState = nextState;
    store.setState(nextState.position, true);
  }

  function handleFix(fix: Fix): void {
    cancelExpiry?.();
    cancelExpiry = clock.startTimeout(
      () => publishState(expireFix(trackingState)),
      MAX_FIX_AGE_MS + 1,
    );
    publishState(applyFix(trackingState, fix, locationSource.missingValueConvention));
  }

  function stopTracking(): void {
    cancelExpiry?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function followLifecycle(): void {
    if (!appLifecycle.getState().isForeground) {
      stopTracking();
      // The monotonic clock can stop while the device sleeps, so the fix's age is unknown from here.
      publishState(expireFix(trackingState));
    } else if (subscriptions.length === 0) {
      subscriptions = [
        locationFeed.addListener(handleFix),
        locationFeed.requestUpdates({ isBackgroundEnabled: false }),
      ];
    }
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe(followLifecycle);
  followLifecycle();

  return {
    ...store,
    dispose() {
      unsubscribeFromLifecycle();
      stopTracking();
    },
  };
}

import type { Unsubscribe } from '../../../services/ReadableStore';
import { isRecent } from '../../online/isRecent';
import { MAX_FRESH_FIX_AGE_MS } from '../rules/freshFix';
import type { WatchContext } from './WatchContext';

/** Keeps the view's `latestFix` and `usableFix` current, also while the watch is off. */
export function startFixTracker({ locationFeed, services, view }: WatchContext): Unsubscribe {
  const { appLifecycle, clock } = services;
  let usableFixWallTimeMs = -Infinity;

  const removeFixListener = locationFeed.addListener((fix) => {
    if (fix.isUsable) {
      usableFixWallTimeMs = clock.getWallTimeMs();
    }
    view.setState(fix.isUsable ? { latestFix: fix, usableFix: fix } : { latestFix: fix });
  });

  // The monotonic clock stops while the device sleeps, so an old fix would look fresh enough to arm.
  const unsubscribeFromLifecycle = appLifecycle.subscribe(() => {
    const isFixRecent = isRecent(usableFixWallTimeMs, clock.getWallTimeMs(), MAX_FRESH_FIX_AGE_MS);
    if (view.getState().state === 'off' && !isFixRecent) {
      view.setState({ latestFix: null, usableFix: null });
    }
  });

  return () => {
    removeFixListener();
    unsubscribeFromLifecycle();
  };
}

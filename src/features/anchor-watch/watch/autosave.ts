import type { CancelTimer } from '../../../services/Clock';
import type { Unsubscribe } from '../../../services/ReadableStore';
import type { SavedState } from './savedState';
import type { WatchContext } from './WatchContext';

const CHECKPOINT_INTERVAL_MS = 60_000;

/** Saves a running watch at each transition, and otherwise once a minute to date a later gap. */
export function startAutosave(context: WatchContext, savedState: SavedState): Unsubscribe {
  const { services, view } = context;
  const { clock } = services;
  let cancelCheckpoint: CancelTimer = clock.startTimeout(saveWatch, CHECKPOINT_INTERVAL_MS);

  function saveWatch(): void {
    cancelCheckpoint();
    cancelCheckpoint = clock.startTimeout(saveWatch, CHECKPOINT_INTERVAL_MS);
    const { ring, alarmReason, armedAtMs, lastDistanceM, report } = view.getState();
    // A gap that the user has not seen must survive another termination.
    const watchedUntilMs = report?.kind === 'gap' ? report.startMs : clock.getWallTimeMs();
    if (ring !== null && armedAtMs !== null) {
      void savedState.saveWatch({ ring, alarmReason, armedAtMs, watchedUntilMs, lastDistanceM });
    }
  }

  const unsubscribe = view.subscribe((current, previous) => {
    const keys = ['ring', 'alarmReason', 'report'] as const;
    if (keys.some((key) => current[key] !== previous[key])) {
      saveWatch();
    }
  });

  return () => {
    unsubscribe();
    cancelCheckpoint();
  };
}

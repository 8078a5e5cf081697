import { z } from 'zod';

import { latLonSchema } from '../../../../contracts/common';
import type { CancelTimer } from '../../../services/Clock';
import { openRecord } from '../../../storage/openRecord';
import { ALARM_REASONS } from '../rules/anchorRule';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../rules/radius';
import type { WatchContext } from './WatchContext';

const RETRY_DELAY_MS = 20_000;

const radiusSchema = z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M);
const wallTimeSchema = z.number().min(0).max(Date.UTC(3000, 0));

const savedWatchSchema = z.object({
  ring: z.object({ center: latLonSchema, radiusM: radiusSchema }),
  alarmReason: z.enum(ALARM_REASONS).nullable(),
  armedAtMs: wallTimeSchema,
  /** The watch is known to have run until this time. */
  watchedUntilMs: wallTimeSchema,
  lastDistanceM: z.number().nullable(),
});
export type SavedWatch = z.infer<typeof savedWatchSchema>;

const savedStateSchema = z.object({
  /** Null while the watch is off. */
  watch: savedWatchSchema.nullable(),
  lastRadiusM: radiusSchema,
  hasConfirmedAlarmTest: z.boolean(),
});

export interface SavedState {
  /** What the previous process left. */
  initialWatch: SavedWatch | null | 'unreadable';
  /** Resolves to false if the write fails. The latest state is then retried until it is saved. */
  saveWatch(watch: SavedWatch | null): Promise<boolean>;
  /** Saves the view's `lastRadiusM` and `hasConfirmedAlarmTest`, as `saveWatch` also does. */
  savePreferences(): void;
  dispose(): void;
}

/** Reads the saved state, and puts its preferences into the view. */
export async function openSavedState(context: WatchContext): Promise<SavedState> {
  const { database, services, view } = context;
  const record = await openRecord(database, 'anchor_watch', savedStateSchema);
  const result = await record.read();
  let latestWatch: SavedWatch | null = null;
  let cancelRetry: CancelTimer | undefined;
  let isDisposed = false;

  if (result.status === 'found') {
    const { watch, lastRadiusM, hasConfirmedAlarmTest } = result.value;
    latestWatch = watch;
    view.setState({ lastRadiusM, hasConfirmedAlarmTest });
  }

  function handleWriteFailure(): void {
    if (!view.getState().isSaveFailing) {
      services.crashReporter.reportError('database_write_failed');
    }
    cancelRetry?.();
    if (!isDisposed) {
      cancelRetry = services.clock.startTimeout(() => void writeState(), RETRY_DELAY_MS);
    }
  }

  async function writeState(): Promise<boolean> {
    cancelRetry?.();
    const { lastRadiusM, hasConfirmedAlarmTest } = view.getState();
    const isSaved = await record
      .write({ watch: latestWatch, lastRadiusM, hasConfirmedAlarmTest })
      .then(
        () => true,
        () => false,
      );
    if (!isSaved) {
      handleWriteFailure();
    }
    view.setState({ isSaveFailing: !isSaved });
    return isSaved;
  }

  return {
    initialWatch: result.status === 'unreadable' ? 'unreadable' : latestWatch,
    saveWatch(watch) {
      latestWatch = watch;
      return writeState();
    },
    savePreferences: () => void writeState(),
    dispose() {
      isDisposed = true;
      cancelRetry?.();
    },
  };
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { latLonSchema } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';
import { openRecord } from '../../storage/openRecord';
import type { PositionTracker } from '../position/positionTracker';

const markSchema = latLonSchema.extend({ accuracyM: z.number(), markedAt: z.iso.datetime() });
export type OverboardMark = z.infer<typeof markSchema>;

interface OverboardState {
  mark: OverboardMark | null;
  /** A mark was requested without a current fix. The next fix sets it. */
  isWaitingForFix: boolean;
  /** The stored state differs from this one, so a restart would not restore it. */
  hasSaveFailed: boolean;
}

export interface OverboardStore extends ReadableStore<OverboardState> {
  /** Marks at once, without waiting for the database. */
  markPosition(): void;
  clearMark(): void;
  dispose(): void;
}

export async function openOverboardStore(
  { database, services: { clock, crashReporter } }: CoreRuntime,
  positionTracker: PositionTracker,
): Promise<OverboardStore> {
  const record = await openRecord(database, 'overboard_mark', markSchema.nullable());
  const stored = await record.read();
  if (stored.status === 'unreadable') {
    crashReporter.reportError('stored_state_unreadable');
  }
  const store = createStore<OverboardState>(() => ({
    mark: stored.status === 'found' ? stored.value : null,
    isWaitingForFix: false,
    hasSaveFailed: false,
  }));

  function setMark(mark: OverboardMark | null): void {
    store.setState({ mark, isWaitingForFix: false, hasSaveFailed: false });
    record.write(mark).catch(() => {
      crashReporter.reportError('database_write_failed');
      store.setState({ hasSaveFailed: true });
    });
  }

  function markPosition(): void {
    const { fix, quality } = positionTracker.getState();
    // A stale fix can be from before the phone was put away, and kilometres off.
    if (fix === null || quality === 'stale') {
      store.setState({ isWaitingForFix: true });
      return;
    }
    const markedAt = new Date(clock.getWallTimeMs()).toISOString();
    setMark({ lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, markedAt });
  }

  return {
    ...store,
    markPosition,
    clearMark: () => setMark(null),
    dispose: positionTracker.subscribe(() => {
      if (store.getState().isWaitingForFix) {
        markPosition();
      }
    }),
  };
}

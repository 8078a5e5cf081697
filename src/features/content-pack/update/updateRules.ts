import { z } from 'zod';

import { type PackManifest, packManifestSchema } from '../../../../contracts/packManifest';
import { isRecent } from '../../online/isRecent';

const CHECK_INTERVAL_MS = 86_400_000;
/** After this many failed installations of one pack, only the user can start another. */
const MAX_ATTEMPT_COUNT = 3;

const failureReasonSchema = z.enum([
  'network',
  'storage',
  'mismatch',
  'damaged',
  'too_large',
  'newer_format',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** A newer pack on the backend that is not installed yet. */
const pendingUpdateSchema = z.object({
  manifest: packManifestSchema,
  /** The user asked for it, so it may use a metered connection. */
  isManual: z.boolean(),
  /** Incremented before each installation, so that one that kills the app counts too. */
  attemptCount: z.int(),
  /** Suspends the update until the next check. */
  failureReason: failureReasonSchema.nullable(),
});
export type PendingUpdate = z.infer<typeof pendingUpdateSchema>;

export const updateStateSchema = z.object({
  /** The wall-clock time of the latest request for the manifest, successful or not. */
  checkedAtMs: z.number().nullable(),
  pendingUpdate: pendingUpdateSchema.nullable(),
});
export type UpdateState = z.infer<typeof updateStateSchema>;

export function isCheckDue({ checkedAtMs }: UpdateState, nowMs: number): boolean {
  return checkedAtMs === null || !isRecent(checkedAtMs, nowMs, CHECK_INTERVAL_MS);
}

export function hasAttemptsLeft({ attemptCount }: PendingUpdate): boolean {
  return attemptCount < MAX_ATTEMPT_COUNT;
}

/** Returns the pending update after a check has found the newer pack `manifest`. */
export function planUpdate(
  previous: PendingUpdate | null,
  manifest: PackManifest,
  isManual: boolean,
): PendingUpdate {
  const isSamePack =
    previous?.manifest.version === manifest.version && previous.manifest.sha256 === manifest.sha256;
  if (isManual || !isSamePack) {
    return { manifest, isManual, attemptCount: 0, failureReason: null };
  }
  return hasAttemptsLeft(previous) ? { ...previous, manifest, failureReason: null } : previous;
}

/** How many of a pack's attempts each failure uses up. */
const ATTEMPT_COSTS: Record<FailureReason, number> = {
  // Neither indicates a fault in the pack.
  network: 0,
  newer_format: 0,
  mismatch: 1,
  storage: 1,
  // Another download of the same bytes would fail in the same way.
  damaged: MAX_ATTEMPT_COUNT,
  too_large: MAX_ATTEMPT_COUNT,
};

/** `update` is the state before the failed attempt. */
export function recordFailure(update: PendingUpdate, failureReason: FailureReason): PendingUpdate {
  const attemptCount = update.attemptCount + ATTEMPT_COSTS[failureReason];
  return { ...update, isManual: false, attemptCount, failureReason };
}

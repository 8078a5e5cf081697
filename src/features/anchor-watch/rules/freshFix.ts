import type { Fix } from '../../position/fix';

export const MAX_FRESH_FIX_AGE_MS = 10_000;

/** Arming, and setting the anchor from the boat's position, need such a fix. */
export function isFreshFix(fix: Fix | null, nowMs: number): fix is Fix {
  return fix !== null && fix.isUsable && nowMs - fix.receivedAtMs <= MAX_FRESH_FIX_AGE_MS;
}

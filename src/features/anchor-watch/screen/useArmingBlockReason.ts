import { useStore } from 'zustand';

import { useRuntime } from '../../../app/useRuntime';
import { isFreshFix } from '../rules/freshFix';
import type { LiveWatch } from '../useLiveWatch';

/** Without precise location no fix can arrive, so "Arm" stays enabled to ask for it. */
export function useArmingBlockReason({ state, latestFix, usableFix, nowMs }: LiveWatch) {
  const isPrecise = useStore(useRuntime().permissionStore, ({ access }) => access === 'precise');
  if (state !== 'off' || !isPrecise || isFreshFix(usableFix, nowMs)) {
    return null;
  }
  return latestFix?.isUsable === false ? 'poorFix' : 'noFix';
}

import { useState } from 'react';

import type { LatLon } from '../../../../contracts/common';
import { useRuntime } from '../../../app/useRuntime';
import type { LiveWatch } from '../useLiveWatch';

export interface RingEditor {
  /** While the watch is off, it follows the boat until the user places it. */
  center: LatLon | null;
  radiusM: number;
  /** A move of the armed anchor, which applies only when confirmed. */
  pendingCenter: LatLon | null;
  /** Null discards the move. */
  moveAnchor(center: LatLon | null): void;
  confirmMove(): void;
}

export function useRingEditor({ ring, usableFix, lastRadiusM }: LiveWatch): RingEditor {
  const { anchorWatch } = useRuntime();
  // A draft belongs to the ring that it was made for, so arming or stopping discards it.
  const [draft, setDraft] = useState<{ center: LatLon | null; ring: typeof ring } | null>(null);
  if (draft !== null && draft.ring !== ring) {
    setDraft(null);
  }
  const draftCenter = draft?.center ?? null;

  return {
    center: draftCenter ?? ring?.center ?? usableFix,
    radiusM: ring?.radiusM ?? lastRadiusM,
    pendingCenter: ring && draftCenter,
    moveAnchor: (center) => setDraft({ center, ring }),
    confirmMove: () => draftCenter && anchorWatch.moveAnchor(draftCenter),
  };
}

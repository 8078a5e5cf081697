import type { Zone } from '../../../contracts/zone';
import type { ZoneEntry } from './predictZoneEntries';

const HOLD_MS = 5_000;
/** A notice stays while its zone is this near, so that position noise cannot make it flicker. */
export const HOLD_DISTANCE_M = 20;

export interface ZoneNotice extends ZoneEntry {
  confirmedAtMs: number;
}

interface NoticeReading {
  /** The zones that the present fix reports. */
  entries: readonly ZoneEntry[];
  /** Tells whether the notice of a zone that is not among `entries` still has its cause. */
  isSustained(zone: Zone): boolean;
  timeMs: number;
}

/** A notice appears at once, and ends 5 s after the last fix that confirmed it. */
export function updateNotices(
  notices: readonly ZoneNotice[],
  { entries, isSustained, timeMs }: NoticeReading,
): ZoneNotice[] {
  const heldNotices = notices
    .filter(({ zone }) => !entries.some((entry) => entry.zone === zone))
    .map((notice) => (isSustained(notice.zone) ? { ...notice, confirmedAtMs: timeMs } : notice))
    .filter(({ confirmedAtMs }) => timeMs - confirmedAtMs < HOLD_MS);
  return [...heldNotices, ...entries.map((entry) => ({ ...entry, confirmedAtMs: timeMs }))];
}

import type { LatLon } from '../../../../contracts/common';
import type { Fix } from '../../position/fix';
import { REQUIRED_OUTSIDE_FIX_COUNT } from './anchorRule';

const TRACK_DURATION_MS = 2 * 3_600_000;
const POINT_INTERVAL_MS = 10_000;

/** Oldest first. It holds at most 720 points. */
export type SwingTrack = readonly (LatLon & { receivedAtMs: number })[];

/** Returns `track` itself if the fix is too early, or is outside and not yet confirmed. */
export function extendTrack(track: SwingTrack, fix: Fix, outsideFixCount: number): SwingTrack {
  const { lat, lon, receivedAtMs } = fix;
  const isUnconfirmed = outsideFixCount > 0 && outsideFixCount < REQUIRED_OUTSIDE_FIX_COUNT;
  const elapsedMs = receivedAtMs - (track.at(-1)?.receivedAtMs ?? -Infinity);
  if (isUnconfirmed || elapsedMs < POINT_INTERVAL_MS) {
    return track;
  }
  const recentPoints = track.filter(
    (point) => receivedAtMs - point.receivedAtMs < TRACK_DURATION_MS,
  );
  return [...recentPoints, { lat, lon, receivedAtMs }];
}

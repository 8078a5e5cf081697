import type { LatLon } from '../../contracts/common';
import { calculateDestination } from '../../src/geo/sphere';
import type { StandIns } from '../standIns/createStandIns';

export interface Leg {
  from: LatLon;
  speedKmh?: number;
  headingDeg?: number;
  accuracyM?: number;
  durationS?: number;
}

/**
 * Delivers a fix at each second from 0 to `durationS` inclusive, on a straight line, and returns
 * the last position. The clock advances one second before each fix.
 */
export function simulateLeg(
  { clock, locationSource }: Pick<StandIns, 'clock' | 'locationSource'>,
  { from, speedKmh = 0, headingDeg = 0, accuracyM = 5, durationS = 0 }: Leg,
): LatLon {
  const speedMps = speedKmh / 3.6;
  let position = from;
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 1) {
    position = calculateDestination(from, headingDeg, speedMps * elapsedS);
    clock.advanceTime(1_000);
    const timestampMs = clock.getWallTimeMs();
    locationSource.emitFix({ ...position, timestampMs, accuracyM, speedMps, headingDeg });
  }
  return position;
}

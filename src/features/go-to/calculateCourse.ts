import type { LatLon } from '../../../contracts/common';
import { calculateBearingDeg, calculateDistanceM } from '../../geo/sphere';

interface Course {
  distanceM: number;
  /** True bearing in whole degrees, from 0 to 359. */
  bearingDeg: number;
  /** Whole minutes, at least 1. Null without a speed. */
  durationMin: number | null;
}

/** `speedMps` is null while the vessel is at rest or its speed is unknown. */
export function calculateCourse(from: LatLon, to: LatLon, speedMps: number | null): Course {
  const distanceM = calculateDistanceM(from, to);
  return {
    distanceM,
    bearingDeg: Math.round(calculateBearingDeg(from, to)) % 360,
    durationMin: speedMps ? Math.max(1, Math.round(distanceM / speedMps / 60)) : null,
  };
}

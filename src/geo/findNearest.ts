import type { LatLon } from '../../contracts/common';
import { calculateDistanceM } from './sphere';

/** Returns the candidate nearest to `position`, or null if `candidates` is empty. */
export function findNearest<Candidate extends LatLon>(
  position: LatLon,
  candidates: readonly Candidate[],
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistanceM = Infinity;
  for (const candidate of candidates) {
    const distanceM = calculateDistanceM(position, candidate);
    if (distanceM < nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}

import { type DistanceParts, getDistanceParts } from '../../i18n/formatDistance';

/** At anchor every metre counts, so distances below 1 km are not rounded to 10 m. */
export function getAnchorDistanceParts(distanceM: number | null): DistanceParts {
  if (distanceM === null) {
    return { value: '–', unit: 'm' };
  }
  const roundedM = Math.round(distanceM);
  return roundedM < 1_000 ? { value: String(roundedM), unit: 'm' } : getDistanceParts(distanceM);
}

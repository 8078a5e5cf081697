import { type DistanceParts, getDistanceParts } from '../../i18n/formatDistance';

/** The radius can be as small as 10 m, so distances below 1 km are rounded to 1 m. */
export function getAnchorDistanceParts(distanceM: number | null): DistanceParts {
  return distanceM === null
    ? { value: '–', unit: 'm' }
    : getDistanceParts(distanceM, { exactBelowM: 1_000 });
}

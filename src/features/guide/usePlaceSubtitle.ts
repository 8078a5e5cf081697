import { useTranslation } from 'react-i18next';

import type { LatLon } from '../../../contracts/common';
import { calculateDistanceM } from '../../geo/sphere';
import { formatDistance } from '../../i18n/formatDistance';
import { useCoarsePosition } from './useCoarsePosition';

/** Returns "Harbour · 350 m away", or only `label` while the user's position is unknown. */
export function usePlaceSubtitle(label: string, place: LatLon): string {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  if (position === null) {
    return label;
  }
  const distance = formatDistance(calculateDistanceM(position, place));
  return `${label} · ${t('info.distanceAway', { distance })}`;
}

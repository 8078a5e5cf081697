import type { TFunction } from 'i18next';

import type { Language } from '../../../contracts/common';
import { formatDistance } from '../../i18n/formatDistance';
import type { Activity } from '../settings/settings';
import { isClosedTo } from './craft';
import type { ZoneAlert } from './selectAlert';

/** Below this, a distance is within the error of the fix. */
const MIN_SHOWN_DISTANCE_M = 10;

interface AlertContext {
  activity: Activity;
  /** Null leaves the distance out. */
  distanceM: number | null;
  language: Language;
}

export function describeAlert(
  { kind, zone }: ZoneAlert,
  { activity, distanceM, language }: AlertContext,
  t: TFunction,
): { title: string; detail: string } {
  const limit = zone.speedLimitKmh;
  const name = zone.name[language];
  if (kind === 'speeding') {
    return { title: t('zones.alert.speeding'), detail: t('zones.alert.shoreLimit', { limit }) };
  }
  if (kind === 'closed_area') {
    return { title: t('zones.alert.closedArea'), detail: name };
  }
  const subject = limit === null ? name : t('zones.alert.limit', { limit });
  const isReached = distanceM !== null && distanceM < MIN_SHOWN_DISTANCE_M;
  const detail =
    distanceM !== null && !isReached
      ? t('zones.alert.inDistance', { subject, distance: formatDistance(distanceM) })
      : subject;
  if (limit !== null) {
    return { title: t(isReached ? 'zones.alert.shoreReached' : 'zones.alert.shoreAhead'), detail };
  }
  const isClosed = isClosedTo(zone, activity);
  return { title: t(isClosed ? 'zones.alert.closedAhead' : 'zones.alert.protectedAhead'), detail };
}

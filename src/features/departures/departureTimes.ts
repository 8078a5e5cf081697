import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { TFunction } from 'i18next';

import type { Departure } from '../../../contracts/departures';
import { formatDuration } from '../../i18n/formatDuration';

export const COUNTDOWN_INTERVAL_MS = 15_000;

/** Returns `HH:mm` as written, which is the time at the lake whatever the device's time zone. */
export function formatLakeClockTime(lakeDateTime: string): string {
  return lakeDateTime.slice(11, 16);
}

/** It is 0 throughout the minute of the departure, and negative afterwards. */
export function getMinutesUntil({ departureTime }: Departure, nowMs: number): number {
  return differenceInMinutes(Date.parse(departureTime), startOfMinute(nowMs));
}

export function hasDeparted(departure: Departure, nowMs: number): boolean {
  return getMinutesUntil(departure, nowMs) < 0;
}

export function formatCountdown(minuteCount: number, t: TFunction): string {
  return minuteCount === 0
    ? t('departures.now')
    : t('departures.countdown', { duration: formatDuration(minuteCount) });
}

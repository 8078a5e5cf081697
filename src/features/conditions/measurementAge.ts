import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

const MAX_AGE_MS = 24 * 3_600_000;

export function isStale(measuredAtMs: number, nowMs: number): boolean {
  return nowMs - measuredAtMs > MAX_AGE_MS;
}

export function formatAge(measuredAtMs: number, nowMs: number, t: TFunction): string {
  const hours = differenceInHours(nowMs, measuredAtMs);
  if (hours >= 48) {
    return t('conditions.age.days', { days: Math.floor(hours / 24) });
  }
  // A device clock that runs behind would give a negative age.
  const minutes = Math.max(0, differenceInMinutes(nowMs, measuredAtMs));
  return hours >= 1
    ? t('conditions.age.hours', { hours })
    : t('conditions.age.minutes', { minutes });
}

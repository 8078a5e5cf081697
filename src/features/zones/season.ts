import type { Zone } from '../../../contracts/zone';

/** `lakeDate` is `YYYY-MM-DD`. A season may span the new year. */
export function isInSeason({ season }: Pick<Zone, 'season'>, lakeDate: string): boolean {
  if (season === undefined) {
    return true;
  }
  const monthDay = lakeDate.slice(5);
  const hasStarted = monthDay >= season.firstDay;
  const hasNotEnded = monthDay <= season.lastDay;
  return season.firstDay <= season.lastDay ? hasStarted && hasNotEnded : hasStarted || hasNotEnded;
}

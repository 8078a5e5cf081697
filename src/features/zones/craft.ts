import { type Sport, SPORTS, type Zone } from '../../../contracts/zone';
import type { Activity } from '../settings/settings';

/** What selects the rules and warnings. */
export interface Craft {
  activity: Activity;
  /** Has an effect only for `sail`. */
  isEngineOff: boolean;
}

/** Speed limits bind motor vessels only, which includes sailing boats under engine. */
export function isMotorVessel({ activity, isEngineOff }: Craft): boolean {
  return activity === 'motor' || activity === 'wakeboard' || (activity === 'sail' && !isEngineOff);
}

export function getSport(activity: Activity): Sport | undefined {
  return SPORTS.find((sport) => sport === activity);
}

export function isClosedTo({ restriction }: Zone, activity: Activity): boolean {
  if (activity === 'passenger') {
    return false;
  }
  return (
    restriction === 'no_entry' || (restriction === 'no_registered_boats' && activity !== 'paddle')
  );
}

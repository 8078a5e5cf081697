import type { Restriction, Zone } from '../../../contracts/zone';
import type { Activity } from '../settings/settings';
import { isInSeason } from './season';

const RESTRICTION_RANKS: Record<Restriction, number> = {
  no_entry: 0,
  no_registered_boats: 1,
  no_riding: 2,
  no_launching: 3,
  launch_and_land_only: 4,
  speed_limit_shortest_route: 5,
  speed_limit: 6,
  no_anchoring: 7,
  no_disturbance: 8,
};

/** The wakeboard ban covers the whole shore, so it would head the list for every other craft. */
function isBackgroundBan({ bannedSports }: Zone, activity: Activity): boolean {
  return activity !== 'wakeboard' && bannedSports.length === 1 && bannedSports[0] === 'wakeboard';
}

/** Returns the zones strictest first, and those that are out of season on `lakeDate` last. */
export function sortZones(zones: readonly Zone[], activity: Activity, lakeDate: string): Zone[] {
  return [...zones].sort(
    (first, second) =>
      Number(isInSeason(second, lakeDate)) - Number(isInSeason(first, lakeDate)) ||
      Number(isBackgroundBan(first, activity)) - Number(isBackgroundBan(second, activity)) ||
      RESTRICTION_RANKS[first.restriction] - RESTRICTION_RANKS[second.restriction],
  );
}

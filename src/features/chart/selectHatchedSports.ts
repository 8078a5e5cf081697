import { SPORT_SELECTIONS } from '../../../contracts/chart';
import type { Sport } from '../../../contracts/zone';
import type { Activity } from '../settings/settings';
import { getSport } from '../zones/craft';

/** The wakeboard ban covers the whole shore band, so only wakeboarders see it hatched. */
export function selectHatchedSports(activity: Activity): readonly Sport[] {
  return SPORT_SELECTIONS[getSport(activity) ?? 'windSports'];
}

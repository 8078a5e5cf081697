import { type RouteProp, useRoute } from '@react-navigation/native';

import { selectBans } from '../../../contracts/chart';
import type { Zone } from '../../../contracts/zone';
import type { DrawerRoutes } from '../../app/routes';
import { selectHatchedSports } from '../chart/selectHatchedSports';
import { usePack } from '../content-pack/usePack';
import { useSetting } from '../settings/useSetting';

/** Returns the route's focused zone if it is a sport ban that the activity leaves unhatched. */
export function useSearchedBan(): Zone | undefined {
  const focus = useRoute<RouteProp<DrawerRoutes, 'Map'>>().params?.focus;
  const { zones } = usePack().content;
  const [activity] = useSetting('activity');
  if (focus === undefined || !('zoneId' in focus)) {
    return undefined;
  }
  const hatchedBans = selectBans(zones, selectHatchedSports(activity));
  return zones.find(
    (zone) => zone.id === focus.zoneId && zone.type === 'sport_ban' && !hatchedBans.includes(zone),
  );
}

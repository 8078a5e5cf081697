import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getSportsKey } from '../../../../contracts/chart';
import type { MapAppearance } from '../../../services/MapView';
import type { AreaType } from '../zoneStyles';
import { matchKind } from './layerParts';

/** Selects the areas or labels of one zone type. Sport bans are limited to `hatchedSports`. */
export function matchArea(
  type: AreaType,
  { hatchedSports }: MapAppearance,
): ExpressionSpecification {
  return type === 'sport_ban'
    ? ['==', ['get', 'sports'], getSportsKey(hatchedSports)]
    : matchKind(type);
}

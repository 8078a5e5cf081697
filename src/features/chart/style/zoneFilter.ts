import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { type ChartFeatureKind, getSportsKey } from '../../../../contracts/chart';
import type { MapAppearance } from '../../../services/MapView';
import { matchKind } from './layerParts';

/** Selects the features of one kind of zone. Sport bans are limited to `hatchedSports`. */
export function matchArea(
  kind: ChartFeatureKind,
  { hatchedSports }: MapAppearance,
): ExpressionSpecification {
  return kind === 'sport_ban' || kind === 'sport_ban_boundary'
    ? ['all', matchKind(kind), ['==', ['get', 'sports'], getSportsKey(hatchedSports)]]
    : matchKind(kind);
}

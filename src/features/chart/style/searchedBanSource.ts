import type { Feature } from 'geojson';

import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AREA_STYLES } from '../zoneStyles';
import { type ChartSource, createLinePaint } from './layerParts';

/** The pack holds the bans merged by sport, so a single one is drawn from its zone's polygon. */
export function createSearchedBanSource(appearance: MapAppearance): ChartSource {
  const { searchedBan, themeName, layerVisibility } = appearance;
  const { color, boundary } = AREA_STYLES.sport_ban;
  const features: Feature[] =
    searchedBan && layerVisibility.sport_ban
      ? [{ type: 'Feature', geometry: searchedBan.polygon, properties: {} }]
      : [];
  return {
    id: 'searched-ban',
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: 'searched-ban-pattern',
        type: 'fill',
        paint: { 'fill-pattern': 'pattern-sport_ban' },
      },
      {
        id: 'searched-ban-boundary',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: createLinePaint(THEME_COLORS[themeName][color], boundary),
      },
    ],
  };
}

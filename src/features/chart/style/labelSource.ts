import { CHART_PATHS } from '../../../../contracts/chart';
import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { getSignColors } from '../symbolStyles';
import { AREA_STYLES, type AreaType } from '../zoneStyles';
import { createLabelLayer } from './labelLayer';
import { CHART_FONTS, type ChartLayer, type ChartSource, getVisibility } from './layerParts';
import { createPlaceLayers } from './placeLayers';
import { matchArea } from './zoneFilter';

function createSpeedSignLayer({ themeName, layerVisibility }: MapAppearance): ChartLayer {
  return createLabelLayer(
    'speed_sign',
    {
      ...getVisibility(layerVisibility.shore_speed),
      'icon-image': 'speed-sign',
      'text-field': ['get', 'name'],
      'text-font': [CHART_FONTS.upright],
      'text-size': 13,
      'text-padding': 12,
    },
    { 'text-color': getSignColors(themeName).textPrimary },
  );
}

function createAreaIconLayer(type: AreaType, { layerVisibility }: MapAppearance): ChartLayer {
  return createLabelLayer(
    type,
    { ...getVisibility(layerVisibility[type]), 'icon-image': type },
    {},
  );
}

function createAreaTextLayer(type: AreaType, appearance: MapAppearance): ChartLayer {
  return createLabelLayer(
    type,
    {
      ...getVisibility(appearance.layerVisibility[type]),
      'icon-image': `label-${type}`,
      'icon-text-fit': 'width',
      'text-field': ['get', appearance.language],
      'text-font': [CHART_FONTS.upright],
      'text-size': 14,
      'text-max-width': 30,
      'text-offset': [0.6, 0],
    },
    { 'text-color': THEME_COLORS[appearance.themeName][AREA_STYLES[type].color] },
    matchArea(type, appearance),
  );
}

/** A later layer wins a collision, so the layers are in ascending priority. */
export function createLabelSource(appearance: MapAppearance): ChartSource {
  return {
    id: 'labels',
    data: appearance.pack.getFileUrl(CHART_PATHS.labels),
    layers: [
      createSpeedSignLayer(appearance),
      ...createPlaceLayers(appearance.themeName),
      createAreaTextLayer('sport_ban', appearance),
      createAreaIconLayer('water_protection', appearance),
      createAreaIconLayer('nature', appearance),
      createAreaTextLayer('lock', appearance),
    ],
  };
}

import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { CHART_PATHS, type ChartFeatureKind } from '../../../../contracts/chart';
import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AREA_STYLES, type AreaType } from '../zoneStyles';
import {
  CHART_FONTS,
  type ChartLayer,
  type ChartSource,
  createTextPaint,
  getVisibility,
  interpolateByZoom,
  matchKind,
} from './layerParts';
import { matchArea } from './zoneFilter';

/** A label appears from its own `minZoom`. In a collision, the lower `minZoom` wins. */
function createLabelLayer(
  id: ChartFeatureKind,
  layout: SymbolLayerSpecification['layout'],
  paint: SymbolLayerSpecification['paint'],
  filter: ExpressionSpecification = matchKind(id),
): ChartLayer {
  return {
    id: `${id}-labels`,
    type: 'symbol',
    filter: ['all', filter, ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: { 'symbol-sort-key': ['get', 'minZoom'], ...layout },
    paint,
  };
}

function createPlaceLayers({ themeName }: MapAppearance): ChartLayer[] {
  const colors = THEME_COLORS[themeName];
  return [
    createLabelLayer(
      'peak',
      {
        'icon-image': 'peak',
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONTS.italic],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 0.5],
        'text-padding': 6,
      },
      createTextPaint(colors.textSecondary, colors.land),
    ),
    createLabelLayer(
      'basin',
      {
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONTS.italic],
        'text-size': interpolateByZoom([10, 12], [12, 15], [14, 18]),
        'text-letter-spacing': 0.16,
        'text-max-width': 7,
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 1.4,
      },
      createTextPaint(colors.waterLabel, colors.water),
    ),
    createLabelLayer(
      'town',
      {
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONTS.upright],
        'text-size': interpolateByZoom([9, 13], [13, 15], [15, 17]),
        'text-max-width': 7,
        'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
        'text-radial-offset': 1.3,
      },
      createTextPaint(colors.textSecondary, colors.land),
    ),
  ];
}

function createSpeedSignLayer({ themeName, layerVisibility }: MapAppearance): ChartLayer {
  return createLabelLayer(
    'speed_sign',
    {
      ...getVisibility(layerVisibility.shore_speed),
      'icon-image': 'speed-sign',
      'icon-padding': 8,
      'text-field': ['get', 'name'],
      'text-font': [CHART_FONTS.upright],
      'text-size': 13,
    },
    { 'text-color': THEME_COLORS[themeName === 'night' ? 'night' : 'day'].textPrimary },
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
      ...createPlaceLayers(appearance),
      createAreaTextLayer('sport_ban', appearance),
      createAreaIconLayer('water_protection', appearance),
      createAreaIconLayer('nature', appearance),
      createAreaTextLayer('lock', appearance),
    ],
  };
}

import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { type Colors, THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';
import { createLabelLayer } from './labelLayer';
import {
  CHART_FONTS,
  type ChartLayer,
  createTextPaint,
  interpolateByZoom,
  MARKER_NAME_MIN_ZOOM,
  matchKind,
} from './layerParts';

const OVERVIEW_MAX_ZOOM = 10;

/** Until zoom 14, the name of a town's boat station stands next to it and would repeat it. */
const DISTINCT_TOWN_FILTER: ExpressionSpecification = [
  'all',
  matchKind('town'),
  ['any', ['!=', ['get', 'hasStation'], true], ['>=', ['zoom'], 14]],
];

function createTownLayers(colors: Colors): ChartLayer[] {
  function createTownLayer(
    layout: SymbolLayerSpecification['layout'],
    filter?: ExpressionSpecification,
  ): ChartLayer {
    return createLabelLayer(
      'town',
      {
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONTS.upright],
        'text-size': 13,
        ...layout,
      },
      createTextPaint(colors.textSecondary, colors.land),
      filter,
    );
  }

  // In the overview, clusters cover most towns, so a name takes whichever side is free. The western
  // side is omitted, because "Luzern" would leave a phone's screen there.
  const overview = createTownLayer({
    'text-max-width': 7,
    'text-variable-anchor': ['bottom', 'top', 'left'],
    'text-radial-offset': 1.5,
    'text-padding': 0,
  });
  const inland = createTownLayer({ 'text-anchor': ['get', 'anchor'], 'text-radial-offset': 1 });
  // Capitals tell a town from its boat station of the same name.
  const capitals = createTownLayer(
    {
      'text-anchor': ['get', 'anchor'],
      'text-radial-offset': interpolateByZoom([11, 1], [14, 0]),
      'text-size': interpolateByZoom([11, 12], [15, 15]),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
    },
    DISTINCT_TOWN_FILTER,
  );
  return [
    { ...overview, id: 'town-overview', maxzoom: OVERVIEW_MAX_ZOOM },
    { ...inland, id: 'town-inland', minzoom: OVERVIEW_MAX_ZOOM, maxzoom: MARKER_NAME_MIN_ZOOM },
    { ...capitals, id: 'town-capitals', minzoom: MARKER_NAME_MIN_ZOOM },
  ];
}

export function createPlaceLayers(themeName: ThemeName): ChartLayer[] {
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
    ...createTownLayers(colors),
  ];
}

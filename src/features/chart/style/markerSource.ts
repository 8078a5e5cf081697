import type { Feature, FeatureCollection } from 'geojson';

import { toCoordinate } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/MapView';
import { THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';
import { BADGE_STYLES, COUNT_BADGE } from '../symbolStyles';
import {
  ALWAYS_VISIBLE,
  CHART_FONTS,
  type ChartLayer,
  createTextPaint,
  interpolateByZoom,
  MARKER_NAME_MIN_ZOOM,
  matchKind,
} from './layerParts';

function createMarkerFeature(marker: MapMarker): Feature {
  const { icon, label, hiddenCount = 0 } = marker;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinate(marker) },
    properties: { kind: icon === 'cluster' ? 'cluster' : 'marker', icon, label, hiddenCount },
  };
}

export function createMarkerFeatures(markers: readonly MapMarker[]): FeatureCollection {
  return { type: 'FeatureCollection', features: markers.map(createMarkerFeature) };
}

/** Icons are always drawn. Names are in a lower layer, so that they avoid every icon. */
export function createMarkerLayers(themeName: ThemeName): ChartLayer[] {
  const colors = THEME_COLORS[themeName];
  return [
    {
      id: 'marker-names',
      type: 'symbol',
      minzoom: MARKER_NAME_MIN_ZOOM,
      filter: matchKind('marker'),
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [CHART_FONTS.upright],
        'text-size': interpolateByZoom([12, 14], [15, 15]),
        'text-max-width': 8,
        'text-line-height': 1.1,
        'text-justify': 'auto',
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 1.45,
      },
      paint: createTextPaint(colors.textPrimary, colors.land),
    },
    {
      id: 'marker-icons',
      type: 'symbol',
      filter: matchKind('marker'),
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': interpolateByZoom([9, 0.85], [11, 1]),
        'icon-allow-overlap': true,
      },
    },
    {
      id: 'marker-counts',
      type: 'symbol',
      filter: ['>', ['get', 'hiddenCount'], 0],
      layout: {
        ...ALWAYS_VISIBLE,
        'icon-image': 'count',
        'text-field': ['concat', '+', ['get', 'hiddenCount']],
        'text-font': [CHART_FONTS.upright],
        'text-size': COUNT_BADGE.fontSize,
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: {
        'icon-translate': [COUNT_BADGE.offset, -COUNT_BADGE.offset],
        'text-translate': [COUNT_BADGE.offset, -COUNT_BADGE.offset],
        'text-color': colors[BADGE_STYLES.count.content],
      },
    },
    {
      id: 'clusters',
      type: 'symbol',
      filter: matchKind('cluster'),
      layout: {
        'icon-image': 'cluster',
        'icon-size': interpolateByZoom([9, 0.72], [12, 0.9], [14, 1]),
        'icon-allow-overlap': true,
        'text-field': ['get', 'label'],
        'text-font': [CHART_FONTS.upright],
        'text-size': interpolateByZoom([9, 13], [11, 15]),
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors[BADGE_STYLES.cluster.content] },
    },
  ];
}

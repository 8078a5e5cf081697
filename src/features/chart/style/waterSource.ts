import { CHART_PATHS, type ChartFeatureKind } from '../../../../contracts/chart';
import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AREA_TYPES, type LineStyle, SHORE_BOUNDARIES } from '../zoneStyles';
import { createAreaLayers } from './areaLayers';
import {
  type ChartLayer,
  type ChartSource,
  createLinePaint,
  getVisibility,
  interpolateByZoom,
  matchKind,
} from './layerParts';

const LAKE_FILTER = matchKind<ChartFeatureKind>('lake');

/** Each fill covers the middle of the previous one, which leaves the two bands visible. */
function createShoreLayers({ themeName, layerVisibility }: MapAppearance): ChartLayer[] {
  const colors = THEME_COLORS[themeName];
  const layout = getVisibility(layerVisibility.shore_speed);

  function createFill(kind: ChartFeatureKind, color: string): ChartLayer {
    const paint = { 'fill-color': color };
    return { id: `${kind}-fill`, type: 'fill', filter: matchKind(kind), layout, paint };
  }

  function createBoundary(kind: ChartFeatureKind, line: LineStyle, minZoom: number): ChartLayer {
    return {
      id: `${kind}-boundary`,
      type: 'line',
      minzoom: minZoom,
      filter: matchKind(kind),
      layout: { ...layout, 'line-join': 'round' },
      paint: {
        ...createLinePaint(colors.zoneShoreSpeed, line),
        'line-opacity': interpolateByZoom([minZoom, 0], [minZoom + 0.7, 1]),
      },
    };
  }

  return [
    createFill('lake', colors.shoreInnerFill),
    createFill('beyond_inner_zone', colors.shoreOuterFill),
    createFill('open_water', colors.water),
    createBoundary('beyond_inner_zone', SHORE_BOUNDARIES.inner, 10.9),
    createBoundary('open_water', SHORE_BOUNDARIES.outer, 10.4),
  ];
}

/** Returns the lake with its zones. It has no text, so a missing glyph cannot delay it. */
export function createWaterSource(appearance: MapAppearance): ChartSource {
  const colors = THEME_COLORS[appearance.themeName];
  return {
    id: 'water',
    data: appearance.pack.getFileUrl(CHART_PATHS.water),
    layers: [
      { id: 'water', type: 'fill', filter: LAKE_FILTER, paint: { 'fill-color': colors.water } },
      ...createShoreLayers(appearance),
      ...AREA_TYPES.flatMap((type) => createAreaLayers(type, appearance)),
      {
        id: 'shoreline',
        type: 'line',
        filter: LAKE_FILTER,
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.shoreline,
          'line-width': interpolateByZoom([9, 0.6], [12, 1], [16, 1.8]),
        },
      },
    ],
  };
}

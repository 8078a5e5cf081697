import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { CHART_PATHS, type ChartFeatureKind } from '../../../../contracts/chart';
import type { Bounds } from '../../../../contracts/common';
import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';
import { interpolateByZoom, matchKind } from './layerParts';

function createImageSource(url: string, [west, south, east, north]: Bounds): SourceSpecification {
  return {
    type: 'image',
    url,
    coordinates: [
      [west, north],
      [east, north],
      [east, south],
      [west, south],
    ],
  };
}

/** Returns the part of the chart that never changes while a map is mounted: the land. */
export function createChartStyle(
  { content, getFileUrl }: MapAppearance['pack'],
  themeName: ThemeName,
): StyleSpecification {
  const colors = THEME_COLORS[themeName];
  const style: StyleSpecification = {
    version: 8,
    sprite: getFileUrl(CHART_PATHS.getSprite(themeName)),
    // Appended, because `getFileUrl` would percent-encode the braces.
    glyphs: `${getFileUrl(CHART_PATHS.glyphs)}/{fontstack}/{range}.pbf`,
    sources: { land: { type: 'geojson', data: getFileUrl(CHART_PATHS.land) } },
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': colors.land } }],
  };

  if (themeName !== 'night') {
    const backdropUrl = getFileUrl(CHART_PATHS.getBackdrop(themeName));
    style.sources.backdrop = createImageSource(backdropUrl, content.chart.backdropBounds);
    style.layers.push(
      {
        id: 'backdrop',
        type: 'raster',
        source: 'backdrop',
        // The terrain grid is 26 m wide, so the image blurs at harbour scale.
        paint: {
          'raster-opacity': interpolateByZoom([13, 1], [16, 0.35]),
          'raster-fade-duration': 0,
        },
      },
      {
        id: 'contours',
        type: 'line',
        source: 'land',
        minzoom: 10.5,
        filter: matchKind<ChartFeatureKind>('contour'),
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.shoreline,
          'line-width': interpolateByZoom([11, 0.5], [15, 0.9]),
          'line-opacity': interpolateByZoom([10.5, 0], [11.5, 0.13], [14, 0.2]),
        },
      },
    );
  }

  const lakeFeatures = { source: 'land', filter: matchKind<ChartFeatureKind>('neighbouring_lake') };
  style.layers.push(
    { id: 'other-lakes', type: 'fill', ...lakeFeatures, paint: { 'fill-color': colors.water } },
    {
      id: 'other-shorelines',
      type: 'line',
      ...lakeFeatures,
      paint: { 'line-color': colors.shoreline, 'line-width': 0.7, 'line-opacity': 0.45 },
    },
  );
  return style;
}

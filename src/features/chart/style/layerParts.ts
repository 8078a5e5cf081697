import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { FONTS } from '../../../ui/theme/typography';
import type { LineStyle } from '../zoneStyles';

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;
export type ChartLayer = WithoutSource<LayerSpecification>;

/** A GeoJSON source and its layers, which a map adds above the style and updates in place. */
export interface ChartSource {
  id: string;
  /** A URL, or the features. */
  data: string | FeatureCollection;
  /** The simplification tolerance, in pixels. */
  tolerance?: number;
  layers: ChartLayer[];
}

export const CHART_FONTS = { upright: FONTS.semiBold, italic: FONTS.mediumItalic };

export const MARKER_NAME_MIN_ZOOM = 11;

/** For symbols that no collision may hide. */
export const ALWAYS_VISIBLE = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

export function matchKind<Kind extends string>(kind: Kind): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

export function getVisibility(isVisible: boolean): { visibility: 'visible' | 'none' } {
  return { visibility: isVisible ? 'visible' : 'none' };
}

/** Interpolates linearly between `[zoom, value]` stops. */
export function interpolateByZoom(...stops: [number, number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function createLinePaint(
  color: string,
  { width, dashes }: LineStyle,
): LineLayerSpecification['paint'] {
  return {
    'line-color': color,
    'line-width': width,
    // The style specification measures dashes in line widths.
    ...(dashes && { 'line-dasharray': dashes.map((length) => length / width) }),
  };
}

export function createTextPaint(color: string, haloColor: string) {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.75 };
}

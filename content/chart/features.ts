import { strToU8 } from 'fflate';
import type { Feature, Geometry } from 'geojson';

import type { ChartFeatureKind } from '../../contracts/chart';
import type { Coordinate } from '../../contracts/geometry';

export function createFeature(
  kind: ChartFeatureKind,
  geometry: Geometry,
  properties?: object,
): Feature {
  return { type: 'Feature', geometry, properties: { kind, ...properties } };
}

/** `minZoom` is a whole number, because the engines evaluate a filter at whole zooms only. */
export function createLabel(
  kind: ChartFeatureKind,
  coordinates: Coordinate,
  minZoom: number,
  properties?: object,
): Feature {
  return createFeature(kind, { type: 'Point', coordinates }, { minZoom, ...properties });
}

export function encodeFeatures(features: Feature[]): Uint8Array {
  return strToU8(JSON.stringify({ type: 'FeatureCollection', features }));
}

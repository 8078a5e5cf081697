import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { ChartFeatureKind } from '../../../../contracts/chart';
import { type ChartLayer, matchKind } from './layerParts';

/** A label appears from its own `minZoom`. In a collision, the lower `minZoom` wins. */
export function createLabelLayer(
  kind: ChartFeatureKind,
  layout: SymbolLayerSpecification['layout'],
  paint: SymbolLayerSpecification['paint'],
  filter: ExpressionSpecification = matchKind(kind),
): ChartLayer {
  return {
    id: `${kind}-labels`,
    type: 'symbol',
    filter: ['all', filter, ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: { 'symbol-sort-key': ['get', 'minZoom'], ...layout },
    paint,
  };
}

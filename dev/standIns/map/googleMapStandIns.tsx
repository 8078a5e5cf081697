import { createChartStyle } from '../../../src/features/chart/style/chartStyle';
import type { MapViewProps } from '../../../src/services/MapView';
import type { ThemeName } from '../../../src/ui/theme/colors';
import { WebChartMap } from './WebChartMap';

const MISSING_TILE_COLORS: Record<ThemeName, string> = {
  day: '#E0E0E0',
  dark: '#303030',
  night: '#140202',
};

const createStyleWithoutLand: typeof createChartStyle = (pack, themeName) => ({
  ...createChartStyle(pack, themeName),
  sources: {},
  layers: [
    {
      id: 'missing-tiles',
      type: 'background',
      paint: { 'background-color': MISSING_TILE_COLORS[themeName] },
    },
  ],
});

/** Approximates the state with the chart's own layers. Google's SDK does not run in a browser. */
function MapWithoutTiles(props: MapViewProps) {
  return <WebChartMap {...props} createStyle={createStyleWithoutLand} />;
}

/** Never calls `onLoad`, like Google's SDK with a refused key. */
function UnreachableMap() {
  return null;
}

export const GOOGLE_MAP_STAND_INS = { without_tiles: MapWithoutTiles, unreachable: UnreachableMap };

import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AREA_STYLES, type AreaType, BUOYS, getAreaTint } from '../zoneStyles';
import { type ChartLayer, createLinePaint, getVisibility, interpolateByZoom } from './layerParts';
import { matchArea } from './zoneFilter';

/** Below this zoom a closed area is too small for a ring of buoys. */
const BUOY_MIN_ZOOM = 12.5;
/** With round caps, a dash this short is a dot. */
const DOT_LENGTH = 0.01;

function createBuoyLayer(id: string, color: string, width: number, appearance: MapAppearance) {
  return {
    id,
    type: 'line',
    minzoom: BUOY_MIN_ZOOM,
    filter: matchArea('lock', appearance),
    layout: { ...getVisibility(appearance.layerVisibility.lock), 'line-cap': 'round' },
    paint: createLinePaint(color, { width, dashes: [DOT_LENGTH, BUOYS.spacing] }),
  } satisfies ChartLayer;
}

/** Returns the tint, pattern and boundary of one zone type. */
export function createAreaLayers(type: AreaType, appearance: MapAppearance): ChartLayer[] {
  const colors = THEME_COLORS[appearance.themeName];
  const { color, boundary } = AREA_STYLES[type];
  const tint = getAreaTint(type, appearance.themeName);
  const filter = matchArea(type, appearance);
  const layout = getVisibility(appearance.layerVisibility[type]);

  const layers: ChartLayer[] = [
    {
      id: `${type}-tint`,
      type: 'fill',
      filter,
      layout,
      paint: { 'fill-color': tint.color, 'fill-opacity': tint.opacity },
    },
    {
      id: `${type}-pattern`,
      type: 'fill',
      filter,
      layout,
      paint: { 'fill-pattern': `pattern-${type}` },
    },
    {
      id: `${type}-boundary`,
      type: 'line',
      filter,
      layout: { ...layout, 'line-join': 'round' },
      paint: {
        ...createLinePaint(colors[color], boundary),
        'line-width': interpolateByZoom([9, boundary.width / 3], [12, boundary.width]),
      },
    },
  ];
  if (type === 'lock') {
    layers.push(
      createBuoyLayer('buoy-casings', colors.zoneLock, BUOYS.casingDiameter, appearance),
      createBuoyLayer('buoys', colors.buoy, BUOYS.diameter, appearance),
    );
  }
  return layers;
}

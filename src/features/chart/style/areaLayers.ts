import type { FillLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AREA_STYLES, type AreaType, BUOYS, getAreaTint } from '../zoneStyles';
import { type ChartLayer, createLinePaint, getVisibility, interpolateByZoom } from './layerParts';
import { matchArea } from './zoneFilter';

/** Below this zoom a closed area is too small for a ring of buoys. */
const BUOY_MIN_ZOOM = 13;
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

function createFill(
  id: string,
  type: AreaType,
  paint: FillLayerSpecification['paint'],
  appearance: MapAppearance,
): ChartLayer {
  const layout = getVisibility(appearance.layerVisibility[type]);
  return { id: `${type}-${id}`, type: 'fill', filter: matchArea(type, appearance), layout, paint };
}

/** The backing hides the hatching below, because two patterns on top of each other are illegible. */
function createTintLayers(type: AreaType, appearance: MapAppearance): ChartLayer[] {
  const { shoreOuterFill } = THEME_COLORS[appearance.themeName];
  const tint = getAreaTint(type, appearance.themeName);
  return [
    createFill('backing', type, { 'fill-color': shoreOuterFill }, appearance),
    createFill(
      'tint',
      type,
      { 'fill-color': tint.color, 'fill-opacity': tint.opacity },
      appearance,
    ),
  ];
}

/** Returns the tint, pattern and boundary of one zone type. */
export function createAreaLayers(type: AreaType, appearance: MapAppearance): ChartLayer[] {
  const colors = THEME_COLORS[appearance.themeName];
  const { color, boundary } = AREA_STYLES[type];
  const isSportBan = type === 'sport_ban';

  const layers: ChartLayer[] = [
    ...(isSportBan ? [] : createTintLayers(type, appearance)),
    createFill('pattern', type, { 'fill-pattern': `pattern-${type}` }, appearance),
    {
      id: `${type}-boundary`,
      type: 'line',
      filter: matchArea(isSportBan ? 'sport_ban_boundary' : type, appearance),
      layout: { ...getVisibility(appearance.layerVisibility[type]), 'line-join': 'round' },
      paint: {
        ...createLinePaint(colors[color], boundary),
        'line-width': interpolateByZoom([9, boundary.width / 3], [14, boundary.width]),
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

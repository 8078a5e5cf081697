import { THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';
import { OVERLAY_STYLES } from '../overlayShapes';
import type { LineStyle } from '../zoneStyles';
import {
  ALWAYS_VISIBLE,
  type ChartLayer,
  createLinePaint,
  interpolateByZoom,
  matchKind,
} from './layerParts';
import type { OverlayKind } from './overlayFeatures';

const CASING_WIDTH = 2.5;

function createFill(kind: OverlayKind, color: string, opacity: number): ChartLayer {
  const paint = { 'fill-color': color, 'fill-opacity': opacity };
  return { id: `${kind}-fill`, type: 'fill', filter: matchKind(kind), paint };
}

/** The casing keeps a line legible over a zone's pattern. */
function createCasedLine(
  kind: OverlayKind,
  color: string,
  casingColor: string,
  line: LineStyle,
): ChartLayer[] {
  const filter = matchKind(kind);
  const casingPaint = createLinePaint(casingColor, { width: line.width + CASING_WIDTH });
  return [
    { id: `${kind}-casing`, type: 'line', filter, paint: { ...casingPaint, 'line-opacity': 0.75 } },
    { id: `${kind}-line`, type: 'line', filter, paint: createLinePaint(color, line) },
  ];
}

export function createOverlayLayers(themeName: ThemeName): ChartLayer[] {
  const { primary, successText, surface, vessel } = THEME_COLORS[themeName];
  return [
    createFill('anchor_ring', successText, OVERLAY_STYLES.anchorRingOpacity),
    createFill('accuracy', primary, OVERLAY_STYLES.accuracyOpacity),
    ...createCasedLine('anchor_ring', successText, surface, OVERLAY_STYLES.anchorRing),
    ...createCasedLine('go_to', primary, surface, OVERLAY_STYLES.goToLine),
    ...createCasedLine('course', vessel, surface, OVERLAY_STYLES.courseLine),
    {
      // Makes the vessel easy to find at zooms where the accuracy circle hides beneath it.
      id: 'vessel-halo',
      type: 'circle',
      filter: matchKind<OverlayKind>('vessel'),
      paint: {
        'circle-color': primary,
        'circle-radius': 25,
        'circle-opacity': interpolateByZoom([14, OVERLAY_STYLES.accuracyOpacity], [15, 0]),
      },
    },
    {
      id: 'marks',
      type: 'symbol',
      filter: matchKind<OverlayKind>('mark'),
      layout: { ...ALWAYS_VISIBLE, 'icon-image': ['get', 'icon'] },
    },
    {
      id: 'vessel',
      type: 'symbol',
      filter: matchKind<OverlayKind>('vessel'),
      layout: {
        ...ALWAYS_VISIBLE,
        'icon-image': ['get', 'icon'],
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
      },
    },
  ];
}

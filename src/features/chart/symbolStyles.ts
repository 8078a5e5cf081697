import type { MarkerIcon } from '../../services/MapView';
import { type ColorName, type Colors, THEME_COLORS, type ThemeName } from '../../ui/theme/colors';

export type BadgeName =
  MarkerIcon | 'count' | 'destination' | 'overboard' | 'anchor' | 'nature' | 'water_protection';

/** A small shape with an icon or a count. Lengths are in dp. */
export interface BadgeStyle {
  size: number;
  cornerRadius: number;
  fill: ColorName;
  border: ColorName;
  content: ColorName;
}

function createFilledStyle(size: number, fill: ColorName, content: ColorName): BadgeStyle {
  return { size, cornerRadius: size / 2, fill, border: 'surface', content };
}

function createOutlinedStyle(size: number, color: ColorName): BadgeStyle {
  return { size, cornerRadius: size / 2, fill: 'surface', border: color, content: color };
}

export const BADGE_BORDER_WIDTH = 1.5;
export const BADGE_ICON_RATIO = 0.62;

export const BADGE_STYLES: Record<BadgeName, BadgeStyle> = {
  port: createFilledStyle(28, 'primary', 'onPrimary'),
  station: { ...createFilledStyle(28, 'textPrimary', 'surface'), cornerRadius: 8 },
  landmark: createOutlinedStyle(28, 'textPrimary'),
  anchorage: createOutlinedStyle(28, 'primary'),
  hazard: createOutlinedStyle(28, 'warningText'),
  favourite: createOutlinedStyle(28, 'primary'),
  other: createOutlinedStyle(28, 'primary'),
  // Filled, because a number on white reads as a speed sign.
  cluster: createFilledStyle(36, 'primary', 'onPrimary'),
  count: { ...createOutlinedStyle(19, 'textPrimary'), border: 'outline' },
  // It covers the marker of its place.
  destination: createFilledStyle(36, 'primary', 'onPrimary'),
  overboard: createFilledStyle(36, 'danger', 'onDanger'),
  anchor: createOutlinedStyle(24, 'successText'),
  nature: createOutlinedStyle(22, 'zoneNature'),
  water_protection: createOutlinedStyle(22, 'zoneWaterProtection'),
};

/** The "+2" of a marker. `offset` is the distance to the right and upwards from its centre. */
export const COUNT_BADGE = { offset: 14, fontSize: 11 };

/** A speed sign is black on white in the Dark theme too, like the real one. */
export function getSignColors(themeName: ThemeName): Colors {
  return THEME_COLORS[themeName === 'night' ? 'night' : 'day'];
}

export type VesselSymbol = `vessel-${'arrow' | 'dot'}${'' | '-hollow'}`;

/** The side of the square that holds a vessel symbol. The vessel's position is its centre. */
export const VESSEL_SYMBOL_SIZE = 48;

const ARROW_PATH = 'M24 4L35.5 40L24 32L12.5 40Z';
const DOT_PATH = 'M16 24a8 8 0 1 0 16 0a8 8 0 1 0-16 0Z';

interface SymbolShape {
  path: string;
  fill: ColorName;
  stroke: ColorName;
  strokeWidth: number;
}

function createVesselShapes(path: string, isHollow: boolean): SymbolShape[] {
  return [
    { path, fill: 'surface', stroke: 'surface', strokeWidth: 5.5 },
    {
      path,
      fill: isHollow ? 'surface' : 'vessel',
      stroke: 'vessel',
      strokeWidth: isHollow ? 2 : 1,
    },
  ];
}

/** The casing, then the body. */
export const VESSEL_SHAPES: Record<VesselSymbol, SymbolShape[]> = {
  'vessel-arrow': createVesselShapes(ARROW_PATH, false),
  'vessel-arrow-hollow': createVesselShapes(ARROW_PATH, true),
  'vessel-dot': createVesselShapes(DOT_PATH, false),
  'vessel-dot-hollow': createVesselShapes(DOT_PATH, true),
};

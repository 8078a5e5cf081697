import type { ZoneType } from '../../../contracts/zone';
import { type ColorName, THEME_COLORS, type ThemeName } from '../../ui/theme/colors';

/** The zone types that are drawn as a patterned area, from the bottom layer to the top. */
export const AREA_TYPES = ['sport_ban', 'water_protection', 'nature', 'lock'] as const;
export type AreaType = Exclude<ZoneType, 'shore_speed'>;

/** All lengths are in dp. `dashes` alternates dash and gap. */
export interface LineStyle {
  width: number;
  dashes?: number[];
}

interface AreaStyle {
  color: ColorName;
  boundary: LineStyle;
  /**
   * A seamless tile. `path` is SVG path data, stroked with round caps. The engines magnify a
   * pattern up to twofold between whole zooms.
   */
  pattern: { width: number; height: number; path: string; strokeWidth: number; opacity: number };
}

export const AREA_STYLES: Record<AreaType, AreaStyle> = {
  sport_ban: {
    color: 'zoneSportBan',
    boundary: { width: 1.5 },
    pattern: { width: 10, height: 10, path: 'M-1 6L6-1M4 11L11 4', strokeWidth: 1, opacity: 0.5 },
  },
  water_protection: {
    color: 'zoneWaterProtection',
    boundary: { width: 1.5, dashes: [7, 2.5, 1.5, 2.5] },
    pattern: {
      width: 10,
      height: 7,
      path: 'M-5 3.5q2.5 3 5 0t5 0t5 0t5 0',
      strokeWidth: 1,
      opacity: 0.85,
    },
  },
  nature: {
    color: 'zoneNature',
    boundary: { width: 2 },
    pattern: { width: 8, height: 8, path: 'M2 2h.01M6 6h.01', strokeWidth: 2.3, opacity: 1 },
  },
  lock: {
    color: 'zoneLock',
    boundary: { width: 2 },
    pattern: { width: 6, height: 6, path: 'M-1 3.5H7M3.5-1V7', strokeWidth: 0.8, opacity: 0.8 },
  },
};

export const SHORE_BOUNDARIES = {
  inner: { width: 1, dashes: [1, 2.5] },
  outer: { width: 1.5, dashes: [7, 4] },
} satisfies Record<string, LineStyle>;

/** The dots on the boundary of a closed area. */
export const BUOYS = { spacing: 13, diameter: 4, casingDiameter: 6 };

/** Returns the flat fill under an area's pattern. */
export function getAreaTint(type: AreaType, themeName: ThemeName) {
  const colors = THEME_COLORS[themeName];
  const opacities = {
    sport_ban: 0,
    water_protection: 0.1,
    nature: 0.16,
    lock: themeName === 'day' ? 0.55 : 0.16,
  };
  const color = colors[type === 'lock' ? 'buoy' : AREA_STYLES[type].color];
  return { color, opacity: opacities[type] };
}

import { readFileSync } from 'node:fs';

import {
  BADGE_BORDER_WIDTH,
  BADGE_ICON_RATIO,
  BADGE_STYLES,
  type BadgeName,
  getSignColors,
  VESSEL_SHAPES,
  VESSEL_SYMBOL_SIZE,
} from '../../src/features/chart/symbolStyles';
import { AREA_STYLES, AREA_TYPES, type AreaType } from '../../src/features/chart/zoneStyles';
import { type Colors, THEME_COLORS, type ThemeName } from '../../src/ui/theme/colors';

/** One image of the sprite. Lengths are in dp. */
export interface SpriteSymbol {
  name: string;
  width: number;
  height: number;
  svg: string;
  /** The horizontal range that stretches to hold the symbol's text. */
  textRange?: [number, number];
}

const BADGE_ICONS: Record<BadgeName, string | null> = {
  port: 'sailboat',
  station: 'ship',
  landmark: 'landmark',
  anchorage: 'anchor',
  hazard: 'triangle-alert',
  favourite: 'star',
  other: 'map-pin',
  cluster: null,
  count: null,
  destination: 'flag',
  overboard: 'life-buoy',
  anchor: 'anchor',
  nature: 'leaf',
  water_protection: 'droplet',
};

function drawIcon(iconName: string, color: string, center: number, size: number): string {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
  const offset = center - size / 2;
  return `<g color="${color}" transform="translate(${offset} ${offset}) scale(${size / 24})">${svg}</g>`;
}

function drawBadge(name: BadgeName, colors: Colors): SpriteSymbol {
  const { size, cornerRadius, fill, border, content } = BADGE_STYLES[name];
  const iconName = BADGE_ICONS[name];
  const margin = 2;
  const outerSize = size + 2 * margin;
  const shape = `<rect x="${margin}" y="${margin}" width="${size}" height="${size}" rx="${cornerRadius}"
    fill="${colors[fill]}" stroke="${colors[border]}" stroke-width="${BADGE_BORDER_WIDTH}"/>`;
  const icon = iconName
    ? drawIcon(iconName, colors[content], outerSize / 2, size * BADGE_ICON_RATIO)
    : '';
  return { name, width: outerSize, height: outerSize, svg: shape + icon };
}

function drawPattern(type: AreaType, colors: Colors): SpriteSymbol {
  const { color, pattern } = AREA_STYLES[type];
  const svg = `<path d="${pattern.path}" fill="none" stroke="${colors[color]}" stroke-linecap="round"
    stroke-width="${pattern.strokeWidth}" stroke-opacity="${pattern.opacity}"/>`;
  return { name: `pattern-${type}`, width: pattern.width, height: pattern.height, svg };
}

function drawLabelBackground(type: AreaType, colors: Colors): SpriteSymbol {
  const color = colors[AREA_STYLES[type].color];
  const shape = `<rect x="1" y="1" width="54" height="24" rx="12" fill="${colors.surface}" stroke="${color}"/>`;
  const svg = shape + drawIcon('ban', color, 13, 14);
  return { name: `label-${type}`, width: 56, height: 26, svg, textRange: [24, 44] };
}

function drawVessels(colors: Colors): SpriteSymbol[] {
  return Object.entries(VESSEL_SHAPES).map(([name, shapes]) => {
    const paths = shapes.map(
      ({ path, fill, stroke, strokeWidth }) => `<path d="${path}" fill="${colors[fill]}"
        stroke="${colors[stroke]}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`,
    );
    return { name, width: VESSEL_SYMBOL_SIZE, height: VESSEL_SYMBOL_SIZE, svg: paths.join('') };
  });
}

export function drawSymbols(themeName: ThemeName): SpriteSymbol[] {
  const colors = THEME_COLORS[themeName];
  return [
    ...(Object.keys(BADGE_STYLES) as BadgeName[]).map((name) => drawBadge(name, colors)),
    ...AREA_TYPES.map((type) => drawPattern(type, colors)),
    ...drawVessels(colors),
    drawLabelBackground('sport_ban', colors),
    drawLabelBackground('lock', colors),
    {
      name: 'speed-sign',
      width: 24,
      height: 24,
      svg: `<rect x="1.5" y="1.5" width="21" height="21" rx="2.5" fill="${getSignColors(themeName).surface}"
        stroke="${colors.danger}" stroke-width="2.5"/>`,
    },
    {
      name: 'course-end',
      width: 12,
      height: 12,
      svg: `<circle cx="6" cy="6" r="3.5" fill="${colors.surface}" stroke="${colors.vessel}" stroke-width="2"/>`,
    },
    {
      name: 'peak',
      width: 10,
      height: 8,
      svg: `<path d="M5 1L9 7.5H1Z" fill="${colors.textSecondary}"/>`,
    },
  ];
}

/** The only colours of landmark, port and poster scenes. */
export const SCENE_COLORS = {
  sky: '#F7E6C4',
  skyBand: '#F4D3A0',
  sun: '#EE8B4A',
  snow: '#FFFBF0',
  farLight: '#B4C7D6',
  farShade: '#8AA6C1',
  midLight: '#5F93A0',
  midShade: '#41738C',
  forest: '#1F5553',
  meadow: '#7FA56A',
  water: '#14688F',
  waterLight: '#62B0C8',
  dark: '#0E2233',
  accent: '#CF3A2B',
  wall: '#E6CFA5',
  timber: '#7A4630',
} as const;

/** Signal colours, plus the backgrounds of the tiles that signals are drawn on. */
const SIGNAL_COLORS = {
  red: '#D8141E',
  green: '#009A49',
  blue: '#0B57B0',
  yellow: '#FFCD1F',
  orange: '#FF8A00',
  white: '#FFFFFF',
  black: '#111111',
  redLight: '#FF3B30',
  greenLight: '#22D968',
  blueLight: '#3D8BFF',
  dayTile: '#C9E2F0',
  tileBorder: '#7189A0',
} as const;

export const COLORS = { ...SCENE_COLORS, ...SIGNAL_COLORS };
export type Color = keyof typeof COLORS;

import { z } from 'zod';

import { LANGUAGES } from '../../../contracts/common';
import { ZONE_TYPES } from '../../../contracts/zone';
import { THEME_NAMES } from '../../ui/theme/colors';

export const ACTIVITIES = [
  'motor',
  'sail',
  'windsurf',
  'kitesurf',
  'wakeboard',
  'paddle',
  'passenger',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const settingsSchema = z.object({
  primarySpeedUnit: z.enum(['kmh', 'kn']),
  warnSound: z.boolean(),
  warnVibrate: z.boolean(),
  layerVisibility: z.record(z.enum(ZONE_TYPES), z.boolean()),
  activity: z.enum(ACTIVITIES),
  baseMap: z.enum(['chart', 'google']),
  theme: z.enum(['automatic', ...THEME_NAMES]),
  language: z.enum(['automatic', ...LANGUAGES]),
  hasSeenIntroduction: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  primarySpeedUnit: 'kmh',
  warnSound: true,
  warnVibrate: true,
  layerVisibility: {
    shore_speed: true,
    lock: true,
    nature: true,
    water_protection: true,
    sport_ban: true,
  },
  activity: 'motor',
  baseMap: 'chart',
  theme: 'automatic',
  language: 'automatic',
  hasSeenIntroduction: false,
};

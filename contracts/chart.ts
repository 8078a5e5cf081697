import { z } from 'zod';

import { boundsSchema } from './common';
import type { Sport, Zone } from './zone';

/** The content of `chart.json`. The geometry is in `CHART_PATHS`, which only the engine reads. */
export const chartSchema = z.object({
  /** The extent of the images of the land: relief, or shading along the shore in the sample. */
  backdropBounds: boundsSchema,
});

export const CHART_PATHS = {
  land: 'chart/land.geojson',
  water: 'chart/water.geojson',
  labels: 'chart/labels.geojson',
  /** Holds `<font>/<first code point>-<last code point>.pbf`. */
  glyphs: 'chart/glyphs',
  getBackdrop: (themeName: string) => `chart/backdrop-${themeName}.jpg`,
  /** The engine appends `.json`, `.png`, `@2x.json` or `@2x.png`. */
  getSprite: (themeName: string) => `chart/sprite-${themeName}`,
};

/** The `kind` property, by which a layer selects its features. */
export type ChartFeatureKind =
  // land.geojson
  | 'contour'
  | 'neighbouring_lake'
  // water.geojson
  | 'lake'
  | 'beyond_inner_zone'
  | 'open_water'
  | 'lock'
  | 'nature'
  | 'water_protection'
  | 'sport_ban'
  | 'sport_ban_boundary'
  // labels.geojson, whose zone labels have the kind of their zone
  | 'town'
  | 'basin'
  | 'peak'
  | 'speed_sign';

/** The sets of sports whose bans the pack holds merged, so that no area is hatched twice. */
export const SPORT_SELECTIONS = {
  windsurf: ['windsurf'],
  kitesurf: ['kitesurf'],
  wakeboard: ['wakeboard'],
  windSports: ['windsurf', 'kitesurf'],
} as const satisfies Record<string, readonly Sport[]>;

/** Returns the `sports` property of the `sport_ban` features for one of `SPORT_SELECTIONS`. */
export function getSportsKey(sports: readonly Sport[]): string {
  return sports.join('+');
}

/** Returns the zones that ban any of `sports`. */
export function selectBans(zones: Zone[], sports: readonly Sport[]): Zone[] {
  return zones.filter((zone) => zone.bannedSports.some((sport) => sports.includes(sport)));
}

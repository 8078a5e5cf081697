import { z } from 'zod';

import { idSchema, localizedTextSchema } from './common';
import { multiPolygonSchema } from './geometry';

export const ZONE_TYPES = [
  'shore_speed',
  'lock',
  'nature',
  'water_protection',
  'sport_ban',
] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const SPORTS = ['windsurf', 'kitesurf', 'wakeboard'] as const;
export type Sport = (typeof SPORTS)[number];

/** The machine-readable form of a zone's `ruleText`. */
const restrictionSchema = z.enum([
  /** Motor vessels keep to `speedLimitKmh`. */
  'speed_limit',
  /** As `speed_limit`, and motor vessels take the shortest route to or from the shore. */
  'speed_limit_shortest_route',
  /** No craft of any kind. */
  'no_entry',
  /** No registered boats other than rowing boats, and no surfboards. */
  'no_registered_boats',
  'no_anchoring',
  /** Protected, without an explicit ban on boats. */
  'no_disturbance',
  /** The `bannedSports` are banned outright. */
  'no_riding',
  /** The `bannedSports` may only cross by the shortest route, to launch or land. */
  'launch_and_land_only',
  /** The `bannedSports` may not launch or land. */
  'no_launching',
]);
export type Restriction = z.infer<typeof restrictionSchema>;

const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** The first and last day on which a zone applies, as `MM-DD`, both inclusive. */
const seasonSchema = z.object({ firstDay: monthDaySchema, lastDay: monthDaySchema });
export type Season = z.infer<typeof seasonSchema>;

export const zoneSchema = z.object({
  id: idSchema,
  type: z.enum(ZONE_TYPES),
  name: localizedTextSchema,
  polygon: multiPolygonSchema,
  speedLimitKmh: z.number().positive().nullable(),
  bannedSports: z.array(z.enum(SPORTS)),
  ruleText: localizedTextSchema,
  restriction: restrictionSchema,
  legalSource: z.string().min(1),
  isApproximate: z.boolean(),
  season: seasonSchema.optional(),
});
export type Zone = z.infer<typeof zoneSchema>;

import { z } from 'zod';

import { localizedTextSchema } from './common';

const instantSchema = z.iso.datetime({ offset: true });

/** The content of `conditions.json`. Levels are in metres above sea level. */
export const conditionsSchema = z.object({
  levelM: z.number(),
  tempC: z.number(),
  /** The older of `levelMeasuredAt` and `tempMeasuredAt`. */
  measuredAt: instantSchema,
  levelMeasuredAt: instantSchema,
  tempMeasuredAt: instantSchema,
  levelSite: localizedTextSchema,
  tempSite: localizedTextSchema,
  /** One entry per hour for the 7 days up to the newest measurement, oldest first. Null is a gap. */
  history: z.array(
    z.object({ t: instantSchema, levelM: z.number().nullable(), tempC: z.number().nullable() }),
  ),
});
export type Conditions = z.infer<typeof conditionsSchema>;

/** The attribution that FOEN requires wherever its measurements are shown. */
export const CONDITIONS_CREDIT = {
  text: 'Bundesamt für Umwelt BAFU, Hydrologische Beobachtungen',
  url: 'https://data.bafu.admin.ch/dataproduct-water-observations',
} as const;

/** The range within which the weir in Lucerne regulates the lake (SRL 764, Art. 5). */
export const NORMAL_LEVEL_RANGE = { minM: 433.45, maxM: 434 } as const;

/** FOEN's flood danger levels at the Lucerne gauge: moderate, considerable, high and very high. */
export const DANGER_LEVELS = [
  { dangerLevel: 2, fromM: 434 },
  { dangerLevel: 3, fromM: 434.25 },
  { dangerLevel: 4, fromM: 434.45 },
  { dangerLevel: 5, fromM: 434.75 },
] as const;

/** Returns 1 (little or no danger) to 5. */
export function getDangerLevel(levelM: number): 1 | 2 | 3 | 4 | 5 {
  return DANGER_LEVELS.filter(({ fromM }) => levelM >= fromM).pop()?.dangerLevel ?? 1;
}

import { z } from 'zod';

import { localizedTextSchema } from './common';

/** A law, operator or publisher that a statement in the guide comes from. */
export const sourceSchema = z.object({
  name: localizedTextSchema,
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: as precise as the source states it. */
  date: z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)], {
    error: 'Expected a date as YYYY, YYYY-MM or YYYY-MM-DD',
  }),
  /** `consulted` is for a source that bears no date of its own. */
  dateKind: z.enum(['version', 'published', 'consulted']),
  /** True for the press and other third parties. */
  isSecondary: z.boolean(),
  url: z.httpUrl().nullable(),
});
export type Source = z.infer<typeof sourceSchema>;

export const sourceListSchema = z.array(sourceSchema).min(1);

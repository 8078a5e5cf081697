import { z } from 'zod';

import { idSchema, latLonSchema } from './common';

/** The `didok` number, which all piers of a station share. */
export const transitStopKeySchema = z.string().regex(/^\d{7}$/, 'Expected a 7-digit station key');

export const stationSchema = latLonSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  transitStopKey: transitStopKeySchema,
});
export type Station = z.infer<typeof stationSchema>;

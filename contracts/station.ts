import { z } from 'zod';

import { idSchema, latLonSchema } from './common';

export const stationSchema = latLonSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  /** The `didok` number, which all piers of a station share. */
  transitStopKey: z.string().regex(/^\d{7}$/),
});
export type Station = z.infer<typeof stationSchema>;

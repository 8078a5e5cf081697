import { z } from 'zod';

import { idSchema, latLonSchema } from './common';

const STATION_KEY_HINT = 'Expected a 7-digit station key';

/** The `didok` number, which all piers of a station share. */
export const transitStopKeySchema = z.string(STATION_KEY_HINT).regex(/^\d{7}$/, STATION_KEY_HINT);

export const stationSchema = latLonSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  transitStopKey: transitStopKeySchema,
});
export type Station = z.infer<typeof stationSchema>;

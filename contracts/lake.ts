import { z } from 'zod';

import { boundsSchema, latLonSchema, localizedTextSchema } from './common';
import { multiPolygonSchema } from './geometry';

const placeNameSchema = latLonSchema.extend({ name: z.string().min(1) });
export type PlaceName = z.infer<typeof placeNameSchema>;

const dataCreditSchema = z.object({
  subject: localizedTextSchema,
  publisher: z.string().min(1),
  /** The status of the data as its publisher states it: a year or an ISO date. */
  dataDate: z.string().nullable(),
});
export type DataCredit = z.infer<typeof dataCreditSchema>;

export const lakeSchema = z.object({
  isSample: z.boolean(),
  bounds: boundsSchema,
  /** The water surface. Islands are holes. */
  shoreline: multiPolygonSchema,
  /** The largest come first. */
  towns: z.array(placeNameSchema),
  basins: z.array(placeNameSchema),
  credits: z.array(dataCreditSchema),
});
export type Lake = z.infer<typeof lakeSchema>;

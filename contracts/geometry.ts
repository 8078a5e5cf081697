import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './common';

const coordinateSchema = z.tuple([longitudeSchema, latitudeSchema]);
/** Longitude, then latitude, as in GeoJSON. */
export type Coordinate = z.infer<typeof coordinateSchema>;

const ringSchema = z.array(coordinateSchema).min(4);

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(ringSchema).min(1)).min(1),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;

import { z } from 'zod';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const localizedTextSchema = z.object({ en: z.string().min(1), de: z.string().min(1) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** West, south, east and north, in degrees. */
export const boundsSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
export type Bounds = z.infer<typeof boundsSchema>;

/** A relative path whose segments cannot start with a dot, so it stays inside the pack. */
export const packPathSchema = z
  .string()
  .regex(/^\w[\w.@-]*(\/\w[\w.@-]*)*$/, 'Expected a relative path inside the pack');

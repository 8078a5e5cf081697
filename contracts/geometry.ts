import { z } from 'zod';

/** Longitude, then latitude, as in GeoJSON. */
export type Coordinate = [number, number];

function isCoordinate(value: unknown): value is Coordinate {
  if (!Array.isArray(value) || value.length !== 2) {
    return false;
  }
  const lon: unknown = value[0];
  const lat: unknown = value[1];
  return (
    typeof lon === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

// A schema for each of a pack's 40,000 coordinates would dominate the first launch on Hermes.
const ringSchema = z.custom<Coordinate[]>(
  (ring) => Array.isArray(ring) && ring.length >= 4 && ring.every(isCoordinate),
  'Expected a ring of at least 4 [longitude, latitude] pairs',
);

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(ringSchema).min(1)).min(1),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;

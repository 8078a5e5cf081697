import { parseArgs } from 'node:util';

import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../contracts/common';
import type { Ring } from '../../src/features/anchor-watch/rules/anchorRule';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../src/features/anchor-watch/rules/radius';

const USAGE = 'Usage: npm run replay -- --track FILE --anchor LAT,LON --radius METRES';

const numberSchema = z.string().trim().min(1).transform(Number);
const anchorSchema = z.tuple([
  numberSchema.pipe(latitudeSchema),
  numberSchema.pipe(longitudeSchema),
]);
const radiusSchema = numberSchema.pipe(z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M));

/** Throws an error that names the flag and its value. */
export function parseReplayFlags(args: string[]): { trackPath: string; ring: Ring } {
  const { track, anchor, radius } = parseArgs({
    args,
    options: { track: { type: 'string' }, anchor: { type: 'string' }, radius: { type: 'string' } },
  }).values;
  if (track === undefined || anchor === undefined || radius === undefined) {
    throw new Error(USAGE);
  }
  const coordinates = anchorSchema.safeParse(anchor.split(','));
  if (!coordinates.success) {
    throw new Error(`--anchor is "${anchor}", expected LAT,LON in degrees, such as 46.98,8.50`);
  }
  const radiusM = radiusSchema.safeParse(radius);
  if (!radiusM.success) {
    throw new Error(
      `--radius is "${radius}", expected whole metres from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}`,
    );
  }
  const [lat, lon] = coordinates.data;
  return { trackPath: track, ring: { center: { lat, lon }, radiusM: radiusM.data } };
}

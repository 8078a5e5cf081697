import { z } from 'zod';

import { articleSchema } from './article';
import { chartSchema } from './chart';
import { contactSchema } from './contact';
import { lakeSchema } from './lake';
import { utcOffsetsSchema } from './lakeTime';
import { landmarkSchema } from './landmark';
import { portSchema } from './port';
import { stationSchema } from './station';
import { timetableSchema } from './timetable';
import { zoneSchema } from './zone';

/** Each key names a file, `<key>.json`, at the root of the pack's zip. */
export const packContentSchema = z.object({
  lake: lakeSchema,
  chart: chartSchema,
  zones: z.array(zoneSchema),
  ports: z.array(portSchema),
  stations: z.array(stationSchema),
  landmarks: z.array(landmarkSchema),
  articles: z.array(articleSchema),
  contacts: z.array(contactSchema),
  timetable: timetableSchema,
  utcOffsets: utcOffsetsSchema,
});
export type PackContent = z.infer<typeof packContentSchema>;

export const PACK_CONTENT_KEYS = packContentSchema.keyof().options;

import { z } from 'zod';

import { idSchema, latLonSchema, packPathSchema } from './common';
import { phoneNumberSchema } from './phoneNumber';

export const FACILITIES = [
  'fuel',
  'water',
  'power',
  'toilet',
  'shower',
  'pump_out',
  'crane',
  'slipway',
  'restaurant',
] as const;
export type Facility = (typeof FACILITIES)[number];

export const portSchema = latLonSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  type: z.enum(['harbour', 'guest_jetty']),
  facilities: z.array(z.enum(FACILITIES)),
  mooringCount: z.int().nonnegative().nullable(),
  guestBerths: z.int().nonnegative().nullable(),
  hasGuestBerths: z.boolean().nullable(),
  depthM: z.number().positive().nullable(),
  phone: phoneNumberSchema.nullable(),
  website: z.httpUrl().nullable(),
  photoPath: packPathSchema,
});
export type Port = z.infer<typeof portSchema>;

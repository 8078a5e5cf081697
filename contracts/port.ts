import { z } from 'zod';

import { idSchema, latLonSchema, localizedTextSchema, packPathSchema } from './common';
import { phoneNumberSchema } from './phoneNumber';
import { photoCreditSchema } from './photoCredit';
import { sourceListSchema } from './source';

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
  /** The fields whose value comes from a source that could not be verified. */
  unconfirmedFields: z.array(
    z.enum(['mooringCount', 'guestBerths', 'hasGuestBerths', 'depthM', 'phone', 'website']),
  ),
  /** The entries of `facilities` that could not be verified. */
  unconfirmedFacilities: z.array(z.enum(FACILITIES)),
  /** True if the position is the water nearest to a place name, not the port itself. */
  isPositionApproximate: z.boolean(),
  note: localizedTextSchema.nullable(),
  photoPath: packPathSchema,
  thumbnailPath: packPathSchema,
  /** Null for an illustration. */
  photoCredit: photoCreditSchema.nullable(),
  sources: sourceListSchema,
});
export type Port = z.infer<typeof portSchema>;

import type { z } from 'zod';

import { idSchema, latLonSchema, localizedTextSchema, packPathSchema } from './common';
import { photoCreditSchema } from './photoCredit';
import { sourceListSchema } from './source';

export const landmarkSchema = latLonSchema.extend({
  id: idSchema,
  name: localizedTextSchema,
  /** The town or the part of the lake. */
  locality: localizedTextSchema,
  description: localizedTextSchema,
  imagePath: packPathSchema,
  thumbnailPath: packPathSchema,
  /** Null for an illustration. */
  photoCredit: photoCreditSchema.nullable(),
  sources: sourceListSchema,
});
export type Landmark = z.infer<typeof landmarkSchema>;

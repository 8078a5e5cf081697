import { z } from 'zod';

import { idSchema, latLonSchema, localizedTextSchema, packPathSchema } from './common';

export const landmarkSchema = latLonSchema.extend({
  id: idSchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  imagePath: packPathSchema,
});
export type Landmark = z.infer<typeof landmarkSchema>;

import { z } from 'zod';

import { idSchema, localizedTextSchema } from './common';
import { phoneNumberSchema } from './phoneNumber';
import { sourceListSchema } from './source';

export const contactSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  role: localizedTextSchema,
  phone: phoneNumberSchema,
  isEmergency: z.boolean(),
  /** True if the number comes only from third parties or from an old source. */
  isUnconfirmed: z.boolean(),
  sources: sourceListSchema,
});
export type Contact = z.infer<typeof contactSchema>;

import { z } from 'zod';

import { idSchema, localizedTextSchema } from './common';
import { phoneNumberSchema } from './phoneNumber';

export const contactSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  role: localizedTextSchema,
  phone: phoneNumberSchema,
  isEmergency: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

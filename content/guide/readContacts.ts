import { join } from 'node:path';

import { z } from 'zod';

import { type Contact, contactSchema } from '../../contracts/contact';
import { createSourcesSchema, type GuideContext, nameSchema, readEntries } from './fieldSchemas';

export function readContacts(context: GuideContext): Contact[] {
  return readEntries(
    join(context.directory, 'contacts.yaml'),
    z.strictObject({
      name: nameSchema,
      role: contactSchema.shape.role,
      phone: contactSchema.shape.phone,
      isEmergency: z.boolean().default(false),
      isUnconfirmed: z.boolean().default(false),
      sources: createSourcesSchema(context),
    }),
  );
}

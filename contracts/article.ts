import { z } from 'zod';

import { idSchema, localizedTextSchema, packPathSchema } from './common';

export const INFO_SECTIONS = ['rules', 'signals', 'safety', 'invasive', 'contacts'] as const;
export type InfoSection = (typeof INFO_SECTIONS)[number];

export const articleSchema = z.object({
  id: idSchema,
  section: z.enum(INFO_SECTIONS),
  title: localizedTextSchema,
  bodyMarkdownText: localizedTextSchema,
  imagePaths: z.array(packPathSchema),
});
export type Article = z.infer<typeof articleSchema>;

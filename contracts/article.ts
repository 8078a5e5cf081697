import { z } from 'zod';

import { idSchema, localizedTextSchema, packPathSchema } from './common';
import { sourceListSchema } from './source';

export const INFO_SECTIONS = ['rules', 'signals', 'safety', 'invasive', 'contacts'] as const;
export type InfoSection = (typeof INFO_SECTIONS)[number];

/** The article that every port links to. The builder requires it. */
export const VISITING_BOATS_ARTICLE_ID = 'visiting-boats';

export const signalSchema = z.object({
  name: localizedTextSchema,
  meaning: localizedTextSchema,
  /** The number in the annex of the Inland Navigation Ordinance, such as `A.8`. */
  code: z.string().min(1).nullable(),
  imagePath: packPathSchema,
  /** The same picture in red on black. */
  nightImagePath: packPathSchema,
  /** Null for a signal that does not flash. At most 3 a second, the limit for photosensitivity. */
  flashesPerMinute: z.int().positive().max(180).nullable(),
});
export type Signal = z.infer<typeof signalSchema>;

export const articleSchema = z.object({
  id: idSchema,
  section: z.enum(INFO_SECTIONS),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  bodyMarkdownText: localizedTextSchema,
  imagePaths: z.array(packPathSchema),
  /** Shown after the body. */
  signalGroups: z.array(z.object({ title: localizedTextSchema, signals: z.array(signalSchema) })),
  sources: sourceListSchema,
});
export type Article = z.infer<typeof articleSchema>;

export type ArticleLink =
  { kind: 'article'; articleId: string } | { kind: 'emergency' } | { kind: 'website'; url: string };

/** Parses the target of a Markdown link. Returns null for a target that the app must not open. */
export function parseArticleLink(href: string): ArticleLink | null {
  const articleId = /^article:(.+)$/.exec(href)?.[1];
  if (articleId !== undefined) {
    return { kind: 'article', articleId };
  }
  if (href === 'app:emergency') {
    return { kind: 'emergency' };
  }
  return /^https:\/\/[\w-]+(\.[\w-]+)+(\/\S*)?$/.test(href) ? { kind: 'website', url: href } : null;
}

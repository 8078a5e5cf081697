import { join } from 'node:path';

import { z } from 'zod';

import { articleSchema, signalSchema, VISITING_BOATS_ARTICLE_ID } from '../../contracts/article';
import { localizedTextSchema } from '../../contracts/common';
import { SIGNAL_PICTURES } from '../illustrations/signals';
import { readYaml } from '../pack/readYaml';
import { createSourcesSchema, type GuideContext, readEntries } from './fieldSchemas';
import { readArticleBody } from './readArticleBody';

const signalEntrySchema = z.strictObject({
  picture: z.string().transform((id, context) => {
    const svg = SIGNAL_PICTURES[id]?.();
    if (svg === undefined) {
      context.addIssue(`SIGNAL_PICTURES has no image "${id}"`);
    }
    return svg === undefined ? z.NEVER : { id, svg };
  }),
  code: signalSchema.shape.code.default(null),
  name: localizedTextSchema,
  meaning: localizedTextSchema,
  flashesPerMinute: signalSchema.shape.flashesPerMinute.default(null),
});

const signalGroupsSchema = z.array(
  z.strictObject({ title: localizedTextSchema, signals: z.array(signalEntrySchema).min(1) }),
);

export type ArticleEntry = ReturnType<typeof readArticles>[number];

export function readArticles(context: GuideContext) {
  const path = join(context.directory, 'articles.yaml');
  const entries = readEntries(
    path,
    z.strictObject({
      section: articleSchema.shape.section,
      title: localizedTextSchema,
      summary: localizedTextSchema,
      hasSignals: z.boolean().default(false),
      sources: createSourcesSchema(context),
    }),
  );
  const articleIds = entries.map(({ id }) => id);
  if (!articleIds.includes(VISITING_BOATS_ARTICLE_ID)) {
    throw new Error(`${path} is invalid: every port links to ${VISITING_BOATS_ARTICLE_ID}`);
  }

  return entries.map(({ hasSignals, ...article }) => {
    const pathStem = join(context.directory, 'articles', article.id);
    const en = readArticleBody(`${pathStem}.en.md`, articleIds, context);
    const de = readArticleBody(`${pathStem}.de.md`, articleIds, context);
    return {
      ...article,
      bodyMarkdownText: { en: en.markdownText, de: de.markdownText },
      svgByImagePath: { ...en.svgByImagePath, ...de.svgByImagePath },
      signalGroups: hasSignals ? readYaml(`${pathStem}.signals.yaml`, signalGroupsSchema) : [],
    };
  });
}

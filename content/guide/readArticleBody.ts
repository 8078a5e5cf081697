import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { lexer, type MarkedToken, type Token, walkTokens } from 'marked';

import { parseArticleLink } from '../../contracts/article';
import { getImagePath, type GuideContext } from './fieldSchemas';

interface ArticleBody {
  /** The Markdown, with each image's file name replaced by its path in the pack. */
  markdownText: string;
  svgByImagePath: Record<string, string>;
}

function flattenTokens(tokens: Token[]): MarkedToken[] {
  const flatTokens: MarkedToken[] = [];
  void walkTokens(tokens, (token) => void flatTokens.push(token as MarkedToken));
  return flatTokens;
}

function findLinkError(href: string, articleIds: string[]): string | null {
  const link = parseArticleLink(href);
  if (link === null) {
    return `link "${href}" is not article:ID, app:emergency or an https address`;
  }
  return link.kind === 'article' && !articleIds.includes(link.articleId)
    ? `link "${href}" names no article in articles.yaml`
    : null;
}

function findTokenError(token: MarkedToken, articleIds: string[], context: GuideContext) {
  switch (token.type) {
    case 'html':
      return `raw HTML ${JSON.stringify(token.raw.trim())} is not supported`;
    case 'code':
    case 'codespan':
    case 'def':
    case 'del':
    case 'hr':
      return `Markdown of type ${token.type} is not supported: ${JSON.stringify(token.raw.trim())}`;
    case 'link':
      return findLinkError(token.href, articleIds);
    case 'image':
      if (!/^[a-z0-9-]+\.svg$/.test(token.href) || !existsSync(getImagePath(context, token.href))) {
        return `image "${token.href}" is not an SVG file in images/`;
      }
      return token.text === '' ? `image "${token.href}" has no caption` : null;
    default:
      return null;
  }
}

/** Reads one language of an article. Throws for anything that the app would not render. */
export function readArticleBody(
  path: string,
  articleIds: string[],
  context: GuideContext,
): ArticleBody {
  const sourceText = existsSync(path) ? readFileSync(path, 'utf8') : '';
  if (sourceText.trim() === '') {
    throw new Error(`${path} is missing or empty: bodyMarkdownText needs every language`);
  }
  const tokens = flattenTokens(lexer(sourceText));
  const errors = tokens.flatMap((token) => findTokenError(token, articleIds, context) ?? []);
  if (errors.length > 0) {
    throw new Error(`${path} is invalid:\n${errors.join('\n')}`);
  }

  const body: ArticleBody = { markdownText: sourceText, svgByImagePath: {} };
  for (const { href } of tokens.filter((token) => token.type === 'image')) {
    const imagePath = `images/articles/${basename(href, '.svg')}.png`;
    body.markdownText = body.markdownText.replaceAll(`](${href}`, `](${imagePath}`);
    body.svgByImagePath[imagePath] = readFileSync(getImagePath(context, href), 'utf8');
  }
  return body;
}

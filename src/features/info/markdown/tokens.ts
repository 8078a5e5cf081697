import { lexer, type MarkedToken, type Token } from 'marked';

/** Without extensions, the lexer yields only marked's own token types. */
export function narrowTokens(tokens: Token[] | undefined): MarkedToken[] {
  return (tokens ?? []) as MarkedToken[];
}

export function parseMarkdown(markdownText: string): MarkedToken[] {
  return narrowTokens(lexer(markdownText));
}

/** Returns the words that the tokens show, without formatting and link targets. */
export function getPlainText(tokens: Token[]): string {
  return narrowTokens(tokens)
    .map((token) => {
      if ('tokens' in token && token.tokens !== undefined) {
        return getPlainText(token.tokens);
      }
      return token.type === 'text' || token.type === 'escape' ? token.text : ' ';
    })
    .join('');
}

/** Returns the plain text of each heading, paragraph, list item and table row. */
export function listPassages(tokens: Token[]): string[] {
  return narrowTokens(tokens).flatMap((token) => {
    switch (token.type) {
      case 'blockquote':
        return listPassages(token.tokens);
      case 'list':
        return token.items.flatMap((item) => listPassages(item.tokens));
      case 'table':
        return token.rows.map((row) => row.map((cell) => getPlainText(cell.tokens)).join(' – '));
      case 'heading':
      case 'paragraph':
      case 'text':
        return getPlainText([token]);
      default:
        return [];
    }
  });
}

import type { Article } from '../../../contracts/article';
import type { Language } from '../../../contracts/common';
import type { Contact } from '../../../contracts/contact';
import { foldText, splitQuery } from '../../i18n/foldText';
import { listPassages, parseMarkdown } from './markdown/tokens';

interface LibraryResult {
  /** Null for a contact. */
  articleId: string | null;
  title: string;
  /** The passage that matches best. */
  excerpt: string;
}

interface LibraryEntry extends Omit<LibraryResult, 'excerpt'> {
  foldedTitle: string;
  /** The first passage is the summary. */
  passages: { text: string; foldedText: string }[];
}

function createEntry(articleId: string | null, title: string, texts: string[]): LibraryEntry {
  const passages = texts.map((text) => ({ text: text.trim(), foldedText: foldText(text) }));
  return { articleId, title, foldedTitle: foldText(title), passages };
}

function listArticleTexts(article: Article, language: Language): string[] {
  const signalTexts = article.signalGroups
    .flatMap(({ signals }) => signals)
    .map(({ code, name, meaning }) => `${code ?? ''} ${name[language]} – ${meaning[language]}`);
  const bodyTexts = listPassages(parseMarkdown(article.bodyMarkdownText[language]));
  return [article.summary[language], ...signalTexts, ...bodyTexts];
}

export function indexLibrary(
  { articles, contacts }: { articles: Article[]; contacts: Contact[] },
  language: Language,
): LibraryEntry[] {
  return [
    ...contacts.map(({ name, role, phone }) =>
      createEntry(null, name[language], [`${role[language]} · ${phone}`]),
    ),
    ...articles.map((article) =>
      createEntry(article.id, article.title[language], listArticleTexts(article, language)),
    ),
  ];
}

function countWords(foldedText: string, words: string[]): number {
  return words.filter((word) => foldedText.includes(word)).length;
}

function matchEntry({ articleId, title, foldedTitle, passages }: LibraryEntry, words: string[]) {
  const texts = [foldedTitle, ...passages.map(({ foldedText }) => foldedText)];
  if (!words.every((word) => texts.some((text) => text.includes(word)))) {
    return [];
  }
  const titleScore = countWords(foldedTitle, words);
  const scores = passages.map(({ foldedText }) => countWords(foldedText, words));
  const passageScore = Math.max(...scores);
  const excerptIndex = titleScore === words.length ? 0 : scores.indexOf(passageScore);
  return {
    result: { articleId, title, excerpt: passages[excerptIndex]?.text ?? '' },
    titleScore,
    passageScore,
    passageCount: scores.filter((score) => score === passageScore).length,
  };
}

/**
 * Returns the entries that hold every word of `query`, best first. Words match anywhere inside a
 * word, because German joins them: "Weste" must find "Rettungsweste".
 */
export function searchLibrary(entries: LibraryEntry[], query: string): LibraryResult[] {
  const words = splitQuery(query);
  if (words.length === 0) {
    return [];
  }
  return entries
    .flatMap((entry) => matchEntry(entry, words))
    .sort(
      (a, b) =>
        b.titleScore - a.titleScore ||
        b.passageScore - a.passageScore ||
        b.passageCount - a.passageCount,
    )
    .map(({ result }) => result);
}

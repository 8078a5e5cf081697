import MiniSearch from 'minisearch';

import { foldText } from '../points/foldText';
import type { SearchEntry } from './searchEntries';

const NAME_BOOST = 5;
/** A shorter word has too many neighbours that are one typing error away. */
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_QUERY_LENGTH = 100;
/** The number of entries indexed between two yields to the UI. */
const CHUNK_SIZE = 200;

export interface SearchIndex {
  /**
   * Returns the entries that match the start of every word of `query`, best first. Only if there
   * are none, it tolerates one typing error in each word.
   */
  findEntries(query: string): SearchEntry[];
}

const splitWords = MiniSearch.getDefault('tokenize') as (text: string) => string[];

function getMaxEditDistance(term: string): number {
  return term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : 0;
}

export async function createSearchIndex(entries: readonly SearchEntry[]): Promise<SearchIndex> {
  const miniSearch = new MiniSearch({
    fields: ['name', 'text'],
    // Folding each text whole is much faster than folding each of its words.
    tokenize: (text) => splitWords(foldText(text)),
    searchOptions: { boost: { name: NAME_BOOST }, combineWith: 'AND', prefix: true },
  });
  await miniSearch.addAllAsync(
    entries.map(({ target, text }, index) => ({ id: index, name: target.name, text })),
    { chunkSize: CHUNK_SIZE },
  );

  return {
    findEntries(fullQuery) {
      const query = fullQuery.slice(0, MAX_QUERY_LENGTH);
      const exactResults = miniSearch.search(query);
      const results =
        exactResults.length > 0
          ? exactResults
          : miniSearch.search(query, { fuzzy: getMaxEditDistance });
      return results.flatMap(({ id }) => entries[id] ?? []);
    },
  };
}

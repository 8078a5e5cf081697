import MiniSearch from 'minisearch';

import { foldText } from '../points/foldText';
import type { SearchEntry, SearchKind } from './searchEntries';

const NAME_BOOST = 5;
/** Shorter words have too many neighbours one typing error away. */
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_QUERY_LENGTH = 100;
/** Entries indexed between two yields to the UI. */
const CHUNK_SIZE = 100;

export interface SearchIndex {
  /** Returns the entries that match every word of `query`, best first. */
  findEntries(query: string): SearchEntry[];
}

/** `kindLabels` let a query such as "port Brunnen" name the kind of place. */
export async function createSearchIndex(
  entries: readonly SearchEntry[],
  kindLabels: ReadonlyMap<SearchKind, string>,
): Promise<SearchIndex> {
  const miniSearch = new MiniSearch({
    fields: ['name', 'kind', 'text'],
    processTerm: foldText,
    searchOptions: { boost: { name: NAME_BOOST }, combineWith: 'AND', prefix: true },
  });
  await miniSearch.addAllAsync(
    entries.map(({ target, text }, index) => ({
      id: index,
      name: target.name,
      kind: kindLabels.get(target.kind),
      text,
    })),
    { chunkSize: CHUNK_SIZE },
  );

  return {
    findEntries(fullQuery) {
      const query = fullQuery.slice(0, MAX_QUERY_LENGTH);
      const exactResults = miniSearch.search(query);
      const results =
        exactResults.length > 0
          ? exactResults
          : miniSearch.search(query, {
              fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
            });
      return results.flatMap(({ id }) => entries[id] ?? []);
    },
  };
}

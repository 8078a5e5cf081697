import MiniSearch, { type SearchResult } from 'minisearch';

import { foldText } from '../../i18n/foldText';
import { toPointPlace } from '../map/places';
import { filterPoints } from '../points/filterPoints';
import type { UserPoint } from '../points/userPoint';
import type { SearchEntry, SearchTarget } from './searchEntries';

const NAME_BOOST = 5;
/** A shorter word has too many neighbours that are one typing error away. */
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_QUERY_LENGTH = 100;
/** The number of entries indexed between two yields to the UI. */
const CHUNK_SIZE = 50;

export interface SearchIndex {
  /**
   * Returns the entries that match by name, then the matching `points`, then the other matching
   * entries. Only if there are none, it tolerates one typing error in each word.
   */
  findTargets(query: string, points: readonly UserPoint[]): SearchTarget[];
}

const splitWords = MiniSearch.getDefault('tokenize') as (text: string) => string[];

function getMaxEditDistance(term: string): number {
  return term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : 0;
}

function matchesName({ match }: SearchResult): boolean {
  return Object.values(match).some((fields) => fields.includes('name'));
}

/** The user's points are scanned and not indexed: indexing 5,000 of them costs 100 scans. */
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

  const listTargets = (results: SearchResult[]) =>
    results.flatMap(({ id }) => entries[id]?.target ?? []);

  return {
    findTargets(fullQuery, points) {
      const query = fullQuery.slice(0, MAX_QUERY_LENGTH);
      const results = miniSearch.search(query);
      const targets = [
        ...listTargets(results.filter(matchesName)),
        ...filterPoints(points, query).map(toPointPlace),
        ...listTargets(results.filter((result) => !matchesName(result))),
      ];
      return targets.length > 0
        ? targets
        : listTargets(miniSearch.search(query, { fuzzy: getMaxEditDistance }));
    },
  };
}

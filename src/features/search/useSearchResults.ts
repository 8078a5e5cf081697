import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '../../../contracts/common';
import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';
import { usePoints } from '../points/usePoints';
import { listSuggestions } from './listSuggestions';
import { listSearchEntries, type SearchEntry, type SearchTarget } from './searchEntries';
import { createSearchIndex, type SearchIndex } from './searchIndex';

/** Returns null until the index of `entries` is built. */
function useSearchIndex(entries: readonly SearchEntry[]): SearchIndex | null {
  const [built, setBuilt] = useState<{ entries: typeof entries; index: SearchIndex } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void createSearchIndex(entries).then((index) => isCurrent && setBuilt({ entries, index }));
    return () => {
      isCurrent = false;
    };
  }, [entries]);
  return built?.entries === entries ? built.index : null;
}

/** Returns the matches, suggestions for an empty `query`, or null while the index is being built. */
export function useSearchResults(query: string, position: LatLon | null): SearchTarget[] | null {
  const { t } = useTranslation();
  const { content } = usePack();
  const language = useLanguage();
  const points = usePoints();
  const entries = useMemo(
    () => listSearchEntries(content, { language, t }),
    [content, language, t],
  );
  const searchIndex = useSearchIndex(entries);
  const suggestions = useMemo(
    () => listSuggestions(entries, points, position),
    [entries, points, position],
  );
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () =>
      deferredQuery === ''
        ? suggestions
        : (searchIndex?.findTargets(deferredQuery, points) ?? null),
    [deferredQuery, points, searchIndex, suggestions],
  );
}

import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import { useRuntime } from '../../app/useRuntime';
import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';
import { listSuggestions } from './listSuggestions';
import { listSearchEntries, SEARCH_KINDS, type SearchEntry } from './searchEntries';
import { createSearchIndex, type SearchIndex } from './searchIndex';

/** Returns null until the index of `entries` is built. */
function useSearchIndex(entries: readonly SearchEntry[]): SearchIndex | null {
  const { t } = useTranslation();
  const [built, setBuilt] = useState<{ entries: typeof entries; index: SearchIndex } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const kindLabels = new Map(SEARCH_KINDS.map((kind) => [kind, t(`search.kinds.${kind}`)]));
    void createSearchIndex(entries, kindLabels).then(
      (index) => isCurrent && setBuilt({ entries, index }),
    );
    return () => {
      isCurrent = false;
    };
  }, [entries, t]);
  return built?.entries === entries ? built.index : null;
}

/** Returns the matches, suggestions for an empty `query`, or null while the index is being built. */
export function useSearchResults(query: string, position: LatLon | null): SearchEntry[] | null {
  const { content } = usePack();
  const language = useLanguage();
  const points = useStore(useRuntime().pointStore, (state) => state.points);
  const entries = useMemo(
    () => listSearchEntries(content, points, language),
    [content, points, language],
  );
  const searchIndex = useSearchIndex(entries);
  const suggestions = useMemo(() => listSuggestions(entries, position), [entries, position]);
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => (deferredQuery === '' ? suggestions : (searchIndex?.findEntries(deferredQuery) ?? null)),
    [deferredQuery, searchIndex, suggestions],
  );
}

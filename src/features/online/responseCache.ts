import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import type { CoreRuntime } from '../../app/coreRuntime';
import type { CancelTimer } from '../../services/Clock';
import { openRecord } from '../../storage/openRecord';
import type { Fetched } from './backendQuery';
import { createQueryClient } from './createQueryClient';
import { isRecent } from './isRecent';

export const CACHE_MAX_AGE_MS = 7 * 86_400_000;
/** Bounds the record, which the app parses at every start. */
const MAX_SAVED_RESPONSE_COUNT = 40;
const SAVE_DELAY_MS = 5_000;
/** Change it when the shape of a cached response changes: the saved cache is then discarded. */
const CACHE_FORMAT = '1';

export interface ResponseCache {
  queryClient: QueryClient;
  dispose(): Promise<void>;
}

function getFetchedAtMs({ state }: Query): number {
  return (state.data as Fetched<unknown>).fetchedAtMs;
}

function selectQueriesToSave(queryClient: QueryClient, nowMs: number): Query[] {
  const queries = queryClient.getQueryCache().findAll({ predicate: ({ state }) => !!state.data });
  const recentQueries = queries
    .filter((query) => isRecent(getFetchedAtMs(query), nowMs, CACHE_MAX_AGE_MS))
    .sort((first, second) => getFetchedAtMs(second) - getFetchedAtMs(first))
    .slice(0, MAX_SAVED_RESPONSE_COUNT);
  return queries.filter((query) => query.meta?.isKeptForever || recentQueries.includes(query));
}

async function openPersister({ database, services }: CoreRuntime) {
  const record = await openRecord(database, 'response_cache', z.string().nullable());
  const writeText = (text: string | null) =>
    record.write(text).catch(() => services.crashReporter.reportError('database_write_failed'));
  return createAsyncStoragePersister({
    throttleTime: 0,
    storage: {
      async getItem() {
        const stored = await record.read();
        return stored.status === 'found' ? stored.value : null;
      },
      setItem: (_key, text) => writeText(text),
      removeItem: () => writeText(null),
    },
  });
}

/** Restores the saved responses. New ones are saved in one write, shortly after they arrive. */
export async function openResponseCache(core: CoreRuntime): Promise<ResponseCache> {
  const { appLifecycle, clock, crashReporter } = core.services;
  let cancelScheduledSave: CancelTimer | null = null;
  const queryClient = createQueryClient(crashReporter, () => {
    cancelScheduledSave ??= clock.startTimeout(() => void saveChanges(), SAVE_DELAY_MS);
  });
  const options = { queryClient, persister: await openPersister(core), buster: CACHE_FORMAT };

  async function saveChanges(): Promise<void> {
    if (cancelScheduledSave === null) {
      return;
    }
    cancelScheduledSave();
    cancelScheduledSave = null;
    const queries = selectQueriesToSave(queryClient, clock.getWallTimeMs());
    await persistQueryClientSave({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: (query) => queries.includes(query) },
    });
  }

  // Responses expire one by one, so the record as a whole has no maximum age.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() =>
    crashReporter.reportError('stored_state_unreadable'),
  );
  // The system can terminate a background app without notice.
  const unsubscribe = appLifecycle.subscribe(() => void saveChanges());

  return {
    queryClient,
    async dispose() {
      unsubscribe();
      await saveChanges();
      queryClient.clear();
    },
  };
}

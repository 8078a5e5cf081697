import { queryOptions, skipToken } from '@tanstack/react-query';

import type { ErrorCode } from '../../services/CrashReporter';
import type { Backend } from '../../services/NetworkServices';
import type { Services } from '../../services/Services';
import { isRecent } from './isRecent';
import { runWithTimeout } from './runWithTimeout';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      errorCode: ErrorCode;
      /** Exempts the response from the cache's age and size limits. */
      isKeptForever: boolean;
    };
  }
}

/** A cached response. React Query's own timestamps bypass the app's clock. */
export interface Fetched<Value> {
  value: Value;
  fetchedAtMs: number;
}

interface BackendQuery<Value> {
  queryKey: readonly string[];
  fetchValue(backend: Backend, signal: AbortSignal): Promise<Value>;
  refreshIntervalMs: number;
  errorCode: ErrorCode;
  isKeptForever?: boolean;
}

export function createBackendQuery<Value>(
  { clock, network: { backend } }: Services,
  {
    queryKey,
    fetchValue,
    refreshIntervalMs,
    errorCode,
    isKeptForever = false,
  }: BackendQuery<Value>,
) {
  return queryOptions({
    queryKey,
    meta: { errorCode, isKeptForever },
    queryFn:
      backend === null
        ? skipToken
        : async (): Promise<Fetched<Value>> => ({
            value: await runWithTimeout(clock, (signal) => fetchValue(backend, signal)),
            fetchedAtMs: clock.getWallTimeMs(),
          }),
    // Neither Infinity nor 0 makes React Query start a timer.
    staleTime: ({ state: { data } }) =>
      data && isRecent(data.fetchedAtMs, clock.getWallTimeMs(), refreshIntervalMs) ? Infinity : 0,
  });
}

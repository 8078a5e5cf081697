import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';
import { createBackendQuery } from '../online/backendQuery';
import { startForegroundTask } from '../online/startForegroundTask';

export function createConditionsQuery(services: Services) {
  return createBackendQuery(services, {
    queryKey: ['conditions'],
    fetchValue: ({ conditionsSource }, signal) => conditionsSource.fetchConditions(signal),
    refreshIntervalMs: 30 * 60_000,
    errorCode: 'conditions_fetch_failed',
    isKeptForever: true,
  });
}

/** Runs without the screen, so that recent values are on the device when the connection ends. */
export function startConditionsRefresh(services: Services, queryClient: QueryClient): Unsubscribe {
  return startForegroundTask(services, () => {
    if (services.network.backend !== null && services.connectivity.getState().isOnline) {
      // The query keeps the error for the screen, and the client reports it.
      queryClient.query(createConditionsQuery(services)).catch(() => undefined);
    }
  });
}

import type { DeparturesQuery } from '../../../contracts/departures';
import type { Services } from '../../services/Services';
import { createBackendQuery } from '../online/backendQuery';

export const REFRESH_INTERVAL_MS = 5 * 60_000;

export function createDeparturesQuery(services: Services, query: DeparturesQuery) {
  return createBackendQuery(services, {
    queryKey: ['departures', query.station, query.date],
    fetchValue: ({ departuresSource }, signal) => departuresSource.fetchDepartures(query, signal),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    errorCode: 'departures_fetch_failed',
  });
}

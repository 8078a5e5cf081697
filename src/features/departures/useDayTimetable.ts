import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listDepartures } from '../../../contracts/listDepartures';
import { useRuntime } from '../../app/useRuntime';
import { usePack } from '../content-pack/usePack';
import { useBackendStatus } from '../online/useBackendStatus';
import { createDeparturesQuery, REFRESH_INTERVAL_MS } from './departuresQuery';
import { type DayTimetable, selectTimetable } from './selectTimetable';

/** `failed` is `outdated` with a request that the user can repeat. */
export type Freshness = 'live' | 'checking' | 'outdated' | 'failed';

export interface DayTimetableResult extends DayTimetable {
  freshness: Freshness;
  retryRequest(): void;
}

/** Always returns departures: the cache's or the pack's, until the backend has answered. */
export function useDayTimetable(
  station: string,
  date: string,
  { isQueryEnabled = true } = {},
): DayTimetableResult {
  const { services } = useRuntime();
  const { clock, appLifecycle } = services;
  const { timetable, utcOffsets } = usePack().content;
  const isOnline = useBackendStatus() === 'online';
  const isForeground = useStore(appLifecycle, (state) => state.isForeground);
  const isEnabled = useIsFocused() && isForeground && isOnline && isQueryEnabled;

  const query = useQuery({
    ...createDeparturesQuery(services, { station, date }),
    enabled: isEnabled,
  });
  const { refetch } = query;
  useEffect(
    () => (isEnabled ? clock.startInterval(() => void refetch(), REFRESH_INTERVAL_MS) : undefined),
    [clock, isEnabled, refetch],
  );
  const packResponse = useMemo(
    () => listDepartures([timetable], utcOffsets, { station, date }),
    [timetable, utcOffsets, station, date],
  );
  const dayTimetable = selectTimetable(query.data, packResponse, clock.getWallTimeMs());

  function getFreshness(): Freshness {
    if (!isOnline) {
      return 'outdated';
    }
    if (query.isFetching) {
      return 'checking';
    }
    if (query.isError) {
      return 'failed';
    }
    return dayTimetable.fetchedAtMs === null ? 'outdated' : 'live';
  }

  return { ...dayTimetable, freshness: getFreshness(), retryRequest: () => void refetch() };
}

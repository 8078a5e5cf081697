import type { DeparturesResponse } from '../../../contracts/departures';
import type { Fetched } from '../online/backendQuery';
import { isRecent } from '../online/isRecent';
import { CACHE_MAX_AGE_MS } from '../online/responseCache';

export interface DayTimetable extends DeparturesResponse {
  /** The time of the backend's answer, or null for the pack's timetable. */
  fetchedAtMs: number | null;
}

/**
 * Prefers the backend's answer for 7 days. "No boats" from a backend that covers the date counts,
 * since the pack would show cancelled boats. Any other answer without that coverage yields.
 */
export function selectTimetable(
  fetched: Fetched<DeparturesResponse> | undefined,
  packResponse: DeparturesResponse,
  nowMs: number,
): DayTimetable {
  if (fetched === undefined || !isRecent(fetched.fetchedAtMs, nowMs, CACHE_MAX_AGE_MS)) {
    return { ...packResponse, fetchedAtMs: null };
  }
  const { value, fetchedAtMs } = fetched;
  const isUsable =
    value.isDateInTimetable || (value.departures.length > 0 && !packResponse.isDateInTimetable);
  return isUsable ? { ...value, fetchedAtMs } : { ...packResponse, fetchedAtMs: null };
}

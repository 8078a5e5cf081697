import { buildUtcOffsets } from '../../content/lake/buildUtcOffsets';
import { findStation } from '../../content/timetable/stations';
import type { DeparturesQuery, DeparturesResponse } from '../../contracts/departures';
import { listDepartures } from '../../contracts/listDepartures';
import type { Timetable } from '../../contracts/timetable';
import type { Database } from '../database/Database';

/** Resolves to null for an unknown station. */
export type DeparturesFinder = (query: DeparturesQuery) => Promise<DeparturesResponse | null>;

const SELECT_TIMETABLES = `
  SELECT id, CASE WHEN id = ANY ($1) THEN NULL ELSE content END AS content
  FROM timetables
  ORDER BY imported_at DESC`;

export function createDeparturesFinder(database: Database): DeparturesFinder {
  const utcOffsets = buildUtcOffsets();
  let timetablesById = new Map<string, Timetable>();

  /**
   * Asks PostgreSQL on every request, so an import applies at once. Only the timetables that are
   * not yet in memory are transferred.
   */
  async function loadTimetables(): Promise<Timetable[]> {
    const cached = timetablesById;
    const rows = await database.query<{ id: string; content: Timetable }>(SELECT_TIMETABLES, [
      [...cached.keys()],
    ]);
    timetablesById = new Map(rows.map(({ id, content }) => [id, cached.get(id) ?? content]));
    return [...timetablesById.values()];
  }

  return async (query) => {
    const response = listDepartures(await loadTimetables(), utcOffsets, query);
    return response.isStationInTimetable || findStation(query.station) ? response : null;
  };
}

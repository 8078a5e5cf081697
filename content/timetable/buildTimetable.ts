import type { PackPart } from '../pack/PackPart';

/** A null `gtfsPath` selects the sample timetable. */
export async function buildTimetable(
  _gtfsPath: string | null,
): Promise<PackPart<'stations' | 'timetable'>> {
  return { content: { stations: [], timetable: {} }, files: {} };
}

import type { PackPart } from '../pack/PackPart';
import { createSampleTimetable } from './sampleTimetable';
import { STATIONS } from './stations';

/** A null `gtfsPath` selects the sample timetable. */
export async function buildTimetable(
  _gtfsPath: string | null,
): Promise<PackPart<'stations' | 'timetable'>> {
  return { content: { stations: STATIONS, timetable: createSampleTimetable() }, files: {} };
}

import type { PackPart } from '../pack/PackPart';
import { readGtfsTimetable } from './gtfs/readGtfsTimetable';
import { createSampleTimetable } from './sampleTimetable';
import { STATIONS } from './stations';

/** A null `gtfsPath` selects the sample timetable. */
export async function buildTimetable(
  gtfsPath: string | null,
): Promise<PackPart<'stations' | 'timetable'>> {
  const timetable = gtfsPath === null ? createSampleTimetable() : await readGtfsTimetable(gtfsPath);
  return { content: { stations: STATIONS, timetable }, files: {} };
}

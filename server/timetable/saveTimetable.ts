import type { DatedTimetable } from '../../content/timetable/gtfs/readGtfsTimetable';
import type { Database } from '../database/Database';

/**
 * Replaces the earlier releases of the same timetable year, and keeps the other years. A release
 * that covers only part of an earlier one takes precedence on its own dates.
 */
export async function saveTimetable(database: Database, timetable: DatedTimetable): Promise<void> {
  const validity = [timetable.firstDate, timetable.lastDate];
  await database.ensureMigrated();
  await database.runTransaction(async (query) => {
    // Serialises concurrent imports. Readers are not blocked.
    await query('LOCK TABLE timetables IN EXCLUSIVE MODE');
    await query('DELETE FROM timetables WHERE first_date >= $1 AND last_date <= $2', validity);
    await query('INSERT INTO timetables (first_date, last_date, content) VALUES ($1, $2, $3)', [
      ...validity,
      JSON.stringify(timetable),
    ]);
  });
}

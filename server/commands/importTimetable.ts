import type { ProgressListener } from '../../content/timetable/gtfs/FeedArchive';
import { readGtfsTimetable } from '../../content/timetable/gtfs/readGtfsTimetable';
import { readDatabaseUrl } from '../config';
import { Database } from '../database/Database';
import { saveTimetable } from '../timetable/saveTimetable';
import { runCommand } from './runCommand';

const PROGRESS_STEP_PERCENT = 5;

/** Prints whole lines, which also read well in a scheduler's log. */
function createProgressPrinter(): ProgressListener {
  let previousLine = '';
  return (fileName, fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${String(percent).padStart(3)}% Reading ${fileName}`;
    if (line !== previousLine) {
      console.log(line);
      previousLine = line;
    }
  };
}

runCommand(async () => {
  const [feedPath, ...extraArguments] = process.argv.slice(2);
  if (feedPath === undefined || feedPath.startsWith('-') || extraArguments.length > 0) {
    throw new Error('Usage: npm run timetable:import -- FEED.zip');
  }
  const database = new Database(readDatabaseUrl(process.env));
  // Reports a wrong DATABASE_URL before the minutes that the national feed takes to read.
  await database.ensureMigrated();

  const timetable = await readGtfsTimetable(feedPath, createProgressPrinter()).catch(
    (error: Error) => {
      throw new Error(`Feed refused; the timetable is unchanged. ${error.message}`);
    },
  );
  await saveTimetable(database, timetable);
  await database.close();

  const { firstDate, lastDate, patterns, stationNames } = timetable;
  const tripCount = patterns.flatMap((pattern) => pattern.trips).length;
  const stationCount = Object.keys(stationNames).length;
  console.log(
    `Imported ${tripCount} trips at ${stationCount} stations, valid ${firstDate} to ${lastDate}`,
  );
});

import { createProgressPrinter } from '../../cli/createProgressPrinter';
import { runCommand } from '../../cli/runCommand';
import { readGtfsTimetable } from '../../content/timetable/gtfs/readGtfsTimetable';
import { readDatabaseUrl } from '../config';
import { Database } from '../database/Database';
import { saveTimetable } from '../timetable/saveTimetable';

async function importFeed(database: Database, feedPath: string): Promise<void> {
  // Reports a wrong DATABASE_URL before the minutes that the national feed takes to read.
  await database.ensureMigrated();

  const printProgress = createProgressPrinter(console.log, Date.now);
  const timetable = await readGtfsTimetable(feedPath, (fileName, fraction) =>
    printProgress(`Reading ${fileName}`, `${Math.floor(fraction * 100)}% of the feed`),
  ).catch((error: Error) => {
    throw new Error(`Feed refused; the timetable is unchanged. ${error.message}`);
  });
  await saveTimetable(database, timetable);

  const { firstDate, lastDate, patterns, stationNames } = timetable;
  const tripCount = patterns.flatMap((pattern) => pattern.trips).length;
  const stationCount = Object.keys(stationNames).length;
  console.log(
    `Imported ${tripCount} trips at ${stationCount} stations, valid ${firstDate} to ${lastDate}`,
  );
}

runCommand(async () => {
  const [feedPath, ...extraArguments] = process.argv.slice(2);
  if (feedPath === undefined || feedPath.startsWith('-') || extraArguments.length > 0) {
    throw new Error('Usage: npm run timetable:import -- FEED.zip');
  }
  const database = new Database(readDatabaseUrl(process.env));
  await importFeed(database, feedPath).finally(() => database.close());
});

import type { Pattern, Timetable } from '../../../contracts/timetable';
import { FeedArchive, type ProgressListener } from './FeedArchive';
import { readCalendar } from './readCalendar';
import { type LakeTrip, readLakeTrips } from './readLakeTrips';
import { getStationKey, scheduleTrip } from './scheduleTrip';

export type DatedTimetable = Timetable & { firstDate: string; lastDate: string };

/** Removes the suffixes that only tell a pier from a railway station or another canton's town. */
function shortenStopName(stopName: string): string {
  return stopName.replace(/( [A-Z]{2})? \((See|Fähre)\)$/, '');
}

function collectStationNames(trips: LakeTrip[]): Timetable['stationNames'] {
  return Object.fromEntries(
    trips
      .flatMap((trip) => trip.stopTimes)
      .map((stopTime) => [getStationKey(stopTime), shortenStopName(stopTime.stop.stop_name)]),
  );
}

function groupIntoPatterns(trips: LakeTrip[], getServiceIndex: (trip: LakeTrip) => number) {
  const patterns = new Map<string, Pattern>();
  for (const trip of trips) {
    const { calls, startTimesS } = scheduleTrip(trip);
    const finalStopName = trip.stopTimes.at(-1)?.stop.stop_name ?? '';
    const headsign = shortenStopName(trip.trip_headsign || finalStopName);
    const key = JSON.stringify([trip.line, headsign, calls]);
    const pattern = patterns.get(key) ?? { line: trip.line, headsign, calls, trips: [] };
    for (const startS of startTimesS) {
      pattern.trips.push([getServiceIndex(trip), startS]);
    }
    patterns.set(key, pattern);
  }
  return [...patterns.values()];
}

/** Streams a GTFS zip and returns the lake's boats. An error names the file and the cause. */
export async function readGtfsTimetable(
  gtfsPath: string,
  onProgress?: ProgressListener,
): Promise<DatedTimetable> {
  const archive = await FeedArchive.open(gtfsPath, onProgress);
  try {
    const trips = await readLakeTrips(archive);
    const serviceIds = new Set(trips.map((trip) => trip.service_id));
    const { firstDate, lastDate, daysByServiceId } = await readCalendar(archive, serviceIds);
    const services = [...new Set(daysByServiceId.values())];
    const patterns = groupIntoPatterns(trips, (trip) =>
      services.indexOf(daysByServiceId.get(trip.service_id) ?? ''),
    );
    return { firstDate, lastDate, stationNames: collectStationNames(trips), services, patterns };
  } finally {
    archive.close();
  }
}

import { findStation } from '../stations';
import type { FeedArchive } from './FeedArchive';
import { readTable } from './readTable';
import { FREQUENCIES, ROUTES, type Row, STOP_TIMES, STOPS, TRIPS } from './tables';

export type StopTime = Row<typeof STOP_TIMES> & { stop: Row<typeof STOPS> };

export interface LakeTrip extends Row<typeof TRIPS> {
  line: string;
  /** In calling order. */
  stopTimes: StopTime[];
  frequencies: Row<typeof FREQUENCIES>[];
}

/** Plain GTFS has 4 for a ferry. The extended types have 1000 to 1099 and 1200. */
function isBoatRoute({ route_type: type }: Row<typeof ROUTES>): boolean {
  return type === 4 || (type >= 1_000 && type < 1_100) || type === 1_200;
}

async function readBoatTrips(archive: FeedArchive): Promise<Map<string, LakeTrip>> {
  const routes = (await readTable(archive, ROUTES)).filter(isBoatRoute);
  if (routes.length === 0) {
    throw new Error('The feed has no boats: routes.txt has no route_type 4, 10xx or 1200');
  }
  const lines = new Map(
    routes.map((route) => [route.route_id, route.route_short_name || route.route_long_name]),
  );
  const trips = new Map<string, LakeTrip>();
  for (const trip of await readTable(archive, TRIPS, { column: 'route_id', values: lines })) {
    if (trips.has(trip.trip_id)) {
      throw new Error(`trips.txt repeats trip_id "${trip.trip_id}"`);
    }
    const line = lines.get(trip.route_id) ?? '';
    trips.set(trip.trip_id, { ...trip, line, stopTimes: [], frequencies: [] });
  }
  return trips;
}

async function addStopTimes(archive: FeedArchive, trips: Map<string, LakeTrip>): Promise<void> {
  const stopTimes = await readTable(archive, STOP_TIMES, { column: 'trip_id', values: trips });
  const stopIds = new Set(stopTimes.map((stopTime) => stopTime.stop_id));
  const stopRows = await readTable(archive, STOPS, { column: 'stop_id', values: stopIds });
  const stops = new Map(stopRows.map((stop) => [stop.stop_id, stop]));

  stopTimes.sort((first, second) => first.stop_sequence - second.stop_sequence);
  for (const stopTime of stopTimes) {
    const stop = stops.get(stopTime.stop_id);
    if (stop === undefined) {
      throw new Error(`stops.txt lacks stop_id "${stopTime.stop_id}" of stop_times.txt`);
    }
    trips.get(stopTime.trip_id)?.stopTimes.push({ ...stopTime, stop });
  }
}

/** Reads the boat trips that call at one of the lake's stations. */
export async function readLakeTrips(archive: FeedArchive): Promise<LakeTrip[]> {
  const trips = await readBoatTrips(archive);
  await addStopTimes(archive, trips);
  for (const row of await readTable(archive, FREQUENCIES, { column: 'trip_id', values: trips })) {
    trips.get(row.trip_id)?.frequencies.push(row);
  }

  const lakeTrips = [...trips.values()].filter(({ stopTimes }) =>
    stopTimes.some(({ stop }) => findStation(stop.didok) !== undefined),
  );
  if (lakeTrips.length === 0) {
    throw new Error('The feed has no boats that call at a station of Lake Lucerne');
  }

  // A spreadsheet cuts stop_times.txt off at its row limit, which leaves a well-formed file.
  const lakeRouteIds = new Set(lakeTrips.map((trip) => trip.route_id));
  for (const trip of trips.values()) {
    if (lakeRouteIds.has(trip.route_id) && trip.stopTimes.length === 0) {
      throw new Error(`stop_times.txt has no row for trip_id "${trip.trip_id}"`);
    }
  }
  return lakeTrips;
}

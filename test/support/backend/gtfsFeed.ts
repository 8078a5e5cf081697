import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { createTemporaryDirectory } from '../createTemporaryDirectory';

export const LUCERNE = '8508492';
export const WEGGIS = '8508463';
export const VITZNAU = '8508464';

/** The text of each file. Null omits the file. */
export type FeedFiles = Record<string, string | null>;

export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

/** A daily boat from Lucerne at 09:12 in 2026, beside a boat on Lake Zug and a bus. */
export const FEED_FILES = {
  'routes.txt': `route_id,route_short_name,route_type
lake,3600,1000
zug,3660,1000
bus,502,700`,
  'trips.txt': `route_id,service_id,trip_id,trip_headsign
lake,daily,boat,Vitznau (See)
zug,daily,zug-boat,Arth
bus,daily,bus,Vitznau`,
  'stops.txt': `stop_id,stop_name,didok,platform_code
lucerne,Luzern Bahnhofquai,${LUCERNE},1
weggis,Weggis,${WEGGIS},
vitznau,Vitznau (See),${VITZNAU},
zug,Zug Bahnhofsteg,8502251,
arth,Arth am See,8505060,`,
  'stop_times.txt': `${STOP_TIMES_HEADER}
boat,09:12:00,09:12:00,lucerne,1
boat,09:50:00,09:53:00,weggis,2
boat,10:09:00,10:09:00,vitznau,3
zug-boat,09:00:00,09:00:00,zug,1
zug-boat,10:00:00,10:00:00,arth,2
bus,08:00:00,08:00:00,weggis,1
bus,08:10:00,08:10:00,vitznau,2`,
  'calendar.txt': `${CALENDAR_HEADER}
daily,1,1,1,1,1,1,1,20251214,20261212`,
};

export function zipFeed(overrides: FeedFiles = {}): Uint8Array {
  const entries = Object.entries<string | null>({ ...FEED_FILES, ...overrides }).flatMap(
    ([fileName, content]) => (content === null ? [] : [[fileName, strToU8(content)] as const]),
  );
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: '2026-01-01' });
}

/** Returns the path of a temporary file with `bytes`. */
export function writeFeedBytes(bytes: Uint8Array): string {
  const feedPath = join(createTemporaryDirectory(), 'feed.zip');
  writeFileSync(feedPath, bytes);
  return feedPath;
}

export function writeGtfsFeed(overrides: FeedFiles = {}): string {
  return writeFeedBytes(zipFeed(overrides));
}

import { zipSync } from 'fflate';

import {
  FEED_FILES,
  type FeedFiles,
  STOP_TIMES_HEADER,
  writeFeedBytes,
  writeGtfsFeed,
  zipFeed,
} from '../../../test/support/backend/gtfsFeed';
import { readGtfsTimetable } from './readGtfsTimetable';

function editFile(fileName: keyof typeof FEED_FILES, text: string, replacement: string): FeedFiles {
  return { [fileName]: FEED_FILES[fileName].replaceAll(text, replacement) };
}

const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';

test.each<[string, FeedFiles]>([
  ['The feed has no stop_times.txt', { 'stop_times.txt': null }],
  ['The feed has more than one trips.txt', { 'old/trips.txt': FEED_FILES['trips.txt'] }],
  ['stops.txt is empty', { 'stops.txt': '' }],
  ['calendar_dates.txt is empty', { 'calendar_dates.txt': '' }],
  [
    'frequencies.txt has CR line ends',
    { 'frequencies.txt': `${FREQUENCIES_HEADER},exact_times\rboat,8:00:00,9:00:00,1800,1` },
  ],
  ['row 3: stop_name is ""', editFile('stops.txt', 'Weggis', '')],
  ['stops.txt has no column didok', editFile('stops.txt', 'didok', 'stop_code')],
  ['routes.txt has no column route_id', editFile('routes.txt', ',', ';')],
  ['The feed has no boats: routes.txt', editFile('routes.txt', '1000', '700')],
  ['no boats that call at a station', editFile('routes.txt', '3600,1000', '3600,700')],
  ['no boats that run between', editFile('calendar.txt', '1,1,1,1,1,1,1', '0,0,0,0,0,0,0')],
  ['Neither calendar.txt nor calendar_dates.txt has "daily"', { 'calendar.txt': null }],
  ['end_date is "20261312"', editFile('calendar.txt', '20261212', '20261312')],
  [
    'end_date is "20251213". Expected a date on or after start_date',
    editFile('calendar.txt', '20261212', '20251213'),
  ],
  ['expected 1 to 3660 days', editFile('calendar.txt', '20261212', '99991231')],
  ['row 3: arrival_time is "9.50"', editFile('stop_times.txt', '09:50:00', '9.50')],
  ['row 8 has 3 fields; expected 5', editFile('stop_times.txt', '0,vitznau,2', '')],
  ['row 5: Quoted field unterminated', editFile('stop_times.txt', 'zug,1', '"zug,1')],
  ['stops.txt lacks stop_id "weggis"', editFile('stops.txt', 'weggis,', 'other,')],
  ['trips.txt repeats trip_id "boat"', editFile('trips.txt', 'zug-boat', 'boat')],
  ['no row for trip_id "cut"', editFile('trips.txt', 'zug,daily,zug-boat', 'lake,daily,cut')],
  ['"boat" repeats a stop_sequence', editFile('stop_times.txt', 'weggis,2', 'weggis,1')],
  ['"boat" has decreasing times', editFile('stop_times.txt', '10:09:00', '00:09:00')],
  ['"boat" runs past 48:00:00', editFile('stop_times.txt', '10:09:00', '48:00:01')],
  [
    '"boat" has fewer than 2 timed calls',
    { 'stop_times.txt': `${STOP_TIMES_HEADER}\nboat,09:12:00,09:12:00,lucerne,1` },
  ],
  ['headway_secs is "0"', { 'frequencies.txt': `${FREQUENCIES_HEADER}\nboat,8:00:00,9:00:00,0` }],
  [
    'end_time is "1:00:00". Expected a time after start_time',
    { 'frequencies.txt': `${FREQUENCIES_HEADER}\nboat,22:00:00,1:00:00,1800` },
  ],
  [
    'runs past 48:00:00',
    { 'frequencies.txt': `${FREQUENCIES_HEADER}\nboat,8:00:00,999999999:00:00,60` },
  ],
  [
    'row 2 exceeds 1000000 characters',
    { 'stop_times.txt': `${STOP_TIMES_HEADER}\n"${'boat,\n'.repeat(200_000)}` },
  ],
])('a broken feed is refused with: %s', async (message, overrides) => {
  await expect(readGtfsTimetable(writeGtfsFeed(overrides))).rejects.toThrow(message);
});

test.each([
  ['an HTML page', Buffer.from('<html>Please sign in</html>')],
  ['a truncated download', zipFeed().subarray(0, 500)],
])('%s is refused', async (_name, bytes) => {
  await expect(readGtfsTimetable(writeFeedBytes(bytes))).rejects.toThrow('as a zip file');
});

test('a changed byte that still parses is refused', async () => {
  const bytes = Buffer.from(zipFeed());
  bytes.write('09:52', bytes.indexOf('09:53'));
  await expect(readGtfsTimetable(writeFeedBytes(bytes))).rejects.toThrow('CRC-32');
});

test('a file that is not UTF-8 is refused', async () => {
  const bytes = zipSync({ 'routes.txt': Buffer.from('route_id,route_type\nFähre,4', 'latin1') });
  await expect(readGtfsTimetable(writeFeedBytes(bytes))).rejects.toThrow(/routes.txt.*utf-8/);
});

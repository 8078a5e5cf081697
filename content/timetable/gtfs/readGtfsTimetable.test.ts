import { listDepartures } from '../../../contracts/listDepartures';
import { timetableSchema } from '../../../contracts/timetable';
import {
  CALENDAR_HEADER,
  FEED_FILES,
  type FeedFiles,
  LUCERNE,
  STOP_TIMES_HEADER,
  VITZNAU,
  WEGGIS,
  writeGtfsFeed,
} from '../../../test/support/backend/gtfsFeed';
import { buildUtcOffsets } from '../../lake/buildUtcOffsets';
import { readGtfsTimetable } from './readGtfsTimetable';

const utcOffsets = buildUtcOffsets();

async function readDepartures(overrides: FeedFiles, station = LUCERNE, date = '2026-07-15') {
  const timetable = await readGtfsTimetable(writeGtfsFeed(overrides));
  return listDepartures([timetable], utcOffsets, { station, date }).departures;
}

async function readTimes(...args: Parameters<typeof readDepartures>): Promise<string[]> {
  return (await readDepartures(...args)).map(({ departureTime }) => departureTime.slice(11, 16));
}

function createFeedWithCallTypes(pickupType: string, dropOffType: string): FeedFiles {
  return {
    'stop_times.txt': `${STOP_TIMES_HEADER},pickup_type,drop_off_type
boat,09:12:00,09:12:00,lucerne,1,,
boat,09:50:00,09:53:00,weggis,2,${pickupType},${dropOffType}
boat,10:09:00,10:09:00,vitznau,3,,`,
  };
}

test('a trip becomes a departure with shortened names', async () => {
  expect(await readDepartures({})).toEqual([
    {
      departureTime: '2026-07-15T09:12:00+02:00',
      line: '3600',
      headsign: 'Vitznau',
      pier: '1',
      followingCalls: [
        { stationKey: WEGGIS, stationName: 'Weggis', arrivalTime: '2026-07-15T09:50:00+02:00' },
        { stationKey: VITZNAU, stationName: 'Vitznau', arrivalTime: '2026-07-15T10:09:00+02:00' },
      ],
    },
  ]);
});

test("another lake's boats are dropped", async () => {
  const { stationNames } = await readGtfsTimetable(writeGtfsFeed());
  expect(Object.keys(stationNames)).toEqual([WEGGIS, VITZNAU, LUCERNE]);
});

test('a bus that stops at a boat station is dropped', async () => {
  expect(await readTimes({}, WEGGIS)).toEqual(['09:53']);
});

test("plain GTFS's route type 4 is a boat", async () => {
  const routes = FEED_FILES['routes.txt'].replaceAll('1000', '4');
  expect(await readTimes({ 'routes.txt': routes })).toEqual(['09:12']);
});

test('the final stop stands in for a missing headsign', async () => {
  const trips = 'route_id,service_id,trip_id\nlake,daily,boat';
  expect(await readDepartures({ 'trips.txt': trips })).toMatchObject([{ headsign: 'Vitznau' }]);
});

test('a new pier on a trip of the lake keeps its name', async () => {
  const stops = FEED_FILES['stops.txt'].replace(`Weggis,${WEGGIS}`, 'Lützelau (See),8599999');
  const [{ followingCalls }] = await readDepartures({ 'stops.txt': stops });
  expect(followingCalls[0]).toMatchObject({ stationKey: '8599999', stationName: 'Lützelau' });
});

test.each([
  ['1', []],
  ['3', ['09:53']],
])('pickup_type %s gives the departures %j', async (pickupType, expected) => {
  expect(await readTimes(createFeedWithCallTypes(pickupType, '0'), WEGGIS)).toEqual(expected);
});

test.each([
  ['1', [VITZNAU]],
  ['3', [WEGGIS, VITZNAU]],
])('drop_off_type %s gives the following calls %j', async (dropOffType, expected) => {
  const [{ followingCalls }] = await readDepartures(createFeedWithCallTypes('0', dropOffType));
  expect(followingCalls.map((call) => call.stationKey)).toEqual(expected);
});

test('a call without times is omitted', async () => {
  const stopTimes = FEED_FILES['stop_times.txt'].replace('09:50:00,09:53:00', ',');
  expect(await readTimes({ 'stop_times.txt': stopTimes }, WEGGIS)).toEqual([]);
});

test('a frequency repeats the trip until before its end time', async () => {
  const frequencies = 'trip_id,start_time,end_time,headway_secs\nboat,08:00:00,09:00:00,1800';
  expect(await readTimes({ 'frequencies.txt': frequencies }, WEGGIS)).toEqual(['08:41', '09:11']);
});

test.each([
  ['2026-07-13', ['09:12']],
  ['2026-07-14', []],
  ['2026-07-15', ['09:12']],
  ['2026-07-20', []],
])('a Monday service with exceptions gives on %s the departures %j', async (date, expected) => {
  const calendar = {
    'calendar.txt': `${CALENDAR_HEADER}\ndaily,1,0,0,0,0,0,0,20260101,20261231`,
    'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20260715,1\ndaily,20260720,2',
  };
  expect(await readTimes(calendar, LUCERNE, date)).toEqual(expected);
});

test('calendar_dates.txt alone defines a service', async () => {
  const dates = 'service_id,date,exception_type\ndaily,20260715,1';
  expect(await readTimes({ 'calendar.txt': null, 'calendar_dates.txt': dates })).toEqual(['09:12']);
});

test('the timetable ends on its last service date', async () => {
  const timetable = await readGtfsTimetable(writeGtfsFeed());
  expect(timetableSchema.parse(timetable).lastDate).toBe('2026-12-12');
});

test('feed_info.txt sets the validity', async () => {
  const feedPath = writeGtfsFeed({
    'feed_info.txt': 'feed_start_date,feed_end_date\n20260401,20261031',
  });
  expect(await readGtfsTimetable(feedPath)).toMatchObject({
    firstDate: '2026-04-01',
    lastDate: '2026-10-31',
  });
});

test('progress rises to 1', async () => {
  const fractions: number[] = [];
  await readGtfsTimetable(writeGtfsFeed(), (_fileName, fraction) => fractions.push(fraction));
  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

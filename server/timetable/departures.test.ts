import { departuresResponseSchema } from '../../contracts/departures';
import {
  FEED_FILES,
  type FeedFiles,
  LUCERNE,
  writeGtfsFeed,
} from '../../test/support/backend/gtfsFeed';
import { startTestBackend } from '../../test/support/backend/startTestBackend';

const ROTZLOCH = '8508482';

let backend: Awaited<ReturnType<typeof startTestBackend>>;

function requestDepartures(queryString: string): Promise<Response> {
  return fetch(`${backend.url}/api/departures?${queryString}`);
}

async function fetchDepartures(date: string, station = LUCERNE) {
  const response = await requestDepartures(`station=${station}&date=${date}`);
  return departuresResponseSchema.parse(await response.json());
}

async function fetchTimes(date: string): Promise<string[]> {
  const { departures } = await fetchDepartures(date);
  return departures.map(({ departureTime }) => departureTime.slice(11, 16));
}

function createRelease(time: string, validity = '20251214,20261212'): FeedFiles {
  return {
    'stop_times.txt': FEED_FILES['stop_times.txt'].replaceAll('09:12', time),
    'calendar.txt': FEED_FILES['calendar.txt'].replace('20251214,20261212', validity),
  };
}

describe('with an imported timetable', () => {
  beforeAll(async () => {
    backend = await startTestBackend();
    await backend.importFeed(writeGtfsFeed());
  });
  afterAll(() => backend.stop());

  test('departures have the Zurich offset', async () => {
    expect(await fetchDepartures('2026-07-15')).toMatchObject({
      departures: [{ departureTime: '2026-07-15T09:12:00+02:00', headsign: 'Vitznau' }],
      isDateInTimetable: true,
    });
  });

  test.each(['0000-01-01', '2026-12-13', '9999-12-31'])('%s is not covered', async (date) => {
    expect(await fetchDepartures(date)).toMatchObject({ departures: [], isDateInTimetable: false });
  });

  test('a station that the feed lacks is not covered', async () => {
    expect((await fetchDepartures('2026-07-15', ROTZLOCH)).isStationInTimetable).toBe(false);
  });

  test('departures may be cached for a minute', async () => {
    const { headers } = await requestDepartures(`station=${LUCERNE}&date=2026-07-15`);
    expect(headers.get('cache-control')).toBe('public, max-age=60');
  });

  test.each([
    ['date=2026-07-15', 400, 'station: Expected a 7-digit'],
    ['station=Luzern&date=2026-07-15', 400, 'station: Expected a 7-digit'],
    [`station=${LUCERNE}&station=${LUCERNE}&date=2026-07-15`, 400, 'station: Expected'],
    [`station=${LUCERNE}`, 400, 'date: Expected a calendar date'],
    [`station=${LUCERNE}&date=2026-02-29`, 400, 'date: Expected a calendar date'],
    ['station=8502251&date=2026-07-15', 404, 'station 8502251 is not a boat station'],
  ])('?%s is answered with %d', async (queryString, status, message) => {
    const response = await requestDepartures(queryString);
    expect([response.status, await response.text()]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
  });

  test('a refused feed leaves the timetable as it was', async () => {
    const result = await backend.importFeed(writeGtfsFeed({ 'stop_times.txt': null }));
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'Feed refused; the timetable is unchanged. The feed has no stop_times.txt\n',
    });
    expect(await fetchTimes('2026-07-15')).toEqual(['09:12']);
  });
});

describe('importing into a running server', () => {
  beforeEach(async () => {
    backend = await startTestBackend();
  });
  afterEach(() => backend.stop());

  test('before the first import no date is covered', async () => {
    expect((await fetchDepartures('2026-07-15')).isDateInTimetable).toBe(false);
  });

  test('the import shows its progress and its result', async () => {
    const { stdout } = await backend.importFeed(writeGtfsFeed());
    expect(stdout).toMatch(/Reading stop_times.txt: \d+%[^]*valid 2025-12-14 to 2026-12-12\n$/);
  });

  test('the next request sees a new release', async () => {
    await backend.importFeed(writeGtfsFeed());
    expect(await fetchTimes('2026-07-15')).toEqual(['09:12']);
    await backend.importFeed(writeGtfsFeed(createRelease('09:20')));
    expect(await fetchTimes('2026-07-15')).toEqual(['09:20']);
  });

  test('consecutive timetable years are both served', async () => {
    await Promise.all([
      backend.importFeed(writeGtfsFeed()),
      backend.importFeed(writeGtfsFeed(createRelease('09:30', '20261213,20271211'))),
    ]);
    expect(await fetchTimes('2026-12-12')).toEqual(['09:12']);
    expect(await fetchTimes('2026-12-13')).toEqual(['09:30']);
  });
});

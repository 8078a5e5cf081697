import { join } from 'node:path';

import type { DeparturesResponse } from '../../contracts/departures';
import { runToCompletion } from '../support/backend/spawnCommand';
import { startTestBackend } from '../support/backend/startTestBackend';
import { getReferencePath, readReferenceRows, REFERENCE_PACK_DIRECTORY } from './referenceData';

const rows = readReferenceRows('timetable', 'expected_departures.csv');
const queries = rows.map((row) => ({ station: row.didok, date: row.service_date }));

let backend: Awaited<ReturnType<typeof startTestBackend>>;
let apiResponses: DeparturesResponse[];

beforeAll(async () => {
  backend = await startTestBackend({ TZ: 'America/Los_Angeles' });
  await backend.importFeed(getReferencePath('sources', 'gtfs.zip'));
  apiResponses = [];
  for (const { station, date } of queries) {
    const response = await fetch(`${backend.url}/api/departures?station=${station}&date=${date}`);
    apiResponses.push(await response.json());
  }
});

afterAll(() => backend.stop());

function expectReferenceDepartures(responses: DeparturesResponse[]): void {
  const actualRows = responses.map(({ departures, isDateInTimetable }, index) => ({
    ...rows[index],
    isDateInTimetable,
    departure_times: departures.map(({ departureTime }) => departureTime.slice(11, 16)).join(' '),
  }));
  expect(rows).not.toEqual([]);
  expect(actualRows).toEqual(rows.map((row) => ({ ...row, isDateInTimetable: true })));
}

test('the API matches every expected row', () => {
  expectReferenceDepartures(apiResponses);
});

test.each(['Europe/Zurich', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s, the pack matches every expected row and the API',
  async (timeZone) => {
    const { stdout } = await runToCompletion(
      join(__dirname, 'printPackDepartures.ts'),
      [REFERENCE_PACK_DIRECTORY, JSON.stringify(queries)],
      { TZ: timeZone },
    );
    expectReferenceDepartures(JSON.parse(stdout));
    expect(JSON.parse(stdout)).toEqual(apiResponses);
  },
);

test("the GTFS reference's sample feed is refused, since it has no boats", async () => {
  const feedPath = getReferencePath('timetable', 'gtfs_reference_sample.zip');
  expect((await backend.importFeed(feedPath)).stderr).toContain('The feed has no boats');
});

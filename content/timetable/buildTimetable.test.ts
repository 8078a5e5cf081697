import { listDepartures } from '../../contracts/listDepartures';
import { packContentSchema } from '../../contracts/packContent';
import { LUCERNE, writeGtfsFeed } from '../../test/support/backend/gtfsFeed';
import { buildUtcOffsets } from '../lake/buildUtcOffsets';
import { buildTimetable } from './buildTimetable';
import { STATIONS } from './stations';

const partSchema = packContentSchema.pick({ stations: true, timetable: true });

test.each(['id', 'name', 'transitStopKey'] as const)('each station has its own %s', (field) => {
  expect(new Set(STATIONS.map((station) => station[field])).size).toBe(STATIONS.length);
});

test('the sample timetable has no last date', async () => {
  const { content } = await buildTimetable(null);
  expect(partSchema.parse(content).timetable.lastDate).toBeNull();
});

test.each(['2024-02-29', '2040-12-31'])('the sample timetable has boats on %s', async (date) => {
  const { content } = await buildTimetable(null);
  const query = { station: LUCERNE, date };
  expect(listDepartures([content.timetable], buildUtcOffsets(), query).departures).not.toEqual([]);
});

test("a feed's timetable ends on its last service date", async () => {
  const { content } = await buildTimetable(writeGtfsFeed());
  expect(partSchema.parse(content).timetable.lastDate).toBe('2026-12-12');
});

import { listDepartures } from '../../contracts/listDepartures';
import { timetableSchema } from '../../contracts/timetable';
import { LUCERNE } from '../../test/support/backend/gtfsFeed';
import { buildUtcOffsets } from '../lake/buildUtcOffsets';
import { createSampleTimetable } from './sampleTimetable';

const timetable = createSampleTimetable();

test('the sample timetable has no last date', () => {
  expect(timetableSchema.parse(timetable).lastDate).toBeNull();
});

test.each(['2024-02-29', '2040-12-31'])('the sample timetable has boats on %s', (date) => {
  const query = { station: LUCERNE, date };
  expect(listDepartures([timetable], buildUtcOffsets(), query).departures).not.toEqual([]);
});

import { toLakeTime } from '../../contracts/lakeTime';
import { buildUtcOffsets } from './buildUtcOffsets';

const utcOffsets = buildUtcOffsets();

test.each([
  ['2026-03-29T00:59:59Z', '2026-03-29', '01:59'],
  ['2026-03-29T01:00:00Z', '2026-03-29', '03:00'],
  ['2026-10-25T00:59:59Z', '2026-10-25', '02:59'],
  ['2026-10-25T01:00:00Z', '2026-10-25', '02:00'],
  ['2060-07-01T22:00:00Z', '2060-07-02', '00:00'],
])('%s is %s %s at the lake', (utcTime, date, time) => {
  expect(toLakeTime(Date.parse(utcTime), utcOffsets)).toEqual({ date, time });
});

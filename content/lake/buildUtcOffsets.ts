import { tzOffset, tzScan } from '@date-fns/tz';

import type { UtcOffsets } from '../../contracts/lakeTime';

const TIME_ZONE = 'Europe/Zurich';
const PERIOD = { start: new Date('2020-01-01T00:00:00Z'), end: new Date('2070-01-01T00:00:00Z') };

export function buildUtcOffsets(): UtcOffsets {
  return [
    { startMs: PERIOD.start.getTime(), offsetMinutes: tzOffset(TIME_ZONE, PERIOD.start) },
    ...tzScan(TIME_ZONE, PERIOD).map(({ date, offset }) => ({
      startMs: date.getTime(),
      offsetMinutes: offset,
    })),
  ];
}

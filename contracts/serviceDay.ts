import { addCalendarDays, getUtcOffsetMinutes, type UtcOffsets } from './lakeTime';
import type { Timetable } from './timetable';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The latest time of a call that `listServiceDays` looks back for. */
export const MAX_SERVICE_TIME_S = 48 * 3_600;

/** Includes the next date, whose service day starts at 23:00 when summer time begins. */
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1];

export interface ServiceDay {
  timetable: Timetable;
  /** The instant from which the day's GTFS times count. */
  startMs: number;
  isServiceRunning: (serviceIndex: number) => boolean;
}

/** Returns the first of `timetables` whose validity includes `date`. */
export function findTimetable(timetables: Timetable[], date: string): Timetable | undefined {
  return timetables.find(
    ({ firstDate, lastDate }) => (firstDate ?? date) <= date && date <= (lastDate ?? date),
  );
}

/** Returns the instant of 00:00 at the lake. The offset changes only at 01:00 UTC. */
export function getMidnightMs(date: string, utcOffsets: UtcOffsets): number {
  const utcMidnightMs = Date.parse(date);
  return utcMidnightMs - getUtcOffsetMinutes(utcMidnightMs, utcOffsets) * MINUTE_MS;
}

/** Returns noon minus 12 h, which is an hour off midnight on both daylight-saving days. */
function getServiceDayStartMs(date: string, utcOffsets: UtcOffsets): number {
  const utcMidnightMs = Date.parse(date);
  return utcMidnightMs - getUtcOffsetMinutes(utcMidnightMs + DAY_MS / 2, utcOffsets) * MINUTE_MS;
}

/** Lists the service days whose trips can call on the calendar day `date`. */
export function listServiceDays(
  timetables: Timetable[],
  utcOffsets: UtcOffsets,
  date: string,
): ServiceDay[] {
  return SERVICE_DAY_OFFSETS.flatMap((dayOffset) => {
    const serviceDate = addCalendarDays(date, dayOffset);
    const timetable = findTimetable(timetables, serviceDate);
    if (timetable === undefined) {
      return [];
    }
    const { firstDate, services } = timetable;
    const dayIndex = (Date.parse(serviceDate) - Date.parse(firstDate ?? serviceDate)) / DAY_MS;
    return {
      timetable,
      startMs: getServiceDayStartMs(serviceDate, utcOffsets),
      isServiceRunning: (serviceIndex) => services[serviceIndex]?.[dayIndex] === '1',
    };
  });
}

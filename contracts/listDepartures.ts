import type { Departure, DeparturesQuery, DeparturesResponse } from './departures';
import { findPatterns } from './findPatterns';
import { formatLakeDateTime } from './formatLakeDateTime';
import { addCalendarDays, type UtcOffsets } from './lakeTime';
import { findTimetable, getMidnightMs, listServiceDays, type ServiceDay } from './serviceDay';
import type { Pattern, Timetable } from './timetable';

/** One trip leaving the station on one service day. */
interface Boarding {
  timetable: Timetable;
  pattern: Pattern;
  callIndex: number;
  pier: string | null;
  tripStartMs: number;
  departureMs: number;
}

function listBoardings(
  { timetable, startMs, isServiceRunning }: ServiceDay,
  station: string,
): Boarding[] {
  const patterns = findPatterns(timetable, station);
  const boardings: Boarding[] = [];
  for (const pattern of patterns) {
    pattern.calls.forEach(([stationKey, pier, , departureS], callIndex) => {
      if (stationKey !== station || departureS === null) {
        return;
      }
      for (const [serviceIndex, startS] of pattern.trips) {
        if (isServiceRunning(serviceIndex)) {
          const tripStartMs = startMs + startS * 1_000;
          const departureMs = tripStartMs + departureS * 1_000;
          boardings.push({ timetable, pattern, callIndex, pier, tripStartMs, departureMs });
        }
      }
    });
  }
  return boardings;
}

function toDeparture(boarding: Boarding, utcOffsets: UtcOffsets): Departure {
  const { timetable, pattern, callIndex, pier, tripStartMs, departureMs } = boarding;
  const followingCalls = [];
  for (const [stationKey, , arrivalS] of pattern.calls.slice(callIndex + 1)) {
    if (arrivalS !== null) {
      followingCalls.push({
        stationKey,
        stationName: timetable.stationNames[stationKey] ?? stationKey,
        arrivalTime: formatLakeDateTime(tripStartMs + arrivalS * 1_000, utcOffsets),
      });
    }
  }
  return {
    departureTime: formatLakeDateTime(departureMs, utcOffsets),
    line: pattern.line,
    headsign: pattern.headsign,
    pier,
    followingCalls,
  };
}

/** The feed lists some sailings under two trip ids. Boats with different calls both stay. */
function removeDuplicates(departures: Departure[]): Departure[] {
  const entries = departures.map((departure) => {
    const { departureTime, line, followingCalls } = departure;
    const stationKeys = followingCalls.map((call) => call.stationKey);
    return [[departureTime, line, ...stationKeys].join(), departure] as const;
  });
  return [...new Map(entries).values()];
}

/**
 * Lists a station's departures on a calendar day at the lake. The app passes the pack's timetable,
 * and the server every imported one. Where two cover a service date, the first applies.
 */
export function listDepartures(
  timetables: Timetable[],
  utcOffsets: UtcOffsets,
  { station, date }: DeparturesQuery,
): DeparturesResponse {
  const dayStartMs = getMidnightMs(date, utcOffsets);
  const dayEndMs = getMidnightMs(addCalendarDays(date, 1), utcOffsets);
  const departures = listServiceDays(timetables, utcOffsets, date)
    .flatMap((serviceDay) => listBoardings(serviceDay, station))
    .filter(({ departureMs }) => dayStartMs <= departureMs && departureMs < dayEndMs)
    .sort((first, second) => first.departureMs - second.departureMs)
    .map((boarding) => toDeparture(boarding, utcOffsets));

  const hasStation = ({ stationNames }: Timetable) => station in stationNames;
  const timetable = findTimetable(timetables, date);
  return {
    departures: removeDuplicates(departures),
    isDateInTimetable: timetable !== undefined && hasStation(timetable),
    isStationInTimetable: timetables.some(hasStation),
  };
}

import { z } from 'zod';

import { transitStopKeySchema } from './station';

/** A time with the offset that applies at the lake, such as `2026-07-15T14:35:00+02:00`. */
const lakeDateTimeSchema = z.iso.datetime({ offset: true });

/** The query string of `GET /api/departures`. */
export const departuresQuerySchema = z.object({
  station: transitStopKeySchema,
  /** A calendar day at the lake. */
  date: z.iso.date('Expected a calendar date as YYYY-MM-DD'),
});
export type DeparturesQuery = z.infer<typeof departuresQuerySchema>;

const followingCallSchema = z.object({
  stationKey: z.string(),
  stationName: z.string(),
  arrivalTime: lakeDateTimeSchema,
});

const departureSchema = z.object({
  departureTime: lakeDateTimeSchema,
  line: z.string(),
  headsign: z.string(),
  pier: z.string().nullable(),
  /** The later calls at which passengers can alight. A round trip ends at the station itself. */
  followingCalls: z.array(followingCallSchema),
});
export type Departure = z.infer<typeof departureSchema>;

/** The response of `GET /api/departures`. */
export const departuresResponseSchema = z.object({
  /** In chronological order. */
  departures: z.array(departureSchema),
  /**
   * True if the timetable covers the station on the date, so an empty list means "no boats". If
   * false, the list holds at most the boats of the last covered day that leave after midnight.
   */
  isDateInTimetable: z.boolean(),
  /** False if no trip calls at the station on any date. Boats outside the feed may still call. */
  isStationInTimetable: z.boolean(),
});
export type DeparturesResponse = z.infer<typeof departuresResponseSchema>;

import { z } from 'zod';

const offsetSecondsSchema = z.int().nonnegative();

/**
 * `[stationKey, pier, arrivalS, departureS]`, with times in seconds after the trip's start.
 * `arrivalS` is null where passengers cannot alight, and `departureS` where they cannot board.
 * Calls and trips are tuples because the app parses the timetable at every start.
 */
const callSchema = z.tuple([
  z.string().min(1),
  z.string().nullable(),
  offsetSecondsSchema.nullable(),
  offsetSecondsSchema.nullable(),
]);
export type Call = z.infer<typeof callSchema>;

/** `[serviceIndex, startS]`. As in GTFS, `startS` counts from noon minus 12 h of the service date. */
const tripSchema = z.tuple([z.int().nonnegative(), offsetSecondsSchema]);

/** The trips that share a line, a headsign, the calls and the travel times. */
const patternSchema = z.object({
  line: z.string(),
  headsign: z.string(),
  calls: z.array(callSchema),
  trips: z.array(tripSchema),
});
export type Pattern = z.infer<typeof patternSchema>;

export const timetableSchema = z.object({
  /** The first and last service date. Both are null in the sample, whose trips run every day. */
  firstDate: z.iso.date().nullable(),
  lastDate: z.iso.date().nullable(),
  /** The stations that the timetable covers, by `transitStopKey`. */
  stationNames: z.record(z.string(), z.string()),
  /** Per service, one character for each day from `firstDate`: `1` if it runs, otherwise `0`. */
  services: z.array(z.string().regex(/^[01]*$/)),
  patterns: z.array(patternSchema),
});
export type Timetable = z.infer<typeof timetableSchema>;

import { z } from 'zod';

const idSchema = z.string().min(1, 'Expected an id');
const optionalTextSchema = z.string().default('');
const integerSchema = z.string().regex(/^\d+$/, 'Expected an integer').transform(Number);
const flagSchema = z.enum(['0', '1']).transform((flag) => flag === '1');

/** Converts `YYYYMMDD` to `YYYY-MM-DD`. */
const dateSchema = z
  .string()
  .regex(/^\d{8}$/, 'Expected YYYYMMDD')
  .transform((text) => `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`)
  .pipe(z.iso.date('Expected a calendar date'));

/** Converts `HH:MM:SS` to seconds. The hours may exceed 23. */
const timeSchema = z
  .string()
  .regex(/^\d+:[0-5]\d:[0-5]\d$/, 'Expected HH:MM:SS')
  .transform((text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0));

/** Reads an empty field as null. */
function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

const callTypeSchema = z.enum(['', '0', '1', '2', '3']).default('');

export const ROUTES = {
  fileName: 'routes.txt',
  rowSchema: z.object({
    route_id: idSchema,
    route_type: integerSchema,
    route_short_name: optionalTextSchema,
    route_long_name: optionalTextSchema,
  }),
};

export const TRIPS = {
  fileName: 'trips.txt',
  rowSchema: z.object({
    route_id: idSchema,
    service_id: idSchema,
    trip_id: idSchema,
    trip_headsign: optionalTextSchema,
  }),
};

export const STOP_TIMES = {
  fileName: 'stop_times.txt',
  rowSchema: z.object({
    trip_id: idSchema,
    stop_id: idSchema,
    stop_sequence: integerSchema,
    arrival_time: allowEmpty(timeSchema),
    departure_time: allowEmpty(timeSchema),
    pickup_type: callTypeSchema,
    drop_off_type: callTypeSchema,
  }),
};

export const STOPS = {
  fileName: 'stops.txt',
  rowSchema: z.object({
    stop_id: idSchema,
    stop_name: z.string().min(1, 'Expected a name'),
    didok: z.string().regex(/^\d*$/, 'Expected a station number'),
    platform_code: optionalTextSchema,
  }),
};

export const FREQUENCIES = {
  fileName: 'frequencies.txt',
  isOptional: true,
  rowSchema: z
    .object({
      trip_id: idSchema,
      start_time: timeSchema,
      end_time: timeSchema,
      headway_secs: integerSchema.pipe(z.number().min(60, 'Expected at least 60')),
    })
    .refine((row) => row.start_time < row.end_time, {
      path: ['end_time'],
      error: 'Expected a time after start_time; write those after midnight as 24:00:00+',
    }),
};

export const CALENDAR = {
  fileName: 'calendar.txt',
  isOptional: true,
  rowSchema: z
    .object({
      service_id: idSchema,
      monday: flagSchema,
      tuesday: flagSchema,
      wednesday: flagSchema,
      thursday: flagSchema,
      friday: flagSchema,
      saturday: flagSchema,
      sunday: flagSchema,
      start_date: dateSchema,
      end_date: dateSchema,
    })
    .refine((row) => row.start_date <= row.end_date, {
      path: ['end_date'],
      error: 'Expected a date on or after start_date',
    }),
};

export const CALENDAR_DATES = {
  fileName: 'calendar_dates.txt',
  isOptional: true,
  rowSchema: z.object({
    service_id: idSchema,
    date: dateSchema,
    exception_type: z.enum(['1', '2']).transform((type) => (type === '1' ? 'added' : 'removed')),
  }),
};

export const FEED_INFO = {
  fileName: 'feed_info.txt',
  isOptional: true,
  rowSchema: z.object({
    feed_start_date: allowEmpty(dateSchema).optional(),
    feed_end_date: allowEmpty(dateSchema).optional(),
  }),
};

export type Row<Table extends { rowSchema: z.ZodObject }> = z.infer<Table['rowSchema']>;

import { z } from 'zod';

import { GAUGES, type Measurement, QUANTITIES } from './gauges';

const HOUR_MS = 3_600_000;
const REQUEST_TIMEOUT_MS = 20_000;
const STATION_NUMBERS = JSON.stringify(QUANTITIES.map((quantity) => GAUGES[quantity].stationNo));

function formatTimestamp(timeMs: number): string {
  return `"${new Date(timeMs).toISOString().slice(0, 19)}Z"`;
}

/** The hourly means fill the history. They lag by up to 2 h, which the live values cover. */
const SELECTIONS = {
  data_1hour_mean: (nowMs: number) => `(where: {
      station: {no: {_in: ${STATION_NUMBERS}}},
      timestamp: {_gte: ${formatTimestamp(nowMs - 7 * 24 * HOUR_MS)}, _lt: ${formatTimestamp(nowMs)}}
    }) { station { no } parameterName timestamp value }`,
  data_live: (nowMs: number) => `(where: {
      stationNo: {_in: ${STATION_NUMBERS}},
      timestamp: {_gte: ${formatTimestamp(nowMs - 3 * HOUR_MS)}}
    }) { stationNo parameterName timestamp value }`,
};
export type Series = keyof typeof SELECTIONS;

const responseSchema = z.object({
  errors: z.array(z.object({ message: z.string() })).nullish(),
  data: z.unknown().optional(),
});

const dataSchema = z.object({
  water: z.object({ observations: z.record(z.string(), z.array(z.unknown())) }),
});

const rowSchema = z.object({
  stationNo: z.string().optional(),
  station: z.object({ no: z.string() }).optional(),
  parameterName: z.string(),
  timestamp: z.iso.datetime({ offset: true }),
  value: z.number(),
});

/** Returns nothing for a null value, a malformed row, or another station or parameter. */
function toMeasurements(input: unknown): Measurement[] {
  const { data: row } = rowSchema.safeParse(input);
  if (row === undefined) {
    return [];
  }
  return QUANTITIES.filter(
    (quantity) =>
      GAUGES[quantity].stationNo === (row.stationNo ?? row.station?.no) &&
      GAUGES[quantity].parameterName === row.parameterName,
  ).map((quantity) => ({ quantity, timeMs: Date.parse(row.timestamp), value: row.value }));
}

/** Reads one series from a GraphQL response, which can report errors with HTTP status 200. */
function parseResponse(body: unknown, series: Series): Measurement[] {
  const { errors, data } = responseSchema.parse(body);
  if (errors?.length) {
    throw new Error(`FOEN reported: ${errors.map((error) => error.message).join('; ')}`);
  }
  const rows = dataSchema.parse(data).water.observations[series];
  if (rows === undefined) {
    throw new Error(`FOEN's response has no ${series}`);
  }
  return rows.flatMap(toMeasurements);
}

export async function fetchSeries(
  hydrologyUrl: string,
  series: Series,
  signal: AbortSignal,
): Promise<Measurement[]> {
  const query = `{ water { observations { ${series}${SELECTIONS[series](Date.now())} } } }`;
  // On Node 20, an `AbortSignal.timeout` inside `AbortSignal.any` can be collected before it fires.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(new Error('FOEN timed out')), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(hydrologyUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ query }),
      signal: AbortSignal.any([signal, timeout.signal]),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`FOEN answered with HTTP status ${response.status}`);
    }
    return parseResponse(await response.json(), series);
  } finally {
    clearTimeout(timer);
  }
}

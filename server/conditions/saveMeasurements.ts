import type { Database } from '../database/Database';
import type { Measurement } from './gauges';

const UPSERT_MEASUREMENTS = `
  INSERT INTO measurements (quantity, measured_at, value)
  SELECT DISTINCT ON (quantity, "timeMs") quantity, to_timestamp("timeMs" / 1000), value
  FROM jsonb_to_recordset($1) AS input (quantity text, "timeMs" bigint, value double precision)
  ON CONFLICT (quantity, measured_at) DO UPDATE SET value = excluded.value
  WHERE measurements.value <> excluded.value`;

/** A value for a known time replaces the earlier one, since FOEN corrects its raw data. */
export async function saveMeasurements(database: Database, measurements: Measurement[]) {
  await database.query(UPSERT_MEASUREMENTS, [JSON.stringify(measurements)]);
}

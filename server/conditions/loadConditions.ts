import type { Conditions } from '../../contracts/conditions';
import type { Database } from '../database/Database';
import { GAUGES, type Quantity } from './gauges';

const SELECT_LATEST = `
  SELECT measured_at AS "measuredAt", value FROM measurements
  WHERE quantity = $1 ORDER BY measured_at DESC LIMIT 1`;

/** The interval is in hours, since a day has 23 or 25 of them in a session with local time. */
const SELECT_HOURLY_MEANS = `
  SELECT hour,
    round(avg(value) FILTER (WHERE quantity = 'levelM')::numeric, 3)::float8 AS "levelM",
    round(avg(value) FILTER (WHERE quantity = 'tempC')::numeric, 2)::float8 AS "tempC"
  FROM date_trunc('hour', $1::timestamptz, 'UTC') AS last_hour
  CROSS JOIN generate_series(last_hour - interval '167 hours', last_hour, '1 hour') AS hour
  LEFT JOIN measurements
    ON quantity IN ('levelM', 'tempC')
    AND measured_at >= hour AND measured_at < hour + interval '1 hour'
  GROUP BY hour
  ORDER BY hour`;

type HourlyMean = { hour: Date } & Record<Quantity, number | null>;

async function loadLatest(database: Database, quantity: Quantity) {
  const rows = await database.query<{ measuredAt: Date; value: number }>(SELECT_LATEST, [quantity]);
  return rows[0];
}

/** Resolves to null until both quantities have been measured. */
export async function loadConditions(database: Database): Promise<Conditions | null> {
  const level = await loadLatest(database, 'levelM');
  const temperature = await loadLatest(database, 'tempC');
  if (level === undefined || temperature === undefined) {
    return null;
  }
  const timesMs = [level.measuredAt.getTime(), temperature.measuredAt.getTime()];
  const newestTime = new Date(Math.max(...timesMs));
  const means = await database.query<HourlyMean>(SELECT_HOURLY_MEANS, [newestTime]);
  return {
    levelM: level.value,
    tempC: temperature.value,
    measuredAt: new Date(Math.min(...timesMs)).toISOString(),
    levelMeasuredAt: level.measuredAt.toISOString(),
    tempMeasuredAt: temperature.measuredAt.toISOString(),
    levelSite: GAUGES.levelM.site,
    tempSite: GAUGES.tempC.site,
    history: means.map(({ hour, levelM, tempC }) => ({ t: hour.toISOString(), levelM, tempC })),
  };
}

import { getUtcOffsetMinutes, type UtcOffsets } from './lakeTime';

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/**
 * Returns a time such as `2026-07-15T14:35:00+02:00`. A station's day has hundreds of them, and
 * `toISOString` is several times slower.
 */
export function formatLakeDateTime(timeMs: number, utcOffsets: UtcOffsets): string {
  const offsetMinutes = getUtcOffsetMinutes(timeMs, utcOffsets);
  const local = new Date(timeMs + offsetMinutes * 60_000);
  const month = padNumber(local.getUTCMonth() + 1);
  const day = padNumber(local.getUTCDate());
  const hours = padNumber(local.getUTCHours());
  const minutes = padNumber(local.getUTCMinutes());
  const seconds = padNumber(local.getUTCSeconds());
  const offset = `+${padNumber(offsetMinutes / 60)}:00`;
  return `${local.getUTCFullYear()}-${month}-${day}T${hours}:${minutes}:${seconds}${offset}`;
}

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const TIME_ZONE = 'Europe/Zurich';

/** The formats of the values of `<input type="date">` and `<input type="time">`. */
const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
export type ClockField = keyof typeof FORMATS;

export function formatClockField(timeMs: number, field: ClockField): string {
  return format(new TZDate(timeMs, TIME_ZONE), FORMATS[field]);
}

/** Replaces the date or the time of day at the lake. Returns NaN for an incomplete `value`. */
export function replaceClockField(timeMs: number, field: ClockField, value: string): number {
  const date = field === 'date' ? value : formatClockField(timeMs, 'date');
  const time = field === 'time' ? value : formatClockField(timeMs, 'time');
  const pattern = `${FORMATS.date} ${FORMATS.time}`;
  return parse(`${date} ${time}`, pattern, new TZDate(timeMs, TIME_ZONE)).getTime();
}

import { z } from 'zod';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/**
 * The UTC offsets of Europe/Zurich in chronological order, each valid from `startMs` until the
 * next. The pack carries them because Hermes's Intl time zone support is unreliable.
 */
export const utcOffsetsSchema = z
  .array(z.object({ startMs: z.int(), offsetMinutes: z.int() }))
  .min(1);
export type UtcOffsets = z.infer<typeof utcOffsetsSchema>;

export interface LakeTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

export function getUtcOffsetMinutes(timeMs: number, utcOffsets: UtcOffsets): number {
  let offsetMinutes = utcOffsets[0]?.offsetMinutes ?? 0;
  for (const period of utcOffsets) {
    if (period.startMs > timeMs) {
      break;
    }
    offsetMinutes = period.offsetMinutes;
  }
  return offsetMinutes;
}

/** Returns the date and time that clocks at the lake show, whatever the device's time zone. */
export function toLakeTime(timeMs: number, utcOffsets: UtcOffsets): LakeTime {
  const shiftedMs = timeMs + getUtcOffsetMinutes(timeMs, utcOffsets) * MINUTE_MS;
  const isoText = new Date(shiftedMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

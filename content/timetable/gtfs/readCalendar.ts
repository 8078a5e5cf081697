import { addCalendarDays } from '../../../contracts/lakeTime';
import type { FeedArchive } from './FeedArchive';
import { readTable } from './readTable';
import { CALENDAR, CALENDAR_DATES, FEED_INFO, type Row } from './tables';

const MAX_DAY_COUNT = 3_660;

/** In the order of `Date.getUTCDay`. */
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

interface Calendar {
  firstDate: string;
  lastDate: string;
  /** In the format of `Timetable.services`. */
  daysByServiceId: Map<string, string>;
}

function listDates(firstDate: string, lastDate: string): string[] {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / 86_400_000 + 1;
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    throw new Error(
      `The feed is valid from ${firstDate} to ${lastDate}; expected 1 to ${MAX_DAY_COUNT} days`,
    );
  }
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(firstDate, dayIndex));
}

function isRegularDay(week: Row<typeof CALENDAR>, date: string): boolean {
  const weekday = WEEKDAYS[new Date(date).getUTCDay()] ?? 'sunday';
  return week.start_date <= date && date <= week.end_date && week[weekday];
}

function encodeDays(
  dates: string[],
  week: Row<typeof CALENDAR> | undefined,
  exceptions: Row<typeof CALENDAR_DATES>[],
): string {
  const overrides = new Map(exceptions.map((row) => [row.date, row.exception_type === 'added']));
  return dates
    .map((date) => ((overrides.get(date) ?? (week && isRegularDay(week, date))) ? '1' : '0'))
    .join('');
}

/** The validity is that of `feed_info.txt`, or else the span of the services. */
export async function readCalendar(
  archive: FeedArchive,
  serviceIds: Set<string>,
): Promise<Calendar> {
  const filter = { column: 'service_id', values: serviceIds } as const;
  const weeks = await readTable(archive, CALENDAR, filter);
  const exceptions = await readTable(archive, CALENDAR_DATES, filter);
  const [feedInfo] = await readTable(archive, FEED_INFO);

  const services = [...serviceIds].map((serviceId) => {
    const week = weeks.find((row) => row.service_id === serviceId);
    const serviceExceptions = exceptions.filter((row) => row.service_id === serviceId);
    if (week === undefined && serviceExceptions.length === 0) {
      throw new Error(`Neither calendar.txt nor calendar_dates.txt has "${serviceId}"`);
    }
    return { serviceId, week, serviceExceptions };
  });

  const mentionedDates = [
    ...weeks.flatMap((week) => [week.start_date, week.end_date]),
    ...exceptions.map((exception) => exception.date),
  ].sort();
  const firstDate = feedInfo?.feed_start_date ?? mentionedDates[0] ?? '';
  const lastDate = feedInfo?.feed_end_date ?? mentionedDates.at(-1) ?? '';
  const dates = listDates(firstDate, lastDate);
  const daysByServiceId = new Map(
    services.map(({ serviceId, week, serviceExceptions }) => [
      serviceId,
      encodeDays(dates, week, serviceExceptions),
    ]),
  );
  if (![...daysByServiceId.values()].some((days) => days.includes('1'))) {
    throw new Error(`The feed has no boats that run between ${firstDate} and ${lastDate}`);
  }
  return { firstDate, lastDate, daysByServiceId };
}

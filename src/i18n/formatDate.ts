import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../../contracts/common';

export const DATE_LOCALES = { en: enGB, de } as const;

const DATE_PATTERNS = {
  weekday: { en: 'EEE', de: 'EEEEEE' },
  dayMonth: { en: 'd\u00a0MMM', de: 'd.\u00a0MMM' },
  dayMonthYear: { en: 'd\u00a0MMM yyyy', de: 'd.\u00a0MMM yyyy' },
} as const;

/** Formats an ISO date as written, or an ISO timestamp in the device's time zone. */
export function formatDate(
  isoText: string,
  style: keyof typeof DATE_PATTERNS,
  language: Language,
): string {
  return format(parseISO(isoText), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

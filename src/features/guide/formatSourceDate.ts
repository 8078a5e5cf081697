import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../../../contracts/common';
import { DATE_LOCALES, formatDate } from '../../i18n/formatDate';

/** Formats `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, adding no precision that the date lacks. */
export function formatSourceDate(date: string, language: Language): string {
  switch (date.split('-').length) {
    case 1:
      return date;
    case 2:
      return format(parseISO(date), 'MMMM yyyy', { locale: DATE_LOCALES[language] });
    default:
      return formatDate(date, 'dayMonthYear', language);
  }
}

import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';

/** Explains a date outside the pack's timetable. The sample, which covers every date, has no end. */
export function useValidityMessage(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { firstDate, lastDate } = usePack().content.timetable;
  const formatDay = (date: string) => formatDate(date, 'dayMonthYear', language);
  return firstDate === null || lastDate === null
    ? ''
    : t('departures.missing.validity', { from: formatDay(firstDate), to: formatDay(lastDate) });
}

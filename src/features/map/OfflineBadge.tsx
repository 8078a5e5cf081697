import { differenceInMonths } from 'date-fns/differenceInMonths';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';
import { MapChip } from './MapChip';

/** Until then, a date without its year cannot be mistaken for a later one. */
const MIN_AGE_WITH_YEAR_MONTHS = 11;

export function OfflineBadge() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { publishedAt } = usePack();
  const { clock, connectivity } = useRuntime().services;
  const isOnline = useStore(connectivity, (state) => state.isOnline);
  if (isOnline) {
    return null;
  }
  const isRecent =
    differenceInMonths(clock.getWallTimeMs(), publishedAt) < MIN_AGE_WITH_YEAR_MONTHS;
  const date = formatDate(publishedAt, isRecent ? 'dayMonth' : 'dayMonthYear', language);
  return <MapChip tone="neutral" icon={CloudOff} label={t('map.offline', { date })} />;
}

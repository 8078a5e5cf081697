import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { toLakeTime } from '../../../../contracts/lakeTime';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { Notice } from '../../../ui/Notice';
import { usePack } from '../../content-pack/usePack';
import type { DayTimetableResult } from '../useDayTimetable';

/** Says where the departures come from. It is present with any rows, so that they hold still. */
export function FreshnessNotice({ timetable }: { timetable: DayTimetableResult }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { publishedAt, content } = usePack();
  const { freshness, fetchedAtMs, retryRequest } = timetable;
  const isSample = content.lake.isSample && fetchedAtMs === null;
  const source = toLakeTime(fetchedAtMs ?? Date.parse(publishedAt), content.utcOffsets);
  const date = formatDate(source.date, 'dayMonth', language);
  const markIfSample = (text: string) => (isSample ? `${t('common.sampleData')} · ${text}` : text);

  if (freshness === 'live') {
    return <Notice tone="success" message={t('departures.source.live', { time: source.time })} />;
  }
  if (freshness === 'checking') {
    const message = markIfSample(t('departures.source.checking'));
    return <Notice tone="neutral" icon={RefreshCw} message={message} />;
  }
  const retryAction =
    freshness === 'failed' ? { label: t('common.retry'), onPress: retryRequest } : undefined;
  if (!timetable.isDateInTimetable && timetable.departures.length === 0) {
    const message = t('departures.source.failed');
    return (
      retryAction && (
        <Notice tone="warning" icon={CloudOff} message={message} action={retryAction} />
      )
    );
  }
  const key = fetchedAtMs === null ? 'departures.source.pack' : 'departures.source.cache';
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={markIfSample(t(key, { date }))}
      action={retryAction}
    />
  );
}

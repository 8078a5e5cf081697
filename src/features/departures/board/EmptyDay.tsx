import CalendarX from 'lucide-react-native/icons/calendar-x';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ship from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useUpdateSheet } from '../../content-pack/useUpdateSheet';
import { useOpenWebsite } from '../../guide/useOpenWebsite';
import type { DayTimetableResult } from '../useDayTimetable';
import { useValidityMessage } from '../useValidityMessage';
import { SkeletonRows } from './SkeletonRows';

const OPERATOR_URL = 'https://lakelucerne.ch';

function MissingDate() {
  const { t } = useTranslation();
  const { startUpdate, updateSheet } = useUpdateSheet();
  const { openWebsite, failureDialog } = useOpenWebsite();
  return (
    <EmptyState title={t('departures.missing.day')} message={useValidityMessage()}>
      <Button
        variant="primary"
        icon={RefreshCw}
        label={t('departures.missing.update')}
        onPress={startUpdate}
      />
      <Button
        icon={ExternalLink}
        label={t('departures.missing.website')}
        onPress={() => openWebsite(OPERATOR_URL)}
      />
      {updateSheet}
      {failureDialog}
    </EmptyState>
  );
}

interface EmptyDayProps {
  timetable: DayTimetableResult;
  onShowNextDay?(): void;
}

/** A missing timetable must not read as "no boats". */
export function EmptyDay({ timetable, onShowNextDay }: EmptyDayProps) {
  const { t } = useTranslation();
  if (timetable.isDateInTimetable) {
    return (
      <EmptyState icon={Ship} title={t('departures.noBoats')}>
        {onShowNextDay && (
          <Button variant="primary" label={t('departures.nextDay')} onPress={onShowNextDay} />
        )}
      </EmptyState>
    );
  }
  if (timetable.freshness === 'checking') {
    return <SkeletonRows />;
  }
  return timetable.isStationInTimetable ? (
    <MissingDate />
  ) : (
    <EmptyState
      icon={CalendarX}
      title={t('departures.missing.station')}
      message={t('departures.missing.stationHint')}
    />
  );
}

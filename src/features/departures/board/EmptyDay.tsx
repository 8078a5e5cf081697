import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ship from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';

import type { DeparturesResponse } from '../../../../contracts/departures';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

interface EmptyDayProps {
  timetable: DeparturesResponse;
  onShowNextDay?(): void;
}

/** A missing timetable must not read as "no boats". */
export function EmptyDay({ timetable, onShowNextDay }: EmptyDayProps) {
  const { t } = useTranslation();
  if (!timetable.isDateInTimetable) {
    const cause = timetable.isStationInTimetable ? 'noDate' : 'noStation';
    return (
      <EmptyState
        icon={CalendarX}
        title={t(`departures.empty.${cause}.title`)}
        message={t(`departures.empty.${cause}.message`)}
      />
    );
  }
  return (
    <EmptyState icon={Ship} title={t('departures.empty.noBoats')}>
      {onShowNextDay && (
        <Button variant="primary" label={t('departures.nextDay')} onPress={onShowNextDay} />
      )}
    </EmptyState>
  );
}

import History from 'lucide-react-native/icons/history';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { SPACING } from '../../../ui/theme/metrics';
import { useLayout } from '../../../ui/useLayout';
import { getMinutesUntil, hasDeparted } from '../departureTimes';
import {
  isAfterLastBoatBack,
  type Journey,
  listJourneys,
  type StationReference,
} from '../journeys';
import type { DayTimetableResult } from '../useDayTimetable';
import { CallsSheet } from './CallsSheet';
import { DepartureRow } from './DepartureRow';
import { DestinationPicker } from './DestinationPicker';
import { EmptyDay } from './EmptyDay';

/** In a lower window or with large text, a departed boat would push the next one off the screen. */
const MIN_HEIGHT_WITH_DEPARTED_BOAT = 700;

interface DayBoardProps {
  timetable: DayTimetableResult;
  /** The departures from `destination` on the same day, or null without a destination. */
  returnTimetable: DayTimetableResult | null;
  originKey: string;
  nowMs: number;
  isToday: boolean;
  destination: StationReference | null;
  onChangeDestination(destination: StationReference | null): void;
  /** Absent on the last day that can be picked. */
  onShowNextDay?(): void;
}

/** One day's departures. Of the departed boats it shows the latest, and the others on request. */
export function DayBoard(props: DayBoardProps) {
  const { timetable, returnTimetable, originKey, nowMs, isToday } = props;
  const { destination, onChangeDestination, onShowNextDay } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const shownDepartedCount = isLargeText || height < MIN_HEIGHT_WITH_DEPARTED_BOAT ? 0 : 1;
  const [isEarlierShown, setIsEarlierShown] = useState(false);
  const [openDeparture, setOpenDeparture] = useState<Departure | null>(null);
  if (timetable.departures.length === 0) {
    return <EmptyDay timetable={timetable} onShowNextDay={onShowNextDay} />;
  }

  const journeys = listJourneys(timetable.departures, destination?.stationKey ?? null);
  const departedCount = journeys.filter(({ departure }) => hasDeparted(departure, nowMs)).length;
  const hiddenCount = isEarlierShown ? 0 : Math.max(0, departedCount - shownDepartedCount);
  const nextJourney = isToday ? journeys[departedCount] : undefined;
  const emptyMessage =
    destination && journeys.length === 0
      ? t('departures.noBoatsTo', { name: destination.stationName })
      : t('departures.noMoreBoats');

  function hasReturnWarning({ arrivalTime }: Journey): boolean {
    return (
      arrivalTime !== null &&
      returnTimetable !== null &&
      isAfterLastBoatBack(arrivalTime, returnTimetable, originKey)
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <DestinationPicker
          departures={timetable.departures}
          originKey={originKey}
          destination={destination}
          onChange={onChangeDestination}
        />
        {hiddenCount > 0 && (
          <Button
            icon={History}
            label={t('departures.earlier')}
            onPress={() => setIsEarlierShown(true)}
            style={isLargeText && styles.growingButton}
          />
        )}
      </View>
      <View>
        {journeys.slice(hiddenCount).map((journey, index) => (
          <DepartureRow
            key={hiddenCount + index}
            journey={journey}
            destination={destination}
            minutesUntil={isToday ? getMinutesUntil(journey.departure, nowMs) : null}
            isNext={journey === nextJourney}
            hasReturnWarning={hasReturnWarning(journey)}
            onPress={() => setOpenDeparture(journey.departure)}
          />
        ))}
      </View>
      {timetable.isDateInTimetable && departedCount === journeys.length && (
        <Notice
          tone="neutral"
          icon={Moon}
          message={emptyMessage}
          action={onShowNextDay && { label: t('departures.nextDay'), onPress: onShowNextDay }}
        />
      )}
      {!timetable.isDateInTimetable && (
        <Notice tone="warning" message={t('departures.missing.laterBoats')} />
      )}
      {openDeparture && (
        <CallsSheet departure={openDeparture} onClose={() => setOpenDeparture(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  growingButton: { flexGrow: 1 },
});

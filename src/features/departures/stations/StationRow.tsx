import Ship from 'lucide-react-native/icons/ship';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeparturesResponse } from '../../../../contracts/departures';
import { addCalendarDays, toLakeTime } from '../../../../contracts/lakeTime';
import { listDepartures } from '../../../../contracts/listDepartures';
import type { Station } from '../../../../contracts/station';
import { formatDistance } from '../../../i18n/formatDistance';
import { AppText } from '../../../ui/AppText';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { useLayout } from '../../../ui/useLayout';
import { usePack } from '../../content-pack/usePack';
import {
  formatCountdown,
  formatLakeClockTime,
  getMinutesUntil,
  hasDeparted,
} from '../departureTimes';

interface StationRowProps {
  station: Station;
  distanceM: number | null;
  nowMs: number;
  isSelected: boolean;
  onSelect(stationId: string): void;
}

/** Reads the pack, since the list would need a request for every station. */
function useNextDeparture(station: string, nowMs: number) {
  const { timetable, utcOffsets } = usePack().content;
  const { date } = toLakeTime(nowMs, utcOffsets);
  const today = useMemo(
    () => listDepartures([timetable], utcOffsets, { station, date }),
    [timetable, utcOffsets, station, date],
  );
  const nextToday = today.departures.find((departure) => !hasDeparted(departure, nowMs));
  const isToday = nextToday !== undefined;
  const firstTomorrow = useMemo(() => {
    const query = { station, date: addCalendarDays(date, 1) };
    return isToday ? undefined : listDepartures([timetable], utcOffsets, query).departures[0];
  }, [timetable, utcOffsets, station, date, isToday]);
  return { today, departure: nextToday ?? firstTomorrow, isToday };
}

function getAbsenceKey(today: DeparturesResponse) {
  if (!today.isStationInTimetable) {
    return 'departures.list.noTimetable';
  }
  if (!today.isDateInTimetable) {
    // The list's notice explains this once for all rows.
    return 'departures.station';
  }
  return today.departures.length === 0 ? 'departures.list.noBoats' : 'departures.noMoreBoats';
}

export const StationRow = memo(function StationRowContent(props: StationRowProps) {
  const { station, distanceM, nowMs, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { isLargeText, hasSidePanel } = useLayout();
  const { today, departure, isToday } = useNextDeparture(station.transitStopKey, nowMs);
  const summary = [
    distanceM !== null && formatDistance(distanceM),
    departure ? t('departures.towards', { name: departure.headsign }) : t(getAbsenceKey(today)),
  ];
  const time = departure && (
    <View style={isLargeText ? styles.stackedTime : styles.time}>
      <AppText variant="readoutSmall" color={isToday ? 'textPrimary' : 'textSecondary'}>
        {formatLakeClockTime(departure.departureTime)}
      </AppText>
      <AppText variant="caption" color={isToday ? 'primary' : 'textSecondary'} hasTabularDigits>
        {isToday ? formatCountdown(getMinutesUntil(departure, nowMs), t) : t('departures.tomorrow')}
      </AppText>
    </View>
  );
  return (
    <ListRow
      title={station.name}
      subtitle={summary.filter(Boolean).join(' · ')}
      leading={
        !isLargeText &&
        !hasSidePanel && <IconTile glyph={Ship} color={departure ? 'primary' : 'outline'} />
      }
      trailing={isLargeText ? null : (time ?? null)}
      isSelected={isSelected}
      onPress={() => onSelect(station.id)}
    >
      {isLargeText && time}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
  stackedTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});

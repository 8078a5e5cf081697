import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { SPACING } from '../../../ui/theme/metrics';
import { formatLakeClockTime, hasDeparted } from '../departureTimes';
import { findLastBoat, LUCERNE_STATION_KEY, type StationReference } from '../journeys';
import type { DayTimetableResult } from '../useDayTimetable';

interface LastBoatLineProps {
  label: string;
  departure: Departure | null;
  nowMs: number;
  caveat?: string;
}

function LastBoatLine({ label, departure, nowMs, caveat }: LastBoatLineProps) {
  const { t } = useTranslation();
  const isDeparted = departure !== null && hasDeparted(departure, nowMs);
  const note = isDeparted ? t('departures.departed') : caveat;
  return (
    <View accessible style={styles.line}>
      <Icon glyph={Moon} size={20} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {note ? (
          <AppText variant="caption" color="warningText">
            {note}
          </AppText>
        ) : null}
      </View>
      {departure && (
        <AppText
          variant="readoutSmall"
          color={isDeparted ? 'textSecondary' : 'textPrimary'}
          style={styles.time}
        >
          {formatLakeClockTime(departure.departureTime)}
        </AppText>
      )}
    </View>
  );
}

interface LastBoatProps {
  originKey: string;
  departures: Departure[];
  nowMs: number;
}

/** The last boat to Lucerne if there is one, and otherwise the last boat of the day. */
export function LastBoat({ originKey, departures, nowMs }: LastBoatProps) {
  const { t } = useTranslation();
  const toLucerne =
    originKey === LUCERNE_STATION_KEY ? null : findLastBoat(departures, LUCERNE_STATION_KEY);
  return (
    <LastBoatLine
      label={t(toLucerne ? 'departures.lastBoat.toLucerne' : 'departures.lastBoat.ofDay')}
      departure={toLucerne ?? departures[departures.length - 1] ?? null}
      nowMs={nowMs}
    />
  );
}

interface LastBoatBackProps {
  originKey: string;
  destination: StationReference;
  returnTimetable: DayTimetableResult;
  nowMs: number;
}

export function LastBoatBack({
  originKey,
  destination,
  returnTimetable,
  nowMs,
}: LastBoatBackProps) {
  const { t } = useTranslation();
  const name = destination.stationName;
  const { departures, isDateInTimetable, freshness } = returnTimetable;
  if (!isDateInTimetable) {
    const isChecking = freshness === 'checking';
    return (
      <LastBoatLine
        label={t('departures.lastBoat.back', { name })}
        departure={null}
        nowMs={nowMs}
        caveat={t(isChecking ? 'common.loading' : 'departures.lastBoat.outdated')}
      />
    );
  }
  const departure = findLastBoat(departures, originKey);
  const isOutdated = freshness === 'outdated' || freshness === 'failed';
  return (
    <LastBoatLine
      label={t(departure ? 'departures.lastBoat.back' : 'departures.lastBoat.noneBack', { name })}
      departure={departure}
      nowMs={nowMs}
      caveat={isOutdated ? t('departures.lastBoat.outdated') : undefined}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  time: { flexShrink: 0 },
});

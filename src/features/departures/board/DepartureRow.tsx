import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { formatDuration } from '../../../i18n/formatDuration';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableRow } from '../../../ui/PressableRow';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';
import { formatCountdown, formatLakeClockTime } from '../departureTimes';
import { getTravelMinutes, type Journey, type StationReference } from '../journeys';
import { LineLabel } from './LineLabel';

const SHOWN_CALL_COUNT = 2;
/** Later boats show no countdown, unless one is the next boat. */
const MAX_COUNTDOWN_MINUTES = 60;

interface DepartureRowProps {
  journey: Journey;
  destination: StationReference | null;
  /** Null on any day but today. */
  minutesUntil: number | null;
  isNext: boolean;
  hasReturnWarning: boolean;
  onPress(): void;
}

function describeRoute(departure: Departure, t: TFunction): string {
  const names = departure.followingCalls.slice(0, -1).map(({ stationName }) => stationName);
  const shownNames = names.slice(0, SHOWN_CALL_COUNT).join(', ');
  const suffix = names.length > SHOWN_CALL_COUNT ? `\u00A0+${names.length - SHOWN_CALL_COUNT}` : '';
  return names.length === 0
    ? t('departures.direct')
    : t('departures.via', { names: shownNames + suffix });
}

function Countdown({ minutesUntil, isNext }: Pick<DepartureRowProps, 'minutesUntil' | 'isNext'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (minutesUntil === null || (minutesUntil > MAX_COUNTDOWN_MINUTES && !isNext)) {
    return null;
  }
  return (
    <View style={isNext && styles.pill}>
      <AppText
        variant={isNext ? 'label' : 'caption'}
        color={isNext ? 'onPrimary' : 'textSecondary'}
        hasTabularDigits
      >
        {minutesUntil < 0 ? t('departures.departed') : formatCountdown(minutesUntil, t)}
      </AppText>
    </View>
  );
}

export function DepartureRow(props: DepartureRowProps) {
  const { journey, destination, minutesUntil, isNext, hasReturnWarning, onPress } = props;
  const { departure, arrivalTime } = journey;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  // In the Dark and Night themes, the next boat's tint is too close to the surface.
  const isOutlined = useTheme().themeName !== 'day' && isNext;
  const color = minutesUntil !== null && minutesUntil < 0 ? 'textSecondary' : 'textPrimary';
  return (
    <PressableRow
      role="button"
      onPress={onPress}
      style={[
        styles.row,
        isLargeText && styles.stacked,
        isNext && styles.next,
        isOutlined && styles.outlined,
      ]}
    >
      <AppText variant="readoutSmall" color={isNext ? 'primary' : color} style={styles.time}>
        {formatLakeClockTime(departure.departureTime)}
      </AppText>
      <View style={[styles.text, !isLargeText && styles.besideTime]}>
        <View style={styles.titleRow}>
          <AppText variant={color === 'textPrimary' ? 'headline' : 'body'} color={color}>
            {departure.headsign}
          </AppText>
          <Countdown minutesUntil={minutesUntil} isNext={isNext} />
        </View>
        <LineLabel departure={departure} detail={describeRoute(departure, t)} />
        {destination && arrivalTime && (
          <AppText variant="label" color={color}>
            {t('departures.arrival', {
              name: destination.stationName,
              time: formatLakeClockTime(arrivalTime),
              duration: formatDuration(getTravelMinutes(departure, arrivalTime)),
            })}
          </AppText>
        )}
        {hasReturnWarning && (
          <View style={styles.warning}>
            <Icon glyph={TriangleAlert} color="warningText" size={16} />
            <AppText variant="label" color="warningText">
              {t('departures.lastBoat.noneAfterArrival')}
            </AppText>
          </View>
        )}
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 68,
    paddingVertical: SPACING.sm + 2,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  next: {
    zIndex: 1,
    marginHorizontal: -SPACING.sm,
    marginBottom: -1,
    paddingHorizontal: SPACING.sm - 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.shoreInnerFill,
    backgroundColor: colors.water,
  },
  outlined: { borderColor: colors.outline },
  time: { flexShrink: 0 },
  text: { gap: SPACING.xs },
  besideTime: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pill: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.primary,
  },
}));

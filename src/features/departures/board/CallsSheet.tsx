import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { formatLakeClockTime } from '../departureTimes';
import { LineLabel } from './LineLabel';

/** The calls that follow one departure, along a route line. */
export function CallsSheet({ departure, onClose }: { departure: Departure; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { departureTime, headsign, followingCalls } = departure;
  const title = `${formatLakeClockTime(departureTime)} ${t('departures.towards', { name: headsign })}`;
  return (
    <Sheet title={title} onClose={onClose}>
      <LineLabel departure={departure} detail={t('departures.arrivalTimes')} />
      <View>
        {followingCalls.map(({ stationName, arrivalTime }, index) => {
          const isLast = index === followingCalls.length - 1;
          return (
            <View key={index} accessible style={styles.call}>
              <AppText variant="badge" style={styles.time}>
                {formatLakeClockTime(arrivalTime)}
              </AppText>
              <View style={styles.route}>
                <View style={styles.segment} />
                <View style={[styles.dot, isLast && styles.terminus]} />
                <View style={[styles.segment, isLast && styles.invisible]} />
              </View>
              <AppText variant={isLast ? 'bodyStrong' : 'body'} style={styles.name}>
                {stationName}
              </AppText>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  call: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  time: { flexShrink: 0 },
  route: { alignSelf: 'stretch', alignItems: 'center' },
  segment: { flex: 1, width: 3, backgroundColor: colors.primary },
  invisible: { opacity: 0 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 3, borderColor: colors.primary },
  terminus: { backgroundColor: colors.primary },
  name: { flex: 1, paddingVertical: SPACING.sm + 2 },
}));

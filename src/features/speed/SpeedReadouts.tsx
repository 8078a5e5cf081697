import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { getDistanceParts } from '../../i18n/formatDistance';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { UNKNOWN_VALUE } from './formatSpeed';
import { SpeedCell } from './SpeedCell';
import { StatusLine } from './StatusLine';

function ShoreDistance() {
  const { t } = useTranslation();
  const styles = useStyles();
  const situation = useStore(useRuntime().zoneMonitor, (status) => status.situation);
  const distance =
    'shoreDistanceM' in situation ? getDistanceParts(situation.shoreDistanceM) : null;
  return (
    <View accessible style={styles.distance}>
      <AppText variant="caption" color="textSecondary">
        {t('zones.toShore')}
      </AppText>
      <View style={styles.distanceValue}>
        <AppText variant="readoutMedium">{distance?.value ?? UNKNOWN_VALUE}</AppText>
        {distance && <AppText variant="badge">{distance.unit}</AppText>}
      </View>
    </View>
  );
}

/** Speed, shore distance and status. Each part subscribes to its own values. */
export function SpeedReadouts() {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.readouts}>
      <View style={styles.cells}>
        <SpeedCell />
        <View style={[styles.shoreCell, isLargeText && styles.wideShoreCell]}>
          <ShoreDistance />
          {!isLargeText && <StatusLine />}
        </View>
      </View>
      {isLargeText && <StatusLine />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readouts: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.xs },
  shoreCell: {
    width: 122,
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  wideShoreCell: { width: 136 },
  distance: { flexGrow: 1, justifyContent: 'space-between' },
  distanceValue: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
}));

import { View } from 'react-native';

import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';

const ROW_COUNT = 4;

/** Placeholders in the shape of departures. The notice above them speaks for screen readers. */
export function SkeletonRows() {
  const styles = useStyles();
  return (
    <View aria-hidden>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bar, styles.time]} />
          <View style={styles.text}>
            <View style={[styles.bar, styles.headsign]} />
            <View style={[styles.bar, styles.route]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { height: 68, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
  bar: { borderRadius: 6, backgroundColor: colors.surfaceVariant },
  time: { width: 60, height: 26 },
  headsign: { width: '40%', height: 18 },
  route: { width: '70%', height: 14 },
}));

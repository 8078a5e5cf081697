import { View } from 'react-native';

import { createThemedStyles } from './theme/useTheme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));

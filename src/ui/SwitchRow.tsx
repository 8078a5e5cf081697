import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressableRow } from './PressableRow';
import { SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/**
 * The whole row is the control. The switch is drawn here because the system's switch keeps white
 * parts that the Night theme cannot recolour.
 */
export function SwitchRow({ label, description, leading, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={isOn ? styles.thumbOn : styles.thumbOff} />
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumbOff: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: 8,
    backgroundColor: colors.outline,
  },
  thumbOn: {
    width: 24,
    height: 24,
    marginLeft: 22,
    borderRadius: 12,
    backgroundColor: colors.onPrimary,
  },
}));

import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';

const TONES = {
  neutral: { content: 'textSecondary', fill: 'surface' },
  warning: { content: 'warningText', fill: 'warningSurface' },
} as const;

interface MapChipProps {
  tone: keyof typeof TONES;
  icon: IconGlyph;
  label: string;
}

/** A status over the map. Touches pass through it. */
export function MapChip({ tone, icon, label }: MapChipProps) {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors.divider }]}>
      <Icon glyph={icon} color={content} size={16} />
      <AppText variant="caption" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    pointerEvents: 'none',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
});

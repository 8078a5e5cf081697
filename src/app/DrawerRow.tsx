import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconGlyph } from '../ui/Icon';
import { SelectableRow } from '../ui/SelectableRow';
import { RADIUS, SPACING } from '../ui/theme/metrics';
import { createThemedStyles } from '../ui/theme/useTheme';

interface DrawerRowProps {
  icon: IconGlyph;
  label: string;
  badge?: string;
  isSelected: boolean;
  onPress(): void;
}

export function DrawerRow({ icon, label, badge, isSelected, onPress }: DrawerRowProps) {
  const styles = useStyles();
  return (
    <SelectableRow role="menuitem" isSelected={isSelected} onPress={onPress} style={styles.row}>
      <Icon glyph={icon} color={isSelected ? 'primary' : 'textSecondary'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'textPrimary'}>
          {label}
        </AppText>
        {badge ? (
          <AppText variant="label" color="successText" style={styles.badge}>
            {badge}
          </AppText>
        ) : null}
      </View>
    </SelectableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1.5,
    borderColor: colors.successText,
  },
}));

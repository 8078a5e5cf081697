import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. Pass null for none. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** Marks the row whose detail the other pane shows. */
  isSelected?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing = <Icon glyph={ChevronRight} color="outline" size={20} />,
  children,
  isSelected = false,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  highlighted: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1, gap: 2 },
}));

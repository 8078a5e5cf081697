import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SelectableRow } from './SelectableRow';
import { SPACING } from './theme/metrics';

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
  return (
    <SelectableRow role="button" isSelected={isSelected} onPress={onPress} style={styles.row}>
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
    </SelectableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});

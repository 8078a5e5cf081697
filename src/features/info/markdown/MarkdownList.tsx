import type { Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';

interface MarkdownListProps {
  list: Tokens.List;
  renderBlocks(tokens: Token[]): ReactNode;
}

export function MarkdownList({ list, renderBlocks }: MarkdownListProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const firstNumber = list.start === '' ? 1 : list.start;
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          {list.ordered ? (
            <View style={[styles.number, isLargeText && styles.largeNumber]}>
              <AppText variant="label" color="onPrimary" hasTabularDigits>
                {firstNumber + index}
              </AppText>
            </View>
          ) : (
            <AppText aria-hidden variant="bodyStrong" color="primary" style={styles.bullet}>
              •
            </AppText>
          )}
          <View style={styles.content}>{renderBlocks(item.tokens)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.sm + 2 },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm + 2 },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 13,
    backgroundColor: colors.primary,
  },
  largeNumber: { minWidth: 40, minHeight: 40, borderRadius: 20 },
  bullet: { paddingLeft: SPACING.xs },
  content: { flex: 1, gap: SPACING.sm },
}));

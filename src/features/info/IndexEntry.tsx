import { Pressable } from 'react-native';

import type { Article } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';

interface IndexEntryProps {
  article: Article;
  isSelected: boolean;
  onOpen(articleId: string): void;
}

/** An article under its expanded section in the side panel. */
export function IndexEntry({ article, isSelected, onOpen }: IndexEntryProps) {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onOpen(article.id)}
      style={({ pressed }) => [styles.entry, (pressed || isSelected) && styles.highlighted]}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'primary' : 'textPrimary'}
      >
        {article.title[language]}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.xxl,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  highlighted: { backgroundColor: colors.surfaceVariant },
}));

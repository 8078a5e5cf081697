import { StyleSheet } from 'react-native';

import type { Article } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { SelectableRow } from '../../ui/SelectableRow';
import { SPACING } from '../../ui/theme/metrics';

interface IndexEntryProps {
  article: Article;
  isSelected: boolean;
  onOpen(articleId: string): void;
}

/** An article under its expanded section in the side panel. */
export function IndexEntry({ article, isSelected, onOpen }: IndexEntryProps) {
  const language = useLanguage();
  return (
    <SelectableRow
      role="button"
      isSelected={isSelected}
      onPress={() => onOpen(article.id)}
      style={styles.entry}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'primary' : 'textPrimary'}
      >
        {article.title[language]}
      </AppText>
    </SelectableRow>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: SPACING.xxl, paddingRight: SPACING.lg, paddingVertical: SPACING.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Article, ArticleLink } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { READING_COLUMN_STYLE, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { SourceList } from '../guide/SourceList';
import { useOpenWebsite } from '../guide/useOpenWebsite';
import { Markdown } from './markdown/Markdown';
import { SignalGroup } from './SignalGroup';

interface ArticleViewProps {
  article: Article;
  onOpenArticle(articleId: string): void;
}

export function ArticleView({ article, onOpenArticle }: ArticleViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { themeName } = useTheme();
  const { screenMargin, isLargeText, hasSidePanel } = useLayout();
  const { openWebsite, failureDialog } = useOpenWebsite();

  function openLink(link: ArticleLink) {
    switch (link.kind) {
      case 'article':
        return onOpenArticle(link.articleId);
      case 'emergency':
        return navigation.navigate('Emergency');
      case 'website':
        return openWebsite(link.url);
    }
  }

  return (
    <FlatList
      key={article.id}
      data={article.signalGroups}
      initialNumToRender={1}
      renderItem={({ item }) => <SignalGroup group={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText role="heading" variant={isLargeText ? 'title' : 'display'}>
            {article.title[language]}
          </AppText>
          <Markdown markdownText={article.bodyMarkdownText[language]} onOpenLink={openLink} />
          {themeName === 'night' && article.signalGroups.length > 0 && (
            <Notice tone="neutral" message={t('info.nightColors')} />
          )}
          {failureDialog}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <SourceList sources={article.sources} />
          <AppText variant="caption" color="textSecondary">
            {t('info.sources.disclaimer')}
          </AppText>
        </View>
      }
      contentContainerStyle={[
        READING_COLUMN_STYLE,
        {
          paddingHorizontal: screenMargin,
          paddingTop: hasSidePanel ? SPACING.lg : SPACING.sm,
          paddingBottom: insets.bottom + SPACING.xl,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  footer: { gap: SPACING.sm, marginTop: SPACING.xxl },
});

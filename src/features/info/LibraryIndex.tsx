import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INFO_SECTIONS, type InfoSection } from '../../../contracts/article';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowCard } from '../../ui/RowCard';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { EmergencyCard } from './EmergencyCard';
import { IndexEntry } from './IndexEntry';
import { LibraryResults } from './LibraryResults';
import { SECTION_ICONS } from './sectionIcons';

interface LibraryIndexProps {
  /** Beside a second pane: the section that lists its articles, and the article in that pane. */
  expandedSection?: InfoSection | null;
  selectedArticleId?: string;
  onOpenSection(section: InfoSection): void;
  onOpenArticle(articleId: string): void;
}

export function LibraryIndex({
  expandedSection,
  selectedArticleId,
  onOpenSection,
  onOpenArticle,
}: LibraryIndexProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { articles } = usePack().content;
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  function renderSection(section: InfoSection) {
    const isExpanded = section === expandedSection;
    const expandedArticles = isExpanded
      ? articles.filter((article) => article.section === section)
      : [];
    return [
      <ListRow
        key={section}
        leading={!isLargeText && <IconTile glyph={SECTION_ICONS[section]} />}
        title={t(`info.sections.${section}.title`)}
        subtitle={t(`info.sections.${section}.summary`)}
        trailing={isExpanded ? <Icon glyph={ChevronDown} color="outline" size={20} /> : undefined}
        isSelected={isExpanded && selectedArticleId === undefined}
        onPress={() => onOpenSection(section)}
      />,
      ...expandedArticles.map((article) => (
        <IndexEntry
          key={article.id}
          article={article}
          isSelected={article.id === selectedArticleId}
          onOpen={onOpenArticle}
        />
      )),
    ];
  }

  return (
    <ScrollColumn>
      <View style={styles.content}>
        {!isSearching && <EmergencyCard onOpenContacts={() => onOpenSection('contacts')} />}
        <SearchField label={t('info.searchLabel')} query={query} onChangeQuery={setQuery} />
        {isSearching ? (
          <LibraryResults
            query={query}
            onClearQuery={() => setQuery('')}
            onOpenArticle={onOpenArticle}
            onOpenContacts={() => onOpenSection('contacts')}
          />
        ) : (
          <RowCard>{INFO_SECTIONS.flatMap(renderSection)}</RowCard>
        )}
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });

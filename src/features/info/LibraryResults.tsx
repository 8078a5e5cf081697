import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { RowCard } from '../../ui/RowCard';
import { Section } from '../../ui/Section';
import { usePack } from '../content-pack/usePack';
import { indexLibrary, searchLibrary } from './searchLibrary';

/** A query of one or two letters matches nearly everything. */
const MAX_RESULT_COUNT = 12;

interface LibraryResultsProps {
  query: string;
  onClearQuery(): void;
  onOpenArticle(articleId: string): void;
  onOpenContacts(): void;
}

export function LibraryResults({
  query,
  onClearQuery,
  onOpenArticle,
  onOpenContacts,
}: LibraryResultsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { content } = usePack();
  const entries = useMemo(() => indexLibrary(content, language), [content, language]);
  const results = searchLibrary(entries, query).slice(0, MAX_RESULT_COUNT);

  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('info.noMatchesTitle')}
        message={t('info.noMatchesMessage')}
      >
        <Button variant="outlined" label={t('common.clearSearch')} onPress={onClearQuery} />
      </EmptyState>
    );
  }
  return (
    <Section title={t('info.bestMatches')}>
      <RowCard>
        {results.map(({ articleId, title, excerpt }) => (
          <ListRow
            key={articleId ?? title}
            title={title}
            subtitle={excerpt}
            onPress={() => (articleId === null ? onOpenContacts() : onOpenArticle(articleId))}
          />
        ))}
      </RowCard>
    </Section>
  );
}

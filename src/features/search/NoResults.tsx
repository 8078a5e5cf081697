import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoResultsProps {
  /** Empty only when the user browses their points and has none. */
  query: string;
  /** Absent when no filter is set. */
  onClearFilter?(): void;
  onClearQuery(): void;
}

export function NoResults({ query, onClearFilter, onClearQuery }: NoResultsProps) {
  const { t } = useTranslation();
  if (query === '') {
    return <EmptyState icon={MapPin} title={t('points.list.empty')} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults.title', { query })}
      message={t('search.noResults.message')}
    >
      {onClearFilter && (
        <Button variant="primary" label={t('search.noResults.searchAll')} onPress={onClearFilter} />
      )}
      <Button label={t('common.clearSearch')} onPress={onClearQuery} />
    </EmptyState>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/metrics';
import { filterPoints, prepareSearch } from './filterPoints';
import { PointRow } from './PointRow';
import type { UserPoint } from './userPoint';

interface PointListProps {
  points: readonly UserPoint[];
  selectedId?: string;
  onSelect(point: UserPoint): void;
}

export function PointList({ points, selectedId, onSelect }: PointListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterPoints(points, query), [points, query]);
  useEffect(() => prepareSearch(points), [points]);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('points.list.search')} query={query} onChangeQuery={setQuery} />
      </View>
      <FlatList
        data={matches}
        extraData={selectedId}
        renderItem={({ item }) => (
          <PointRow point={item} isSelected={item.id === selectedId} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('points.list.noMatches')}>
            <Button label={t('common.clearSearch')} onPress={() => setQuery('')} />
          </EmptyState>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/theme/metrics';
import { SEARCH_KINDS, type SearchKind } from './searchEntries';

export type KindChoice = SearchKind | 'all';

const KIND_CHOICES: readonly KindChoice[] = ['all', ...SEARCH_KINDS];

interface KindFilterProps {
  selectedKind: KindChoice;
  onSelect(kind: KindChoice): void;
}

export function KindFilter({ selectedKind, onSelect }: KindFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
    >
      <View role="radiogroup" aria-label={t('search.filter')} style={styles.chips}>
        {KIND_CHOICES.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`search.filters.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => onSelect(kind)}
            style={styles.growing}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  chips: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { LoadingView } from '../../ui/LoadingView';
import { NavigationButton } from '../../ui/NavigationButton';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { getLakePosition } from '../map/getLakePosition';
import { getPlaceKey } from '../map/places';
import { type KindChoice, KindFilter } from './KindFilter';
import { NoResults } from './NoResults';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearchResults';

/** Wide enough for the whole `KindFilter` in German. */
const MAX_COLUMN_WIDTH = 820;

export default function SearchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // Read once, so that rows do not change order under the user's finger.
  const [position] = useState(() => getLakePosition(runtime));
  const [typedText, setTypedText] = useState('');
  const [kind, setKind] = useState<KindChoice>('all');
  const query = typedText.trim();
  const results = useSearchResults(query, position);
  const targets = results?.filter((target) => kind === 'all' || target.kind === kind) ?? [];
  const hasDistances = position !== null && kind !== 'article' && kind !== 'zone';
  const heading =
    query === ''
      ? t(hasDistances ? 'search.nearby' : 'search.aroundLake')
      : t('search.resultCount', { count: targets.length });

  const listHeader = (
    <View>
      <KindFilter selectedKind={kind} onSelect={setKind} />
      {targets.length > 0 && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
          {heading}
        </AppText>
      )}
    </View>
  );
  const noResults = (
    <NoResults
      query={query}
      onClearFilter={kind === 'all' ? undefined : () => setKind('all')}
      onClearQuery={() => setTypedText('')}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}
    >
      <View style={[styles.column, styles.header]}>
        <NavigationButton kind="back" />
        <View style={styles.field}>
          <SearchField
            label={t('search.label')}
            query={typedText}
            onChangeQuery={setTypedText}
            autoFocus
          />
        </View>
      </View>
      <FlatList
        data={targets}
        keyExtractor={getPlaceKey}
        renderItem={({ item }) => <SearchResultRow target={item} position={position} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={results === null ? <LoadingView /> : noResults}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.column, styles.list, { paddingBottom: bottom }]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  field: { flex: 1 },
  list: { flexGrow: 1 },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
}));

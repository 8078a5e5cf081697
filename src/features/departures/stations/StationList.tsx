import Ship from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toLakeTime } from '../../../../contracts/lakeTime';
import { findTimetable } from '../../../../contracts/serviceDay';
import type { Station } from '../../../../contracts/station';
import { useFocusedWallTime } from '../../../app/useFocusedWallTime';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/SearchField';
import { SPACING } from '../../../ui/theme/metrics';
import { useLayout } from '../../../ui/useLayout';
import { usePack } from '../../content-pack/usePack';
import type { WithDistance } from '../../guide/sortByDistance';
import { COUNTDOWN_INTERVAL_MS } from '../departureTimes';
import { MissingTimetableNotice } from './MissingTimetableNotice';
import { StationRow } from './StationRow';

interface StationListProps {
  rows: WithDistance<Station>[];
  query: string;
  onChangeQuery(query: string): void;
  selectedStationId?: string;
  onSelect(stationId: string): void;
}

export function StationList(props: StationListProps) {
  const { rows, query, onChangeQuery, selectedStationId, onSelect } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasSidePanel } = useLayout();
  const nowMs = useFocusedWallTime(COUNTDOWN_INTERVAL_MS);
  const { lake, timetable, utcOffsets } = usePack().content;
  const hasTimetable = findTimetable([timetable], toLakeTime(nowMs, utcOffsets).date) !== undefined;
  // The notice would repeat the detail pane, or push the matches under the keyboard.
  const hasNotice = !hasTimetable && !hasSidePanel && query === '';
  const sourceKey = lake.isSample ? 'common.sampleData' : 'departures.list.source';
  const summary = [
    t(rows[0]?.distanceM === null ? 'departures.list.byName' : 'departures.list.byDistance'),
    !hasNotice && t(hasTimetable ? sourceKey : 'departures.missing.today'),
  ];
  return (
    <FlatList
      data={rows}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, distanceM } }) => (
        <StationRow
          station={place}
          distanceM={distanceM}
          nowMs={nowMs}
          isSelected={place.id === selectedStationId}
          onSelect={onSelect}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            label={t('departures.list.search')}
            query={query}
            onChangeQuery={onChangeQuery}
          />
          {hasNotice && <MissingTimetableNotice />}
          {rows.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {summary.filter(Boolean).join(' · ')}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={Ship} title={t('departures.list.noMatch')}>
          <Button label={t('common.clearSearch')} onPress={() => onChangeQuery('')} />
        </EmptyState>
      }
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

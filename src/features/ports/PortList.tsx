import Sailboat from 'lucide-react-native/icons/sailboat';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Port } from '../../../contracts/port';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme/metrics';
import type { WithDistance } from '../guide/sortByDistance';
import { EMPTY_PORT_FILTER, type PortFilter } from './filterPorts';
import { PortFilterChips } from './PortFilterChips';
import { PortRow } from './PortRow';

interface PortListProps {
  rows: WithDistance<Port>[];
  filter: PortFilter;
  onChangeFilter(filter: PortFilter): void;
  selectedPortId?: string;
  onSelect(portId: string): void;
}

export function PortList({
  rows,
  filter,
  onChangeFilter,
  selectedPortId,
  onSelect,
}: PortListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const order = rows[0]?.distanceM === null ? 'byName' : 'byDistance';
  return (
    <FlatList
      data={rows}
      extraData={selectedPortId}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, distanceM } }) => (
        <PortRow
          port={place}
          distanceM={distanceM}
          isSelected={place.id === selectedPortId}
          onSelect={onSelect}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View>
          <PortFilterChips filter={filter} onChange={onChangeFilter} />
          {rows.length > 0 && (
            <AppText
              aria-live="polite"
              variant="caption"
              color="textSecondary"
              style={styles.count}
            >
              {`${t('ports.portCount', { count: rows.length })} · ${t(`ports.order.${order}`)}`}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Sailboat}
          title={t('ports.empty.title')}
          message={t('ports.empty.message')}
        >
          <Button
            variant="primary"
            label={t('ports.empty.showAll')}
            onPress={() => onChangeFilter(EMPTY_PORT_FILTER)}
          />
        </EmptyState>
      }
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  count: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

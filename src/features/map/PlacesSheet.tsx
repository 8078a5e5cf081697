import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme/metrics';
import { PLACE_ICONS } from './placeIcons';
import { getPlaceKey, type Place } from './places';
import { useOpenPlace } from './useOpenPlace';

const MAX_ROW_COUNT = 50;

/** Lists the places of a cluster that no zoom separates. */
export function PlacesSheet({ places, onClose }: { places: Place[]; onClose(): void }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const omittedCount = places.length - MAX_ROW_COUNT;
  return (
    <Sheet title={t('map.placesHere', { count: places.length })} maxHeight="60%" onClose={onClose}>
      <View style={styles.rows}>
        {places.slice(0, MAX_ROW_COUNT).map((place) => (
          <ListRow
            key={getPlaceKey(place)}
            title={place.name}
            subtitle={t(`search.kinds.${place.kind}`)}
            leading={<IconTile glyph={PLACE_ICONS[place.icon]} />}
            onPress={() => {
              onClose();
              openPlace(place);
            }}
          />
        ))}
      </View>
      {omittedCount > 0 && (
        <AppText color="textSecondary">{t('map.morePlaces', { count: omittedCount })}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });

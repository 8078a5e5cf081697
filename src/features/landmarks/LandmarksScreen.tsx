import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { LandmarkTile, TILE_PADDING } from './LandmarkTile';

const FOUR_COLUMN_MIN_WIDTH = 1_000;

function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const { hasSidePanel, isLargeText } = useLayout();
  if (!hasSidePanel) {
    return isLargeText ? 1 : 2;
  }
  if (isLargeText) {
    return 2;
  }
  return width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3;
}

export default function LandmarksScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { screenMargin } = useLayout();
  const { landmarks } = usePack().content;
  const columnCount = useColumnCount();
  return (
    <Screen title={t('shell.drawer.Landmarks')} navigationButton="menu">
      <FlatList
        // A FlatList cannot change its column count while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        initialNumToRender={5}
        data={landmarks}
        renderItem={({ item }) => <LandmarkTile landmark={item} columnCount={columnCount} />}
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {t('landmarks.sightCount', { count: landmarks.length })}
          </AppText>
        }
        contentContainerStyle={{
          paddingHorizontal: screenMargin - TILE_PADDING,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: TILE_PADDING } });

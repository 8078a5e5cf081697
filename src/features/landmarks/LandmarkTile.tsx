import { useNavigation } from '@react-navigation/native';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { Pressable, StyleSheet } from 'react-native';

import type { Landmark } from '../../../contracts/landmark';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { PRESSED_STYLE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { PackPicture } from '../content-pack/PackPicture';

export function LandmarkTile({
  landmark,
  columnCount,
}: {
  landmark: Landmark;
  columnCount: number;
}) {
  const language = useLanguage();
  const navigation = useNavigation();
  const isNight = useTheme().themeName === 'night';
  const widthStyle = { width: `${100 / columnCount}%` } as const;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('LandmarkDetail', { landmarkId: landmark.id })}
      style={({ pressed }) => [styles.tile, widthStyle, pressed && PRESSED_STYLE]}
    >
      <PackPicture
        path={landmark.thumbnailPath}
        nightIcon={LandmarkIcon}
        style={[styles.picture, isNight ? styles.iconSize : styles.imageSize]}
      />
      <AppText variant="bodyStrong" style={styles.text}>
        {landmark.name[language]}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {landmark.locality[language]}
      </AppText>
    </Pressable>
  );
}

/** Half the gap between two tiles. */
export const TILE_PADDING = 6;

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, paddingVertical: SPACING.sm },
  picture: { marginBottom: SPACING.sm, borderRadius: RADIUS.card },
  imageSize: { aspectRatio: 3 / 2 },
  iconSize: { height: 64 },
  text: { flexShrink: 0 },
});

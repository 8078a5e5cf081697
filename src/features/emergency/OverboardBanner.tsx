import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PRESSED_STYLE, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { CourseToMark } from './CourseToMark';

const MIN_WIDTH_FOR_DIRECTION = 360;

/** A strip at the top of the map's panel. A tap opens the emergency screen. */
export function OverboardBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLandscapePhone, isLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const isCompact = isLandscapePhone || isLargeText || width < MIN_WIDTH_FOR_DIRECTION;
  const mark = useStore(useRuntime().overboardStore, (state) => state.mark);
  if (mark === null) {
    return null;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Emergency')}
      style={({ pressed }) => [styles.banner, pressed && PRESSED_STYLE]}
    >
      <View style={styles.text}>
        <AppText variant="headline" color="onDanger">
          {t('emergency.overboard.title')}
        </AppText>
        <CourseToMark mark={mark} color="onDanger" isCompact={isCompact} />
      </View>
      <Icon glyph={ChevronRight} color="onDanger" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.danger,
  },
  text: { flex: 1 },
}));

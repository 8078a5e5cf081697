import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import Anchor from 'lucide-react-native/icons/anchor';
import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { POSTER_PATHS } from '../../contracts/posters';
import { PackPicture } from '../features/content-pack/PackPicture';
import { usePack } from '../features/content-pack/usePack';
import { formatDate } from '../i18n/formatDate';
import { useLanguage } from '../i18n/useLanguage';
import { AppText } from '../ui/AppText';
import type { IconGlyph } from '../ui/Icon';
import { SPACING } from '../ui/theme/metrics';
import { useTheme } from '../ui/theme/useTheme';
import { useLayout } from '../ui/useLayout';
import { DrawerRow } from './DrawerRow';
import type { DrawerRoutes } from './routes';
import { useRuntime } from './useRuntime';

const POSTER_HEIGHT = 112;

const ENTRIES: readonly { name: keyof DrawerRoutes; icon: IconGlyph }[] = [
  { name: 'Map', icon: MapIcon },
  { name: 'Points', icon: MapPin },
  { name: 'AnchorWatch', icon: Anchor },
  { name: 'Ports', icon: Sailboat },
  { name: 'Stations', icon: Ship },
  { name: 'Landmarks', icon: Landmark },
  { name: 'Conditions', icon: Thermometer },
  { name: 'Info', icon: BookOpen },
  { name: 'Settings', icon: Settings },
];

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { themeName } = useTheme();
  const pack = usePack();
  const { hasPermanentDrawer, isLandscapePhone, isLargeText } = useLayout();
  const isVisible = useDrawerStatus() === 'open' || hasPermanentDrawer;
  const isArmed = useStore(
    useRuntime().anchorWatch,
    (watch) => watch.state !== 'off' && !watch.isInterrupted,
  );
  const packDate = formatDate(pack.publishedAt, 'dayMonthYear', language);
  // The Dark theme's light status bar would be unreadable on the poster's pale sky.
  const paddingTop = themeName === 'dark' || isLandscapePhone ? insets.top : 0;
  const posterHeight = POSTER_HEIGHT + insets.top - paddingTop;

  return (
    <ScrollView
      aria-hidden={!isVisible}
      contentContainerStyle={{ paddingTop, paddingBottom: insets.bottom + SPACING.lg }}
    >
      {!isLandscapePhone && (
        <PackPicture path={POSTER_PATHS.lake} style={{ height: posterHeight }} />
      )}
      <View style={{ paddingLeft: insets.left }}>
        <AppText role="heading" variant={isLargeText ? 'headline' : 'title'} style={styles.title}>
          {t('shell.appName')}
        </AppText>
        {ENTRIES.map(({ name, icon }) => (
          <DrawerRow
            key={name}
            icon={icon}
            label={t(`shell.drawer.${name}`)}
            badge={name === 'AnchorWatch' && isArmed ? t('shell.armedBadge') : undefined}
            isSelected={state.routes[state.index]?.name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {pack.content.lake.isSample
            ? t('common.sampleData')
            : t('shell.lakeDataDate', { date: packDate })}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});

import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MapScreen from '../features/map/MapScreen';
import { TOUCH_TARGET } from '../ui/theme/metrics';
import { useLayout } from '../ui/useLayout';
import { DrawerContent } from './DrawerContent';
import { renderScreenLayout } from './renderScreenLayout';
import type { DrawerRoutes } from './routes';

const Points = lazy(() => import('../features/points/PointsScreen'));
const AnchorWatch = lazy(() => import('../features/anchor-watch/AnchorWatchScreen'));
const Ports = lazy(() => import('../features/ports/PortsScreen'));
const Stations = lazy(() => import('../features/departures/StationsScreen'));
const Landmarks = lazy(() => import('../features/landmarks/LandmarksScreen'));
const Conditions = lazy(() => import('../features/conditions/ConditionsScreen'));
const Info = lazy(() => import('../features/info/InfoScreen'));
const Settings = lazy(() => import('../features/settings/SettingsScreen'));

const Drawer = createDrawerNavigator<DrawerRoutes>();

function renderDrawerContent(props: DrawerContentComponentProps) {
  return <DrawerContent {...props} />;
}

export function DrawerNavigator() {
  const { t } = useTranslation();
  const { hasPermanentDrawer, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  // A tap on the overlay closes the drawer, so the overlay stays one touch target wide.
  const maxWidth = useWindowDimensions().width - TOUCH_TARGET;
  const frontWidth = Math.min((isLargeText ? 360 : 304) + insets.left, maxWidth);
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        drawerType: hasPermanentDrawer ? 'permanent' : 'front',
        drawerStyle: { width: hasPermanentDrawer ? 280 : frontWidth },
        overlayAccessibilityLabel: t('common.close'),
      }}
    >
      {/* A swipe from the edge of the map must pan it. */}
      <Drawer.Screen name="Map" component={MapScreen} options={{ swipeEnabled: false }} />
      <Drawer.Screen name="Points" component={Points} />
      <Drawer.Screen name="AnchorWatch" component={AnchorWatch} options={{ swipeEnabled: false }} />
      <Drawer.Screen name="Ports" component={Ports} />
      <Drawer.Screen name="Stations" component={Stations} />
      <Drawer.Screen name="Landmarks" component={Landmarks} />
      <Drawer.Screen name="Conditions" component={Conditions} />
      <Drawer.Screen name="Info" component={Info} />
      <Drawer.Screen name="Settings" component={Settings} />
    </Drawer.Navigator>
  );
}

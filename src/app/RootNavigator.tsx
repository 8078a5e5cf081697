import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useMemo } from 'react';

import { useTheme } from '../ui/theme/useTheme';
import { DrawerNavigator } from './DrawerNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackRoutes } from './routes';

const PointEditor = lazy(() => import('../features/points/PointEditorScreen'));
const PortDetail = lazy(() => import('../features/ports/PortDetailScreen'));
const StationDepartures = lazy(() => import('../features/departures/StationDeparturesScreen'));
const LandmarkDetail = lazy(() => import('../features/landmarks/LandmarkDetailScreen'));
const InfoSection = lazy(() => import('../features/info/InfoSectionScreen'));
const Article = lazy(() => import('../features/info/ArticleScreen'));
const Emergency = lazy(() => import('../features/emergency/EmergencyScreen'));
const Search = lazy(() => import('../features/search/SearchScreen'));
const About = lazy(() => import('../features/settings/AboutScreen'));

const Stack = createNativeStackNavigator<StackRoutes>();

export type NavigationRef = NavigationContainerRefWithCurrent<StackRoutes>;

function useNavigationTheme(): Theme {
  const { themeName, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = themeName === 'day' ? DefaultTheme : DarkTheme;
    const { background, surface: card, divider: border } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card, border } };
  }, [themeName, colors]);
}

export function RootNavigator({ navigationRef }: { navigationRef: NavigationRef }) {
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={DrawerNavigator} />
        <Stack.Screen name="PointEditor" component={PointEditor} />
        <Stack.Screen name="PortDetail" component={PortDetail} />
        <Stack.Screen name="StationDepartures" component={StationDepartures} />
        <Stack.Screen name="LandmarkDetail" component={LandmarkDetail} />
        <Stack.Screen name="InfoSection" component={InfoSection} />
        <Stack.Screen name="Article" component={Article} />
        <Stack.Screen name="Emergency" component={Emergency} />
        <Stack.Screen name="Search" component={Search} />
        <Stack.Screen name="About" component={About} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

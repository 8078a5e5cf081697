import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InfoSection } from '../../contracts/article';
import type { LatLon } from '../../contracts/common';

export type DrawerRoutes = {
  Map: { focus?: LatLon | { zoneId: string } } | undefined;
  Points: undefined;
  AnchorWatch: undefined;
  Ports: undefined;
  Stations: undefined;
  Landmarks: undefined;
  Conditions: undefined;
  Info: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<DrawerRoutes> | undefined;
  PointEditor: { pointId: string } | { position: LatLon };
  PortDetail: { portId: string };
  StationDepartures: { stationId: string; destinationId?: string };
  LandmarkDetail: { landmarkId: string };
  InfoSection: { section: InfoSection };
  Article: { articleId: string };
  Emergency: undefined;
  Search: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

import { useNavigation } from '@react-navigation/native';

import type { Place } from './places';

/** Returns a function that opens the detail screen of a place, or the editor of a user point. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return ({ kind, id }) => {
    switch (kind) {
      case 'port':
        return navigation.navigate('PortDetail', { portId: id });
      case 'station':
        return navigation.navigate('StationDepartures', { stationId: id });
      case 'landmark':
        return navigation.navigate('LandmarkDetail', { landmarkId: id });
      case 'point':
        return navigation.navigate('PointEditor', { pointId: id });
    }
  };
}

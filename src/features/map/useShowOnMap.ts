import { useNavigation } from '@react-navigation/native';

import type { LatLon } from '../../../contracts/common';

/** Returns a function that closes every detail screen and centres the map on a position. */
export function useShowOnMap(): (position: LatLon) => void {
  const navigation = useNavigation();
  return ({ lat, lon }) =>
    navigation.navigate('Home', { screen: 'Map', params: { focus: { lat, lon } } }, { pop: true });
}

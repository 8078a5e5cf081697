import { useNavigation } from '@react-navigation/native';

import type { Zone } from '../../../contracts/zone';
import { useSetting } from '../settings/useSetting';

/** Returns a function that closes every detail screen, enables a zone's layer and fits its bounds. */
export function useShowZoneOnMap(): (zone: Zone) => void {
  const navigation = useNavigation();
  const [layerVisibility, setLayerVisibility] = useSetting('layerVisibility');
  return ({ id, type }) => {
    if (!layerVisibility[type]) {
      setLayerVisibility({ ...layerVisibility, [type]: true });
    }
    const focus = { zoneId: id };
    navigation.navigate('Home', { screen: 'Map', params: { focus } }, { pop: true });
  };
}

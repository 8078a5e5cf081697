import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../app/useRuntime';
import type { Destination } from './goToStore';

/** Returns a function that sets the destination and returns to the map. */
export function useGoTo(): (destination: Destination) => void {
  const { goToStore } = useRuntime();
  const navigation = useNavigation();
  return (destination) => {
    goToStore.setDestination(destination);
    navigation.navigate('Home', { screen: 'Map' }, { pop: true });
  };
}

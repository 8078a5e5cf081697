import type { StyleProp, ViewStyle } from 'react-native';
import type { Destination } from './goToStore';

export function GoToButton(_props: { destination: Destination; style?: StyleProp<ViewStyle> }) {
  return null;
}

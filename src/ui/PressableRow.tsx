import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_STYLE, ROW_STYLE } from './theme/metrics';

export interface PressableRowProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A row that dims while it is pressed. */
export function PressableRow({ style, ...pressableProps }: PressableRowProps) {
  return (
    <Pressable
      style={({ pressed }) => [ROW_STYLE, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

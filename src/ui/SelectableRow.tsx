import { Pressable } from 'react-native';

import type { PressableRowProps } from './PressableRow';
import { ROW_STYLE } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface SelectableRowProps extends PressableRowProps {
  isSelected: boolean;
}

/** A row that is highlighted while it is pressed or selected. */
export function SelectableRow({ isSelected, style, ...pressableProps }: SelectableRowProps) {
  const highlightStyle = { backgroundColor: useTheme().colors.surfaceVariant };
  return (
    <Pressable
      aria-selected={isSelected}
      style={({ pressed }) => [ROW_STYLE, style, (pressed || isSelected) && highlightStyle]}
      {...pressableProps}
    />
  );
}

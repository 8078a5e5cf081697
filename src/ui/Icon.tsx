import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { ICON_SIZE } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ glyph: Glyph, color = 'textPrimary', size = ICON_SIZE }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}

import type { LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconGlyph } from './Icon';

/** Draws `pathData` on Lucide's 24 × 24 grid, for an icon that Lucide lacks. */
export function createGlyph(pathData: string): IconGlyph {
  return forwardRef(({ color, size, strokeWidth }: LucideProps, _ref) => (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={pathData}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ));
}

import type { LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/** A harbour crane in the style of the Lucide icons, which have none. */
export const CraneIcon = forwardRef<Svg, LucideProps>(({ color, size, strokeWidth }, ref) => (
  <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
    <Path
      d="M3 21h8M7 21V3l14 4H3l4-4M18 7v6a2.5 2.5 0 1 1-2.5 2.5"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
));

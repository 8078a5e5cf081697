import { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme/useTheme';
import { getPointBearingDeg, type Point } from './projection';

/** The bow points up. The stern is long enough to show from under the anchor's marker. */
const HULL_PATH = 'M0 -12C7 -4 8.5 6 8.5 14L6.5 27H-6.5L-8.5 14C-8.5 6 -7 -4 0 -12Z';

interface BoatLayerProps {
  boat: Point;
  anchor: Point;
  accuracyDp: number;
  isStale: boolean;
}

/** A boat at anchor lies with its bow towards it, so the hull needs no heading. */
export function BoatLayer({ boat, anchor, accuracyDp, isStale }: BoatLayerProps) {
  const { colors } = useTheme();
  const toAnchor = { x: anchor.x - boat.x, y: anchor.y - boat.y };
  const bearingDeg = Math.hypot(toAnchor.x, toAnchor.y) < 1 ? 0 : getPointBearingDeg(toAnchor);
  return (
    <>
      <Line
        x1={anchor.x}
        y1={anchor.y}
        x2={boat.x}
        y2={boat.y}
        stroke={colors.vessel}
        strokeWidth={1.5}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      <G transform={`translate(${boat.x} ${boat.y}) rotate(${bearingDeg})`}>
        <Circle r={accuracyDp} fill={colors.primary} fillOpacity={0.16} />
        <Path
          d={HULL_PATH}
          fill={isStale ? colors.water : colors.vessel}
          stroke={isStale ? colors.vessel : colors.water}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}

import { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme/useTheme';
import { MARKER_SIZE } from './AnchorMarker';
import { createPolarPoint, getPointBearingDeg, type Point } from './projection';

/** The bow points up. */
const HULL_PATH = 'M0 -15C7 -7 8.5 2 8.5 9L6.5 20H-6.5L-8.5 9C-8.5 2 -7 -7 0 -15Z';
const BOW_LENGTH = 13;

interface BoatLayerProps {
  boat: Point;
  anchor: Point;
  accuracyDp: number;
  symbolScale: number;
  isStale: boolean;
}

/** A boat at anchor lies with its bow towards it, so the hull needs no heading. */
export function BoatLayer({ boat, anchor, accuracyDp, symbolScale, isStale }: BoatLayerProps) {
  const { colors } = useTheme();
  const fromAnchor = { x: boat.x - anchor.x, y: boat.y - anchor.y };
  const distanceDp = Math.hypot(fromAnchor.x, fromAnchor.y);
  const bearingDeg = distanceDp < 1 ? 225 : getPointBearingDeg(fromAnchor);
  // The hull stays clear of the anchor's marker. The accuracy circle keeps the true position.
  const minDistanceDp = (MARKER_SIZE / 2 + BOW_LENGTH) * symbolScale;
  const offset = createPolarPoint(bearingDeg, Math.max(distanceDp, minDistanceDp));
  const hull = { x: anchor.x + offset.x, y: anchor.y + offset.y };
  return (
    <>
      <Circle cx={boat.x} cy={boat.y} r={accuracyDp} fill={colors.primary} fillOpacity={0.16} />
      <Line
        x1={anchor.x}
        y1={anchor.y}
        x2={hull.x}
        y2={hull.y}
        stroke={colors.vessel}
        strokeWidth={1.5}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      <Path
        d={HULL_PATH}
        transform={`translate(${hull.x} ${hull.y}) rotate(${bearingDeg + 180}) scale(${symbolScale})`}
        fill={isStale ? colors.water : colors.vessel}
        stroke={isStale ? colors.vessel : colors.water}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
    </>
  );
}

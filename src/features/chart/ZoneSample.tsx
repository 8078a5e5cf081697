import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, Path, Pattern, Rect } from 'react-native-svg';

import type { ZoneType } from '../../../contracts/zone';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';
import {
  AREA_STYLES,
  type AreaType,
  BUOYS,
  getAreaTint,
  type LineStyle,
  SHORE_BOUNDARIES,
} from './zoneStyles';

const WIDTH = 56;
const HEIGHT = 36;
const AREA = { x: 6, y: 6, width: 44, height: 24 };
const BUOY_CENTERS = [6, 20.7, 35.3, 50].flatMap((cx) => [6, 30].map((cy) => ({ cx, cy })));
const SHORE_EDGES = { land: 5, inner: 16, outer: 27 };

function createStroke(stroke: string, { width, dashes }: LineStyle) {
  return { stroke, strokeWidth: width, strokeDasharray: dashes };
}

function ShoreBands() {
  const { colors } = useTheme();
  const bands = [
    [SHORE_EDGES.outer, colors.shoreOuterFill, colors.zoneShoreSpeed, SHORE_BOUNDARIES.outer],
    [SHORE_EDGES.inner, colors.shoreInnerFill, colors.zoneShoreSpeed, SHORE_BOUNDARIES.inner],
    [SHORE_EDGES.land, colors.land, colors.shoreline, { width: 1 }],
  ] as const;
  return bands.flatMap(([y, fill, stroke, line]) => [
    <Rect key={`fill-${y}`} width={WIDTH} height={y} fill={fill} />,
    <Line key={`line-${y}`} x2={WIDTH} y1={y} y2={y} {...createStroke(stroke, line)} />,
  ]);
}

function PatternedArea({ type }: { type: AreaType }) {
  const { colors, themeName } = useTheme();
  const patternId = useId();
  const { color, boundary, pattern } = AREA_STYLES[type];
  const tint = getAreaTint(type, themeName);
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={pattern.width}
          height={pattern.height}
        >
          <Path
            d={pattern.path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={pattern.strokeWidth}
            strokeOpacity={pattern.opacity}
            strokeLinecap="round"
          />
        </Pattern>
      </Defs>
      <Rect {...AREA} fill={tint.color} fillOpacity={tint.opacity} />
      <Rect {...AREA} fill={`url(#${patternId})`} {...createStroke(colors[color], boundary)} />
      {type === 'lock' &&
        BUOY_CENTERS.map((center) => (
          <Circle
            key={`${center.cx}-${center.cy}`}
            {...center}
            r={(BUOYS.diameter + 1) / 2}
            fill={colors.buoy}
            stroke={colors.zoneLock}
          />
        ))}
    </>
  );
}

/** A decorative sample of how the chart draws one zone type. */
export function ZoneSample({ type }: { type: ZoneType }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sample}>
      <Svg width={WIDTH} height={HEIGHT}>
        {type === 'shore_speed' ? <ShoreBands /> : <PatternedArea type={type} />}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: {
    width: WIDTH,
    height: HEIGHT,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.water,
  },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../ui/AppText';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import type { Point, SparklineGeometry } from './sparklineGeometry';

const HEIGHT = 64;
/** Leaves room for the dot at the latest value. */
const INSET = 5;

interface SparklineProps {
  geometry: SparklineGeometry;
  color: ColorName;
  formatValue(value: number): string;
}

/** The first point is repeated, so that a value between two gaps is drawn as a dot. */
function formatLinePath(points: Point[]): string {
  const pairs = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `M${pairs[0]}L${pairs.join(' ')}`;
}

function formatAreaPath(points: Point[]): string {
  return `${formatLinePath(points)}V${HEIGHT}H${points[0]?.x.toFixed(1)}Z`;
}

export function Sparkline({ geometry, color, formatValue }: SparklineProps) {
  const { t } = useTranslation();
  const stroke = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  const segments = geometry.segments.map((segment) =>
    segment.map(({ x, y }) => ({
      x: 1 + x * (width - INSET - 1),
      y: INSET + y * (HEIGHT - 3 * INSET),
    })),
  );
  const latestPoint = segments.flat().pop();
  const range = { min: formatValue(geometry.minValue), max: formatValue(geometry.maxValue) };
  return (
    <View accessible style={styles.sparkline}>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            <Path d={segments.map(formatAreaPath).join('')} fill={stroke} fillOpacity={0.12} />
            <Path
              d={segments.map(formatLinePath).join('')}
              fill="none"
              stroke={stroke}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {latestPoint && <Circle cx={latestPoint.x} cy={latestPoint.y} r={4} fill={stroke} />}
          </Svg>
        )}
      </View>
      <View style={styles.legend}>
        <AppText variant="caption" color="textSecondary">
          {t('conditions.sevenDays')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('conditions.range', range)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { gap: SPACING.xs },
  plot: { height: HEIGHT },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

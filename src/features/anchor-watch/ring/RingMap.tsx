import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import type { LatLon } from '../../../../contracts/common';
import { calculateDistanceM } from '../../../geo/sphere';
import type { ColorName } from '../../../ui/theme/colors';
import { useTheme } from '../../../ui/theme/useTheme';
import { calculateThresholdM } from '../rules/anchorRule';
import { isFreshFix } from '../rules/freshFix';
import type { LiveWatch } from '../useLiveWatch';
import { AnchorMarker } from './AnchorMarker';
import { BoatLayer } from './BoatLayer';
import { CompassRing } from './CompassRing';
import { calculateRangeM, type Point, projectPosition, unprojectPoint } from './projection';
import { ShoreLayer } from './ShoreLayer';
import { TrackLayer } from './TrackLayer';

/** The drawing extends this far beyond the view, behind the header, legend and insets. */
const OVERFLOW_DP = 200;
const EDGE_MARGIN_DP = 4;
/** On a smaller map, the boat and the anchor shrink. */
const FULL_SIZE_RANGE_DP = 120;
const MIN_SYMBOL_SCALE = 0.6;
const ORIGIN: Point = { x: 0, y: 0 };
const RING_COLORS = { off: 'primary', armed: 'successText', alarm: 'dangerText' } as const;

interface RingMapProps {
  watch: LiveWatch;
  /** Null until there is a position. */
  center: LatLon | null;
  radiusM: number;
  /** Makes the anchor draggable. */
  onMoveAnchor?(center: LatLon): void;
}

/** Keeps a distant boat at the edge of the map, in its true direction. */
function limitDistance({ x, y }: Point, maxDistance: number): Point {
  const factor = Math.min(1, maxDistance / Math.hypot(x, y));
  return { x: x * factor, y: y * factor };
}

function getRingColor({ state, isInterrupted, silencedUntilMs, nowMs }: LiveWatch): ColorName {
  const isSilenced = state === 'armed' && silencedUntilMs !== null && silencedUntilMs > nowMs;
  return isInterrupted || isSilenced ? 'warningText' : RING_COLORS[state];
}

/** A north-up map around the anchor. Its parent supplies the water colour and clips it. */
export function RingMap({ watch, center, radiusM, onMoveAnchor }: RingMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [dragOffset, setDragOffset] = useState<Point | null>(null);
  const { usableFix: fix, track, nowMs } = watch;
  const accuracyM = fix?.accuracyM ?? 0;
  const distanceM = center && fix ? calculateDistanceM(center, fix) : 0;
  const rangeDp = Math.min(width, height) / 2 - EDGE_MARGIN_DP;
  const dpPerMetre = rangeDp / calculateRangeM(radiusM, accuracyM, distanceM);
  const symbolScale = Math.max(MIN_SYMBOL_SCALE, Math.min(1, rangeDp / FULL_SIZE_RANGE_DP));
  const projection = center && { center, dpPerMetre };
  const anchor = dragOffset ?? ORIGIN;
  const color = getRingColor(watch);

  return (
    <View
      accessible
      role="img"
      aria-label={t('anchor.map.description', { radius: radiusM })}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.map}
    >
      {rangeDp > 0 && (
        <View style={styles.drawing}>
          <Svg width={width + 2 * OVERFLOW_DP} height={height + 2 * OVERFLOW_DP}>
            <G transform={`translate(${width / 2 + OVERFLOW_DP} ${height / 2 + OVERFLOW_DP})`}>
              <Circle
                cx={anchor.x}
                cy={anchor.y}
                r={radiusM * dpPerMetre}
                fill={colors.shoreOuterFill}
              />
              {projection && <ShoreLayer {...projection} />}
              <G transform={`translate(${anchor.x} ${anchor.y})`}>
                <CompassRing
                  radiusM={radiusM}
                  radiusDp={radiusM * dpPerMetre}
                  thresholdDp={calculateThresholdM({ radiusM }, { accuracyM }) * dpPerMetre}
                  color={color}
                />
              </G>
              {projection && <TrackLayer track={track} {...projection} />}
              {projection && fix && (
                <BoatLayer
                  boat={limitDistance(projectPosition(projection, fix), rangeDp)}
                  anchor={anchor}
                  accuracyDp={accuracyM * dpPerMetre}
                  symbolScale={symbolScale}
                  isStale={!isFreshFix(fix, nowMs)}
                />
              )}
            </G>
          </Svg>
        </View>
      )}
      <AnchorMarker
        offset={anchor}
        scale={symbolScale}
        color={color}
        isDraggable={projection !== null && onMoveAnchor !== undefined}
        onDrag={setDragOffset}
        onDrop={(offset) => projection && onMoveAnchor?.(unprojectPoint(projection, offset))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  drawing: { position: 'absolute', top: -OVERFLOW_DP, left: -OVERFLOW_DP, pointerEvents: 'none' },
});

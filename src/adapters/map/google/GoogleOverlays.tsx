import { Circle, Polyline } from 'react-native-maps';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { LatLon } from '../../../../contracts/common';
import {
  calculateCourseEnd,
  OVERLAY_STYLES,
  selectVesselSymbol,
} from '../../../features/chart/overlayShapes';
import { VESSEL_SHAPES, VESSEL_SYMBOL_SIZE } from '../../../features/chart/symbolStyles';
import type { MapOverlays, Vessel } from '../../../services/MapView';
import type { ReadableStore } from '../../../services/ReadableStore';
import { useTheme } from '../../../ui/theme/useTheme';
import { Badge } from './Badge';
import { applyOpacity, toLatLng } from './conversions';
import { ViewMarker } from './ViewMarker';

const Z_INDEXES = { shape: 2, mark: 3, vessel: 4 };

function Line(props: { from: LatLon; to: LatLon; color: string; width: number }) {
  return (
    <Polyline
      coordinates={[props.from, props.to].map(toLatLng)}
      strokeColor={props.color}
      strokeWidth={props.width}
      zIndex={Z_INDEXES.shape}
    />
  );
}

function VesselOverlay({ vessel }: { vessel: Vessel }) {
  const { colors } = useTheme();
  const symbol = selectVesselSymbol(vessel);
  const courseEnd = calculateCourseEnd(vessel);
  const accuracyColor = applyOpacity(colors.primary, OVERLAY_STYLES.accuracyOpacity);
  return (
    <>
      <Circle
        center={toLatLng(vessel)}
        radius={vessel.accuracyM}
        fillColor={accuracyColor}
        strokeColor={accuracyColor}
        zIndex={Z_INDEXES.shape}
      />
      {courseEnd && (
        <Line
          from={vessel}
          to={courseEnd}
          color={colors.vessel}
          width={OVERLAY_STYLES.courseLine.width}
        />
      )}
      <ViewMarker
        key={symbol}
        identifier={symbol}
        position={vessel}
        flat
        rotation={vessel.headingDeg ?? 0}
        zIndex={Z_INDEXES.vessel}
      >
        <Svg width={VESSEL_SYMBOL_SIZE} height={VESSEL_SYMBOL_SIZE}>
          {VESSEL_SHAPES[symbol].map(({ path, fill, stroke, strokeWidth }) => (
            <Path
              key={stroke}
              d={path}
              fill={colors[fill]}
              stroke={colors[stroke]}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </ViewMarker>
    </>
  );
}

function AnchorRing({ center, radiusM }: NonNullable<MapOverlays['anchorRing']>) {
  const { successText } = useTheme().colors;
  return (
    <>
      <Circle
        center={toLatLng(center)}
        radius={radiusM}
        fillColor={applyOpacity(successText, OVERLAY_STYLES.anchorRingOpacity)}
        strokeColor={successText}
        strokeWidth={OVERLAY_STYLES.anchorRing.width}
        zIndex={Z_INDEXES.shape}
      />
      <ViewMarker identifier="anchor" position={center} zIndex={Z_INDEXES.mark}>
        <Badge name="anchor" />
      </ViewMarker>
    </>
  );
}

/** The only part of the Google map that renders for a new fix. */
export function GoogleOverlays({ overlays }: { overlays: ReadableStore<MapOverlays> }) {
  const { colors } = useTheme();
  const { vessel, anchorRing, goToLine, overboardMark } = useStore(overlays);
  return (
    <>
      {anchorRing && <AnchorRing {...anchorRing} />}
      {goToLine && (
        <>
          <Line {...goToLine} color={colors.primary} width={OVERLAY_STYLES.goToLine.width} />
          <ViewMarker identifier="destination" position={goToLine.to} zIndex={Z_INDEXES.mark}>
            <Badge name="destination" />
          </ViewMarker>
        </>
      )}
      {overboardMark && (
        <ViewMarker identifier="overboard" position={overboardMark} zIndex={Z_INDEXES.mark}>
          <Badge name="overboard" />
        </ViewMarker>
      )}
      {vessel && <VesselOverlay vessel={vessel} />}
    </>
  );
}

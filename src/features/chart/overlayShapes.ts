import type { LatLon } from '../../../contracts/common';
import { calculateDestination } from '../../geo/sphere';
import type { Vessel } from '../../services/MapView';
import type { VesselSymbol } from './symbolStyles';
import type { LineStyle } from './zoneStyles';

const COURSE_LINE_DURATION_S = 120;

export const OVERLAY_STYLES = {
  accuracyOpacity: 0.16,
  anchorRingOpacity: 0.12,
  anchorRing: { width: 2.5 } satisfies LineStyle,
  courseLine: { width: 2 } satisfies LineStyle,
  goToLine: { width: 3, dashes: [9, 6] } satisfies LineStyle,
};

export function selectVesselSymbol({ headingDeg, isStale }: Vessel): VesselSymbol {
  return `vessel-${headingDeg === null ? 'dot' : 'arrow'}${isStale ? '-hollow' : ''}`;
}

/** Returns the position after two minutes on the present course, or null if that is unknown. */
export function calculateCourseEnd(vessel: Vessel): LatLon | null {
  const { headingDeg, speedMps, isStale } = vessel;
  if (headingDeg === null || speedMps === null || isStale) {
    return null;
  }
  return calculateDestination(vessel, headingDeg, speedMps * COURSE_LINE_DURATION_S);
}

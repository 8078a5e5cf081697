import type { LocationAccess } from '../../services/LocationPermissions';
import type { PositionState } from '../position/positionRules';

interface BannerConditions {
  zoneAlertKind: 'speeding' | 'closed_area' | 'advance_warning' | null;
  hasOverboardMark: boolean;
  locationAccess: LocationAccess;
  fixQuality: PositionState['quality'];
  isOutsideCoverage: boolean;
}

export type BannerKind = 'zone' | 'overboard' | 'permission' | 'coverage';

/** Returns the most urgent banner. The readouts, not a banner, explain a missing or poor fix. */
export function selectBanner(conditions: BannerConditions): BannerKind | null {
  if (conditions.zoneAlertKind === 'speeding') {
    return 'zone';
  }
  if (conditions.hasOverboardMark) {
    return 'overboard';
  }
  if (conditions.zoneAlertKind !== null) {
    return 'zone';
  }
  if (conditions.locationAccess !== 'precise') {
    return 'permission';
  }
  return conditions.fixQuality === 'good' && conditions.isOutsideCoverage ? 'coverage' : null;
}

import type { Zone } from '../../../contracts/zone';
import type { Activity } from '../settings/settings';
import { isSpeedZone, type SpeedZone } from '../speed/speedWarning';
import { isClosedTo } from './craft';
import type { ZoneNotice } from './notices';
import type { Warnings } from './warnings';

export type ZoneAlert =
  | { kind: 'speeding'; zone: SpeedZone }
  | { kind: 'closed_area'; zone: Zone }
  | { kind: 'advance_warning'; zone: Zone };

export interface AlertSelection {
  /** The most urgent zone alert, which `ZoneBanner` shows. */
  alert: ZoneAlert | null;
  /** The distance to the zone of an advance warning, or 0. */
  alertDistanceM: number;
}

/** A closed area outranks a speed zone, which outranks a protected area that is open to the craft. */
function rankNotice({ zone }: ZoneNotice, activity: Activity): number {
  if (isClosedTo(zone, activity)) {
    return 0;
  }
  return isSpeedZone(zone) ? 1 : 2;
}

export function selectAlert(
  { speed, closedAreas, zonesAhead }: Warnings,
  activity: Activity,
): AlertSelection {
  if (speed.zone !== null) {
    return { alert: { kind: 'speeding', zone: speed.zone }, alertDistanceM: 0 };
  }
  if (closedAreas[0] !== undefined) {
    return { alert: { kind: 'closed_area', zone: closedAreas[0].zone }, alertDistanceM: 0 };
  }
  const [notice] = [...zonesAhead].sort(
    (a, b) => rankNotice(a, activity) - rankNotice(b, activity) || a.distanceM - b.distanceM,
  );
  return notice === undefined
    ? { alert: null, alertDistanceM: 0 }
    : { alert: { kind: 'advance_warning', zone: notice.zone }, alertDistanceM: notice.distanceM };
}

import type { LatLon } from '../../../contracts/common';
import type { Zone } from '../../../contracts/zone';
import { toKmh } from '../../geo/speed';
import {
  isSpeedZone,
  NO_SPEED_WARNING,
  type SpeedWarningState,
  type SpeedZone,
  updateSpeedWarning,
} from '../speed/speedWarning';
import { type Craft, isClosedTo, isMotorVessel } from './craft';
import type { LakeIndex } from './lakeIndex';
import { HOLD_DISTANCE_M, type Notice, updateNotices } from './notices';
import { predictZoneEntries } from './predictZoneEntries';
import { findStrictestSpeedZone } from './rules';
import { isInSeason } from './season';

export interface Warnings {
  speed: SpeedWarningState;
  closedAreas: readonly Notice[];
  zonesAhead: readonly Notice[];
}

export const NO_WARNINGS: Warnings = { speed: NO_SPEED_WARNING, closedAreas: [], zonesAhead: [] };

/** A vessel afloat with a good fix. */
export interface Vessel {
  position: LatLon;
  speedMps: number;
  /** Null unless the vessel is under way. */
  headingDeg: number | null;
  /** The zones in season that contain it. */
  zones: readonly Zone[];
}

interface WarningContext {
  index: LakeIndex;
  craft: Craft;
  lakeDate: string;
  timeMs: number;
}

function isProtectedArea({ type }: Zone): boolean {
  return type === 'lock' || type === 'nature' || type === 'water_protection';
}

function isLimitBroken(zone: Zone, vessel: Vessel, craft: Craft): zone is SpeedZone {
  return isSpeedZone(zone) && isMotorVessel(craft) && toKmh(vessel.speedMps) > zone.speedLimitKmh;
}

function isNearZone(zone: Zone, vessel: Vessel, index: LakeIndex): boolean {
  return (
    vessel.zones.includes(zone) ||
    index.zones.findNear(vessel.position, HOLD_DISTANCE_M).includes(zone)
  );
}

function updateClosedAreas(notices: readonly Notice[], vessel: Vessel, context: WarningContext) {
  const { index, craft, lakeDate, timeMs } = context;
  return updateNotices(notices, {
    entries: vessel.zones
      .filter((zone) => isClosedTo(zone, craft.activity))
      .map((zone) => ({ zone, distanceM: 0 })),
    isSustained: (zone) => isInSeason(zone, lakeDate) && isNearZone(zone, vessel, index),
    timeMs,
  });
}

function updateZonesAhead(notices: readonly Notice[], vessel: Vessel, context: WarningContext) {
  const { index, craft, lakeDate, timeMs } = context;
  const { position, speedMps, headingDeg, zones } = vessel;
  const presentLimitKmh = findStrictestSpeedZone(zones)?.speedLimitKmh ?? Infinity;
  const isRelevant = (zone: Zone) =>
    !zones.includes(zone) &&
    isInSeason(zone, lakeDate) &&
    (isProtectedArea(zone) ||
      (isLimitBroken(zone, vessel, craft) && zone.speedLimitKmh < presentLimitKmh));
  return updateNotices(notices, {
    entries:
      headingDeg === null
        ? []
        : predictZoneEntries(index, { position, headingDeg, speedMps }, isRelevant),
    // This also bridges the 5 s from the entry of a speed zone to the speed warning.
    isSustained: (zone) => isLimitBroken(zone, vessel, craft) && isNearZone(zone, vessel, index),
    timeMs,
  });
}

/** With a null `vessel`, as after a poor fix or ashore, each warning runs out within 5 s. */
export function updateWarnings(
  warnings: Warnings,
  vessel: Vessel | null,
  context: WarningContext,
): Warnings {
  const { craft, timeMs } = context;
  if (craft.activity === 'passenger') {
    return NO_WARNINGS;
  }
  if (vessel === null) {
    const noCause = { entries: [], isSustained: () => false, timeMs };
    return {
      speed: updateSpeedWarning(warnings.speed, { zone: null, speedKmh: 0, timeMs }),
      closedAreas: updateNotices(warnings.closedAreas, noCause),
      zonesAhead: updateNotices(warnings.zonesAhead, noCause),
    };
  }
  const speed = updateSpeedWarning(warnings.speed, {
    zone: isMotorVessel(craft) ? findStrictestSpeedZone(vessel.zones) : null,
    speedKmh: toKmh(vessel.speedMps),
    timeMs,
  });
  const zonesAhead = updateZonesAhead(warnings.zonesAhead, vessel, context);
  return {
    speed,
    closedAreas: updateClosedAreas(warnings.closedAreas, vessel, context),
    // The speed warning replaces the notice of a speed zone, which must not return when it clears.
    zonesAhead: zonesAhead.filter(({ zone }) => speed.zone === null || !isSpeedZone(zone)),
  };
}

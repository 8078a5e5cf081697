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
import { HOLD_DISTANCE_M, type ZoneNotice, updateNotices } from './notices';
import { predictZoneEntries } from './predictZoneEntries';
import { findStrictestSpeedZone, isProtectedArea } from './rules';
import { isInSeason } from './season';

const MAX_HOLD_MS = 5_000;

export interface Warnings {
  speed: SpeedWarningState;
  closedAreas: readonly ZoneNotice[];
  zonesAhead: readonly ZoneNotice[];
  updatedAtMs: number;
}

export const NO_WARNINGS: Warnings = {
  speed: NO_SPEED_WARNING,
  closedAreas: [],
  zonesAhead: [],
  updatedAtMs: -Infinity,
};

/** A vessel afloat with a good fix. */
interface Vessel {
  position: LatLon;
  /** False on the shore, which may be a harbour, but also the beach of a closed area. */
  isOnWater: boolean;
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

function isLimitBroken(zone: Zone, vessel: Vessel, craft: Craft): zone is SpeedZone {
  return isSpeedZone(zone) && isMotorVessel(craft) && toKmh(vessel.speedMps) > zone.speedLimitKmh;
}

function isNearZone(zone: Zone, vessel: Vessel, index: LakeIndex): boolean {
  return (
    vessel.zones.includes(zone) ||
    index.zones.findNear(vessel.position, HOLD_DISTANCE_M).includes(zone)
  );
}

function updateClosedAreas(
  notices: readonly ZoneNotice[],
  vessel: Vessel,
  context: WarningContext,
) {
  const { index, craft, lakeDate, timeMs } = context;
  return updateNotices(notices, {
    entries: vessel.zones
      .filter((zone) => vessel.isOnWater && isClosedTo(zone, craft.activity))
      .map((zone) => ({ zone, distanceM: 0 })),
    isSustained: (zone) => isInSeason(zone, lakeDate) && isNearZone(zone, vessel, index),
    timeMs,
  });
}

function updateZonesAhead(notices: readonly ZoneNotice[], vessel: Vessel, context: WarningContext) {
  const { index, craft, lakeDate, timeMs } = context;
  const { position, speedMps, headingDeg, zones } = vessel;
  const presentLimitKmh = findStrictestSpeedZone(zones)?.speedLimitKmh ?? Infinity;
  const isRelevant = (zone: Zone) =>
    !zones.includes(zone) &&
    isInSeason(zone, lakeDate) &&
    (isProtectedArea(zone) ||
      (isLimitBroken(zone, vessel, craft) && zone.speedLimitKmh < presentLimitKmh));
  const predictedEntries =
    headingDeg === null
      ? []
      : predictZoneEntries(index, { position, headingDeg, speedMps }, isRelevant);
  // These bridge the 5 s from the entry of a speed zone to the speed warning.
  const reachedEntries = notices
    .filter(({ zone }) => zones.includes(zone) && isLimitBroken(zone, vessel, craft))
    .map(({ zone }) => ({ zone, distanceM: 0 }));
  return updateNotices(notices, {
    entries: [...predictedEntries, ...reachedEntries],
    isSustained: (zone) => isLimitBroken(zone, vessel, craft) && isNearZone(zone, vessel, index),
    timeMs,
  });
}

/** A fix that says nothing about the zones neither advances nor resets the warnings, for 5 s. */
export function holdWarnings(warnings: Warnings, timeMs: number): Warnings {
  return timeMs - warnings.updatedAtMs <= MAX_HOLD_MS ? warnings : NO_WARNINGS;
}

export function updateWarnings(
  warnings: Warnings,
  vessel: Vessel,
  context: WarningContext,
): Warnings {
  const { craft, timeMs } = context;
  if (craft.activity === 'passenger') {
    return NO_WARNINGS;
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
    updatedAtMs: timeMs,
  };
}

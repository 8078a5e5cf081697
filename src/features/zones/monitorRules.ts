import type { Bounds } from '../../../contracts/common';
import type { Zone } from '../../../contracts/zone';
import { isInBounds } from '../../geo/bounds';
import { toKmh } from '../../geo/speed';
import type { PositionState } from '../position/positionRules';
import { type AfloatState, INITIAL_AFLOAT_STATE, updateAfloatState } from './afloat';
import type { Craft } from './craft';
import { findNearestShoreZones, type LakeIndex, locatePosition } from './lakeIndex';
import type { LakeMoment } from './lakeMoment';
import { findRules, type Rule } from './rules';
import { isInSeason } from './season';
import { holdWarnings, NO_WARNINGS, updateWarnings, type Warnings } from './warnings';

/** Within this distance of the water, a person on land may be about to launch. */
const MAX_LAUNCH_DISTANCE_M = 150;

/** Where the user is, as far as the rules are concerned. */
export type Situation =
  | { kind: 'no_position' | 'outside_coverage' }
  /** `rules` are those of the nearest water, or null if that is more than 150 m away. */
  | { kind: 'on_land'; shoreDistanceM: number; rules: Rule[] | null }
  | { kind: 'afloat'; shoreDistanceM: number; zones: Zone[]; rules: Rule[] };

interface MonitorState {
  situation: Situation;
  afloat: AfloatState;
  warnings: Warnings;
}

export interface MonitorContext {
  index: LakeIndex;
  lakeArea: Bounds;
  craft: Craft;
  moment: LakeMoment;
}

export const INITIAL_MONITOR_STATE: MonitorState = {
  situation: { kind: 'no_position' },
  afloat: INITIAL_AFLOAT_STATE,
  warnings: NO_WARNINGS,
};

/** Applying the same position twice changes nothing, because time is the fix's time of receipt. */
export function applyPosition(
  state: MonitorState,
  { fix, quality, speedMps, headingDeg, isUnderWay }: PositionState,
  { index, lakeArea, craft, moment }: MonitorContext,
): MonitorState {
  if (fix === null || quality === 'stale') {
    return INITIAL_MONITOR_STATE;
  }
  const timeMs = fix.receivedAtMs;
  if (quality === 'poor' || !isInBounds(fix, lakeArea)) {
    const kind = quality === 'poor' ? 'no_position' : 'outside_coverage';
    return { ...state, situation: { kind }, warnings: holdWarnings(state.warnings, timeMs) };
  }

  const { surface, shoreDistanceM, zones: allZones } = locatePosition(index, fix);
  const afloat = updateAfloatState(state.afloat, {
    surface,
    speedKmh: toKmh(speedMps ?? 0),
    timeMs,
  });
  if (afloat.status === 'outlier') {
    return { ...state, afloat };
  }
  if (afloat.status === 'on_land') {
    const rules =
      shoreDistanceM <= MAX_LAUNCH_DISTANCE_M
        ? findRules(findNearestShoreZones(index, fix, shoreDistanceM), craft, moment)
        : null;
    return { situation: { kind: 'on_land', shoreDistanceM, rules }, afloat, warnings: NO_WARNINGS };
  }

  const zones = allZones.filter((zone) => isInSeason(zone, moment.date));
  const vessel = {
    position: fix,
    isOnWater: surface === 'water',
    speedMps: speedMps ?? 0,
    headingDeg: isUnderWay ? headingDeg : null,
    zones,
  };
  return {
    situation: {
      kind: 'afloat',
      shoreDistanceM: vessel.isOnWater ? shoreDistanceM : 0,
      zones,
      rules: findRules(zones, craft, moment),
    },
    afloat,
    warnings: updateWarnings(state.warnings, vessel, {
      index,
      craft,
      lakeDate: moment.date,
      timeMs,
    }),
  };
}

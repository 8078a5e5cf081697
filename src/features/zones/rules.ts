import type { Sport, Zone } from '../../../contracts/zone';
import { isSpeedZone, type SpeedZone } from '../speed/speedWarning';
import { type Craft, getSport, isClosedTo, isMotorVessel } from './craft';
import type { LakeMoment } from './lakeMoment';
import { isInSeason } from './season';

const RIDING_HOURS = { start: '08:00', end: '21:00' };
const GUIDE_SPEEDS_KMH = { day: 50, night: 30 };

export type Rule =
  | { kind: 'closed' | 'no_registered_boats' | 'no_anchoring' | 'no_disturbance'; zone: Zone }
  | { kind: 'no_riding' | 'launch_and_land_only' | 'no_launching'; zone: Zone; sport: Sport }
  | { kind: 'speed_limit' | 'speed_limit_shortest_route'; zone: SpeedZone }
  | {
      kind: 'riding_not_started' | 'riding_ended' | 'riding_ends';
      time: string;
      isSunTime: boolean;
    }
  | { kind: 'guide_speed'; speedKmh: number; isDaylight: boolean };

/** Strictest first. */
const RULE_ORDER: Rule['kind'][] = [
  'closed',
  'no_riding',
  'riding_not_started',
  'riding_ended',
  'no_launching',
  'launch_and_land_only',
  'speed_limit_shortest_route',
  'speed_limit',
  'no_registered_boats',
  'no_anchoring',
  'no_disturbance',
  'riding_ends',
  'guide_speed',
];

const LAUNCH_BANS: Rule['kind'][] = ['closed', 'no_riding', 'no_launching'];

export function isProtectedArea({ type }: Zone): boolean {
  return type === 'lock' || type === 'nature' || type === 'water_protection';
}

/** Returns the zone with the lowest limit. Among equal limits, the shortest-route rule decides. */
export function findStrictestSpeedZone(zones: readonly Zone[]): SpeedZone | null {
  const rankRoute = (zone: Zone) => (zone.restriction === 'speed_limit_shortest_route' ? 0 : 1);
  const speedZones = zones
    .filter(isSpeedZone)
    .sort((a, b) => a.speedLimitKmh - b.speedLimitKmh || rankRoute(a) - rankRoute(b));
  return speedZones[0] ?? null;
}

function getSpeedRule(zones: readonly Zone[], { time, sunrise, sunset }: LakeMoment): Rule {
  const zone = findStrictestSpeedZone(zones);
  if (zone !== null) {
    const hasRouteRule = zone.restriction === 'speed_limit_shortest_route';
    return { kind: hasRouteRule ? 'speed_limit_shortest_route' : 'speed_limit', zone };
  }
  const isDaylight = time >= sunrise && time < sunset;
  const speedKmh = isDaylight ? GUIDE_SPEEDS_KMH.day : GUIDE_SPEEDS_KMH.night;
  return { kind: 'guide_speed', speedKmh, isDaylight };
}

/** Riding needs both daylight and the hours from 08:00 to 21:00. */
function getRidingHoursRule({ time, sunrise, sunset }: LakeMoment): Rule {
  const start = sunrise > RIDING_HOURS.start ? sunrise : RIDING_HOURS.start;
  if (time < start) {
    return { kind: 'riding_not_started', time: start, isSunTime: start !== RIDING_HOURS.start };
  }
  const end = sunset < RIDING_HOURS.end ? sunset : RIDING_HOURS.end;
  const kind = time < end ? 'riding_ends' : 'riding_ended';
  return { kind, time: end, isSunTime: end !== RIDING_HOURS.end };
}

function getAreaRule(zone: Zone, { activity }: Craft): Rule | null {
  if (isClosedTo(zone, activity)) {
    return { kind: 'closed', zone };
  }
  const sport = getSport(activity);
  switch (zone.restriction) {
    case 'no_riding':
    case 'launch_and_land_only':
    case 'no_launching':
      return sport && zone.bannedSports.includes(sport)
        ? { kind: zone.restriction, zone, sport }
        : null;
    case 'no_registered_boats':
    case 'no_anchoring':
    case 'no_disturbance':
      return { kind: zone.restriction, zone };
    default:
      return null;
  }
}

/** Returns the rules that bind `craft` at `moment`, on water that lies in `zones`, strictest first. */
export function findRules(zones: readonly Zone[], craft: Craft, moment: LakeMoment): Rule[] {
  if (craft.activity === 'passenger') {
    return [];
  }
  const activeZones = zones.filter((zone) => isInSeason(zone, moment.date));
  const rules = [
    ...activeZones.map((zone) => getAreaRule(zone, craft)),
    isMotorVessel(craft) ? getSpeedRule(activeZones, moment) : null,
    getSport(craft.activity) ? getRidingHoursRule(moment) : null,
  ]
    .filter((rule) => rule !== null)
    .sort((first, second) => RULE_ORDER.indexOf(first.kind) - RULE_ORDER.indexOf(second.kind));
  // "Launch and land only" would contradict a rule that bans launching or riding.
  const isLaunchBanned = rules.some(({ kind }) => LAUNCH_BANS.includes(kind));
  return isLaunchBanned ? rules.filter(({ kind }) => kind !== 'launch_and_land_only') : rules;
}

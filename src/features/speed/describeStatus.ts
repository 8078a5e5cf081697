import type { TFunction } from 'i18next';

import { toKmh } from '../../geo/speed';
import type { PositionState } from '../position/positionRules';
import type { Situation } from '../zones/monitorRules';
import { isProtectedArea, type Rule } from '../zones/rules';
import { isSpeedZone } from './speedWarning';

export type StatusTone =
  'open' | 'zone' | 'protected' | 'land' | 'no_fix' | 'caution' | 'violation';

/** The line under the shore distance: why there is no position, or what kind of water this is. */
interface Status {
  tone: StatusTone;
  text: string;
}

function findSpeedLimitKmh(rules: readonly Rule[]): number | null {
  for (const rule of rules) {
    if (rule.kind === 'speed_limit' || rule.kind === 'speed_limit_shortest_route') {
      return rule.zone.speedLimitKmh;
    }
  }
  return null;
}

function describeWater(
  { zones, rules }: Extract<Situation, { kind: 'afloat' }>,
  speedMps: number | null,
  t: TFunction,
): Status {
  const limitKmh = findSpeedLimitKmh(rules);
  const excessKmh = limitKmh === null ? 0 : toKmh(speedMps ?? 0) - limitKmh;
  if (excessKmh >= 1) {
    const text = t('zones.status.overLimit', { excess: Math.round(excessKmh) });
    return { tone: 'violation', text };
  }
  if (rules.some(({ kind }) => kind === 'closed')) {
    return { tone: 'caution', text: t('zones.type.lock') };
  }
  if (rules.some(({ kind }) => kind === 'no_riding')) {
    return { tone: 'caution', text: t('zones.type.sport_ban') };
  }
  if (zones.some(isProtectedArea)) {
    return { tone: 'protected', text: t('zones.status.protected') };
  }
  return zones.some(isSpeedZone)
    ? { tone: 'zone', text: t('zones.status.shoreZone') }
    : { tone: 'open', text: t('zones.status.openWater') };
}

export function describeStatus(
  { quality, speedMps }: Pick<PositionState, 'quality' | 'speedMps'>,
  situation: Situation,
  t: TFunction,
): Status {
  if (quality !== 'good') {
    return { tone: 'no_fix', text: t(`zones.status.fix.${quality}`) };
  }
  return situation.kind === 'afloat'
    ? describeWater(situation, speedMps, t)
    : { tone: 'land', text: t(`zones.situation.${situation.kind}`) };
}

import type { TFunction } from 'i18next';

import { toKmh } from '../../geo/speed';
import type { PositionState } from '../position/positionRules';
import type { Situation } from '../zones/monitorRules';

export type StatusTone = 'open' | 'zone' | 'land' | 'no_fix' | 'caution' | 'violation';

/** The line under the shore distance: why there is no position, or what kind of water this is. */
interface Status {
  tone: StatusTone;
  text: string;
}

function describeWater(
  { zones, rules }: Extract<Situation, { kind: 'afloat' }>,
  speedMps: number | null,
  t: TFunction,
): Status {
  for (const rule of rules) {
    if (rule.kind === 'closed' || rule.kind === 'no_riding') {
      const text = t(rule.kind === 'closed' ? 'zones.type.lock' : 'zones.type.sport_ban');
      return { tone: 'caution', text };
    }
    if (rule.kind === 'speed_limit' || rule.kind === 'speed_limit_shortest_route') {
      const excessKmh = toKmh(speedMps ?? 0) - rule.zone.speedLimitKmh;
      if (excessKmh >= 1) {
        const text = t('zones.status.overLimit', { excess: Math.round(excessKmh) });
        return { tone: 'violation', text };
      }
    }
  }
  return zones.some(({ type }) => type !== 'sport_ban')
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

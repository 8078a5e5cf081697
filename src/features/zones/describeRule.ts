import type { TFunction } from 'i18next';

import type { Language } from '../../../contracts/common';
import type { Craft } from './craft';
import type { Rule } from './rules';

/** The rules that bind on the whole lake, and so have no zone to carry their source. */
const RIDING_HOURS_SOURCE = 'BSV Art. 54(1)';
const GUIDE_SPEED_SOURCE = 'IKV Art. 9';

/** Returns the rule in one line. */
export function summarizeRule(rule: Rule, t: TFunction): string {
  switch (rule.kind) {
    case 'no_riding':
    case 'launch_and_land_only':
    case 'no_launching':
      return t(`zones.rule.${rule.kind}`, { sport: t(`zones.sportInSentence.${rule.sport}`) });
    case 'speed_limit':
    case 'speed_limit_shortest_route':
      return t(`zones.rule.${rule.kind}`, { limit: rule.zone.speedLimitKmh });
    case 'riding_not_started':
    case 'riding_ended':
    case 'riding_ends':
      return t(`zones.rule.${rule.kind}.${rule.isSunTime ? 'sun' : 'clock'}`, { time: rule.time });
    case 'guide_speed':
      return t(`zones.rule.guide_speed.${rule.isDaylight ? 'day' : 'night'}`, {
        speed: rule.speedKmh,
      });
    default:
      return t(`zones.rule.${rule.kind}`);
  }
}

export function summarizeAbsenceOfRules({ activity }: Craft, t: TFunction): string {
  return t(activity === 'passenger' ? 'zones.rule.passenger' : 'zones.rule.none');
}

export function explainRule(rule: Rule, t: TFunction, language: Language) {
  if ('zone' in rule) {
    return { text: rule.zone.ruleText[language], source: rule.zone.legalSource };
  }
  return rule.kind === 'guide_speed'
    ? { text: t('zones.ruleText.guideSpeed'), source: GUIDE_SPEED_SOURCE }
    : { text: t('zones.ruleText.ridingHours'), source: RIDING_HOURS_SOURCE };
}

export function describeCraft({ activity, isEngineOff }: Craft, t: TFunction): string {
  if (activity === 'sail') {
    return t(isEngineOff ? 'zones.engine.sailWithoutEngine' : 'zones.engine.sailWithEngine');
  }
  return t(`zones.activity.${activity}`);
}

/** Tells whether the rule forbids the activity, or its start. */
export function isProhibition({ kind }: Rule): boolean {
  return ['closed', 'no_riding', 'no_launching', 'riding_not_started', 'riding_ended'].includes(
    kind,
  );
}

/** Tells whether the rule restricts nothing at present. */
export function isAdvisory({ kind }: Rule): boolean {
  return kind === 'guide_speed' || kind === 'riding_ends';
}

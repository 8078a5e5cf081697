import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';

/** Returns the rules at the user's position, or on the water next to it. Null if there are none. */
export function useRulesHere() {
  const { t } = useTranslation();
  const situation = useStore(useRuntime().zoneMonitor, (status) => status.situation);
  const rules = 'rules' in situation ? situation.rules : null;
  const isNearWater = situation.kind === 'on_land' && rules !== null;
  return {
    situationKind: situation.kind,
    title: t(isNearWater ? 'zones.rulesAtShore' : 'zones.rulesHere'),
    rules,
  };
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/useRuntime';
import { SwitchRow } from '../../ui/SwitchRow';
import { useCraft } from './useCraft';

/** Appears only when the activity is sail. */
export function EngineSwitch() {
  const { t } = useTranslation();
  const { zoneMonitor } = useRuntime();
  const { activity, isEngineOff } = useCraft();
  if (activity !== 'sail') {
    return null;
  }
  return (
    <SwitchRow
      label={t('zones.engine.off')}
      description={t('zones.engine.description')}
      isOn={isEngineOff}
      onChange={zoneMonitor.setEngineOff}
    />
  );
}

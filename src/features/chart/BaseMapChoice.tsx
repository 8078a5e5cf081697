import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Section } from '../../ui/Section';
import { useSetting } from '../settings/useSetting';

/** Renders nothing when no Google Maps key is configured. */
export function BaseMapChoice() {
  const { t } = useTranslation();
  const { mapViews } = useRuntime().services;
  const [baseMap, setBaseMap] = useSetting('baseMap');
  if (mapViews.GoogleMap === null) {
    return null;
  }
  return (
    <Section title={t('chart.baseMap')}>
      <ChoiceChips
        accessibleName={t('chart.baseMap')}
        options={[
          { value: 'chart', label: t('chart.lakeChart') },
          { value: 'google', label: t('chart.googleMap') },
        ]}
        selectedValue={baseMap}
        onSelect={setBaseMap}
      />
      <AppText variant="caption" color="textSecondary">
        {t('chart.googleMapHint')}
      </AppText>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ZONE_TYPES } from '../../../contracts/zone';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { BaseMapChoice } from '../chart/BaseMapChoice';
import { ZoneSample } from '../chart/ZoneSample';
import { ThemeChoice } from '../settings/ThemeChoice';
import { useSetting } from '../settings/useSetting';
import { ActivityChoice } from './ActivityChoice';
import { EngineSwitch } from './EngineSwitch';

export function LayersSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [layerVisibility, setLayerVisibility] = useSetting('layerVisibility');
  return (
    <Sheet title={t('zones.layers.title')} onClose={onClose}>
      <Section title={t('zones.activity.title')}>
        <ActivityChoice />
        <EngineSwitch />
      </Section>
      <Section title={t('zones.layers.zones')}>
        <View>
          {ZONE_TYPES.map((type) => (
            <SwitchRow
              key={type}
              label={t(`zones.type.${type}`)}
              leading={<ZoneSample type={type} />}
              isOn={layerVisibility[type]}
              onChange={(isOn) => setLayerVisibility({ ...layerVisibility, [type]: isOn })}
            />
          ))}
        </View>
        <Notice tone="neutral" message={t('zones.layers.note')} />
      </Section>
      <BaseMapChoice />
      <Section title={t('settings.theme.title')}>
        <ThemeChoice />
      </Section>
    </Sheet>
  );
}

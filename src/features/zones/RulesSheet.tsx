import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { ActivityChoice } from './ActivityChoice';
import { EngineSwitch } from './EngineSwitch';
import { RuleList } from './RuleList';

/** Every rule at the user's own position, with its source. */
export function RulesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const situation = useStore(useRuntime().zoneMonitor, (status) => status.situation);
  return (
    <Sheet title={t('zones.rulesHere')} onClose={onClose}>
      {situation.kind === 'afloat' ? (
        <RuleList rules={situation.rules} isExplained />
      ) : (
        <Notice
          tone="neutral"
          title={t(`zones.situation.${situation.kind}`)}
          message={t('zones.sheet.tapHint')}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('zones.sheet.disclaimer')}
      </AppText>
      <Section title={t('zones.activity.title')}>
        <ActivityChoice />
        <EngineSwitch />
      </Section>
    </Sheet>
  );
}

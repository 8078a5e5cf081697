import { useTranslation } from 'react-i18next';

import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { ActivityChoice } from './ActivityChoice';
import { EngineSwitch } from './EngineSwitch';
import { RuleList } from './RuleList';
import { useRulesHere } from './useRulesHere';

/** Every rule at the user's own position, with its source. */
export function RulesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { situationKind, title, rules } = useRulesHere();
  return (
    <Sheet title={title} onClose={onClose}>
      {rules !== null && <RuleList rules={rules} isExplained />}
      {rules === null && situationKind !== 'afloat' && (
        <Notice
          tone="neutral"
          title={t(`zones.situation.${situationKind}`)}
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

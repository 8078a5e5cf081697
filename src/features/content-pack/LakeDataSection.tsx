import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { LakeDataPanel } from './LakeDataPanel';

export function LakeDataSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('packUpdate.title')}>
      <Card>
        <LakeDataPanel />
      </Card>
    </Section>
  );
}

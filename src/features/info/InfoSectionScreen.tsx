import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../app/routes';
import { Screen } from '../../ui/Screen';
import { SectionContent } from './SectionContent';
import { usePushArticle } from './usePushArticle';

export default function InfoSectionScreen({ route }: StackScreenProps<'InfoSection'>) {
  const { t } = useTranslation();
  const pushArticle = usePushArticle();
  const { section } = route.params;
  return (
    <Screen title={t(`info.sections.${section}.title`)} navigationButton="back">
      <SectionContent section={section} onOpenArticle={pushArticle} />
    </Screen>
  );
}

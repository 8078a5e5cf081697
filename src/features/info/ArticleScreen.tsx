import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../app/routes';
import { Screen } from '../../ui/Screen';
import { usePack } from '../content-pack/usePack';
import { RemovedEntry } from '../guide/RemovedEntry';
import { ArticleView } from './ArticleView';
import { usePushArticle } from './usePushArticle';

export default function ArticleScreen({ route }: StackScreenProps<'Article'>) {
  const { t } = useTranslation();
  const pushArticle = usePushArticle();
  const article = usePack().content.articles.find(({ id }) => id === route.params.articleId);
  if (article === undefined) {
    return <RemovedEntry screenTitle={t('shell.drawer.Info')} />;
  }
  return (
    <Screen title={t(`info.sections.${article.section}.title`)} navigationButton="back">
      <ArticleView article={article} onOpenArticle={pushArticle} />
    </Screen>
  );
}

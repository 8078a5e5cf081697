import type { Article } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow } from '../../ui/ListRow';
import { SignalPicture } from './SignalPicture';

interface ArticleRowProps {
  article: Article;
  onOpen(articleId: string): void;
}

export function ArticleRow({ article, onOpen }: ArticleRowProps) {
  const language = useLanguage();
  const firstSignal = article.signalGroups[0]?.signals[0];
  return (
    <ListRow
      title={article.title[language]}
      subtitle={article.summary[language]}
      leading={firstSignal && <SignalPicture signal={firstSignal} size={44} />}
      onPress={() => onOpen(article.id)}
    />
  );
}

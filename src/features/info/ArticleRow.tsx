import type { Article } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow } from '../../ui/ListRow';
import { useLayout } from '../../ui/useLayout';
import { SignalPicture } from './SignalPicture';

interface ArticleRowProps {
  article: Article;
  onOpen(articleId: string): void;
}

export function ArticleRow({ article, onOpen }: ArticleRowProps) {
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const firstSignal = article.signalGroups[0]?.signals[0];
  return (
    <ListRow
      title={article.title[language]}
      subtitle={article.summary[language]}
      leading={!isLargeText && firstSignal && <SignalPicture signal={firstSignal} size={44} />}
      onPress={() => onOpen(article.id)}
    />
  );
}

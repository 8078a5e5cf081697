import { useState } from 'react';

import type { InfoSection } from '../../../contracts/article';
import { TwoPane } from '../../ui/TwoPane';
import { usePack } from '../content-pack/usePack';
import { ArticleView } from './ArticleView';
import { LibraryIndex } from './LibraryIndex';
import { SectionContent } from './SectionContent';

/** The wide layout: the index beside an article, or beside the contacts. */
export function LibraryPanes() {
  const { articles } = usePack().content;
  const [section, setSection] = useState<InfoSection>('rules');
  const [articleId, setArticleId] = useState<string | null>(null);
  const defaultArticle =
    section === 'contacts' ? undefined : articles.find((article) => article.section === section);
  const article = articles.find(({ id }) => id === articleId) ?? defaultArticle;

  function openSection(nextSection: InfoSection) {
    setSection(nextSection);
    setArticleId(null);
  }

  return (
    <TwoPane
      side={
        <LibraryIndex
          selection={{ section: article?.section ?? section, article }}
          onOpenSection={openSection}
          onOpenArticle={setArticleId}
        />
      }
      main={
        article === undefined ? (
          <SectionContent section={section} onOpenArticle={setArticleId} />
        ) : (
          <ArticleView article={article} onOpenArticle={setArticleId} />
        )
      }
    />
  );
}

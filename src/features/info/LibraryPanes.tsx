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
  const [expandedSection, setExpandedSection] = useState<InfoSection | null>(null);
  // Null shows the contacts, and so does an article that a pack update has removed.
  const [articleId, setArticleId] = useState(articles[0]?.id ?? null);
  const article = articles.find(({ id }) => id === articleId);

  function openSection(section: InfoSection) {
    if (section === 'contacts') {
      setExpandedSection(section);
      setArticleId(null);
    } else if (section === expandedSection) {
      setExpandedSection(null);
    } else {
      setExpandedSection(section);
      setArticleId(articles.find((candidate) => candidate.section === section)?.id ?? null);
    }
  }

  function openArticle(nextArticleId: string) {
    setExpandedSection(articles.find(({ id }) => id === nextArticleId)?.section ?? null);
    setArticleId(nextArticleId);
  }

  return (
    <TwoPane
      side={
        <LibraryIndex
          expandedSection={expandedSection}
          selectedArticleId={article?.id}
          onOpenSection={openSection}
          onOpenArticle={openArticle}
        />
      }
      main={
        article === undefined ? (
          <SectionContent section="contacts" onOpenArticle={openArticle} />
        ) : (
          <ArticleView article={article} onOpenArticle={openArticle} />
        )
      }
    />
  );
}

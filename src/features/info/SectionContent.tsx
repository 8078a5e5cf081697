import { useTranslation } from 'react-i18next';

import type { InfoSection } from '../../../contracts/article';
import type { Contact } from '../../../contracts/contact';
import type { Source } from '../../../contracts/source';
import { RowCard } from '../../ui/RowCard';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { Section } from '../../ui/Section';
import { usePack } from '../content-pack/usePack';
import { SourceList } from '../guide/SourceList';
import { ArticleRow } from './ArticleRow';
import { ContactRow } from './ContactRow';

function listDistinctSources(contacts: Contact[]): Source[] {
  const sources = contacts.flatMap((contact) => contact.sources);
  return [...new Map(sources.map((source) => [JSON.stringify(source), source])).values()];
}

function ContactGroup({ title, contacts }: { title: string; contacts: Contact[] }) {
  return (
    <Section title={title}>
      <RowCard>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowCard>
    </Section>
  );
}

interface SectionContentProps {
  section: InfoSection;
  onOpenArticle(articleId: string): void;
}

/** The articles of a section. The contacts section puts its phone numbers before them. */
export function SectionContent({ section, onOpenArticle }: SectionContentProps) {
  const { t } = useTranslation();
  const { articles, contacts } = usePack().content;
  const sectionArticles = articles.filter((article) => article.section === section);
  return (
    <ScrollColumn>
      {section === 'contacts' && (
        <>
          <ContactGroup
            title={t('info.contacts.emergency')}
            contacts={contacts.filter(({ isEmergency }) => isEmergency)}
          />
          <ContactGroup
            title={t('info.contacts.other')}
            contacts={contacts.filter(({ isEmergency }) => !isEmergency)}
          />
        </>
      )}
      {sectionArticles.length > 0 && (
        <RowCard>
          {sectionArticles.map((article) => (
            <ArticleRow key={article.id} article={article} onOpen={onOpenArticle} />
          ))}
        </RowCard>
      )}
      {section === 'contacts' && <SourceList sources={listDistinctSources(contacts)} />}
    </ScrollColumn>
  );
}

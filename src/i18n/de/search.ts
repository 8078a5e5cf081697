import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Am See suchen',
  filter: 'Anzeigen',
  nearby: 'In deiner Nähe',
  aroundLake: 'Rund um den See',
  resultCount_one: '{{count}} Treffer',
  resultCount_other: '{{count}} Treffer',
  noResults: {
    title: 'Nichts gefunden für «{{query}}»',
    message:
      'Versuche es mit einer Ortschaft, einem Hafen, einer Schiffstation, einer Zone oder einem Thema wie «Sturm».',
    searchAll: 'Überall suchen',
  },
  kinds: {
    port: 'Hafen',
    station: 'Schiffstation',
    landmark: 'Sehenswürdigkeit',
    town: 'Ortschaft',
    zone: 'Zone',
    point: 'Mein Punkt',
    article: 'Info',
    conditions: 'Messwert',
  },
  filters: {
    all: 'Alle',
    port: 'Häfen',
    station: 'Schiffstationen',
    landmark: 'Sehenswertes',
    town: 'Ortschaften',
    zone: 'Zonen',
    point: 'Meine Punkte',
    article: 'Info',
  },
};

import type { TFunction } from 'i18next';

import { type Language, LANGUAGES, type LatLon } from '../../../contracts/common';
import type { PackContent } from '../../../contracts/packContent';
import type { Zone } from '../../../contracts/zone';
import { angliciseName } from '../guide/angliciseName';
import { listPackPlaces, type Place } from '../map/places';

export const SEARCH_KINDS = [
  'port',
  'station',
  'landmark',
  'town',
  'zone',
  'point',
  'article',
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchTarget =
  | Place
  | (LatLon & { kind: 'town'; id: string; name: string })
  | { kind: 'zone'; id: string; name: string; zone: Zone }
  | { kind: 'article'; id: string; name: string }
  | { kind: 'conditions'; id: string; name: string };

export interface SearchEntry {
  target: SearchTarget;
  /** Further words that find the target. They rank below its name. */
  text: string;
}

interface Localization {
  language: Language;
  t: TFunction;
}

const MARKDOWN_LINK_TARGET = /\]\([^)]*\)/g;

function listPlaceWords({ kind, id }: Place, content: PackContent, { language, t }: Localization) {
  const landmark = kind === 'landmark' && content.landmarks.find((other) => other.id === id);
  if (landmark) {
    // Visitors know a landmark by its name in either language.
    const names = LANGUAGES.map((code) => landmark.name[code]);
    return [...names, landmark.locality[language], landmark.description[language]];
  }
  const port = kind === 'port' && content.ports.find((other) => other.id === id);
  return port ? port.facilities.map((facility) => t(`ports.facility.${facility}`)) : [];
}

function listArticleWords(article: PackContent['articles'][number], language: Language): string[] {
  const signals = article.signalGroups.flatMap((group) => group.signals);
  return [
    article.summary[language],
    article.bodyMarkdownText[language].replace(MARKDOWN_LINK_TARGET, ' '),
    ...signals.flatMap(({ name, meaning }) => [name[language], meaning[language]]),
  ];
}

function listZoneWords(zone: Zone, t: TFunction): string[] {
  return [
    t(`zones.type.${zone.type}`),
    ...LANGUAGES.map((code) => zone.name[code]),
    ...zone.bannedSports.map((sport) => t(`zones.sport.${sport}`)),
  ];
}

export function listSearchEntries(content: PackContent, localization: Localization): SearchEntry[] {
  const { language, t } = localization;

  /** The kind's label lets a query such as "port Brunnen" match. */
  function createEntry(target: SearchTarget, words: string[]): SearchEntry {
    return { target, text: [t(`search.kinds.${target.kind}`), ...words].join(' ') };
  }

  return [
    ...content.lake.towns.map(({ name, lat, lon }) =>
      createEntry({ kind: 'town', id: name, name, lat, lon }, [angliciseName(name)]),
    ),
    ...listPackPlaces(content, language).map((place) =>
      createEntry(place, [
        angliciseName(place.name),
        ...listPlaceWords(place, content, localization),
      ]),
    ),
    // The shore speed zones encircle the lake, so they have no location to show.
    ...content.zones
      .filter(({ type }) => type !== 'shore_speed')
      .map((zone) =>
        createEntry(
          { kind: 'zone', id: zone.id, name: zone.name[language], zone },
          listZoneWords(zone, t),
        ),
      ),
    ...(['tempC', 'levelM'] as const).map((id) =>
      createEntry({ kind: 'conditions', id, name: t(`conditions.${id}.title`) }, []),
    ),
    ...content.articles.map((article) =>
      createEntry(
        { kind: 'article', id: article.id, name: article.title[language] },
        listArticleWords(article, language),
      ),
    ),
  ];
}

import type { TFunction } from 'i18next';

import { type Language, LANGUAGES, type LatLon } from '../../../contracts/common';
import type { PackContent } from '../../../contracts/packContent';
import { getPlaceKey, listPackPlaces, type Place, toPointPlace } from '../map/places';
import type { UserPoint } from '../points/userPoint';

export const SEARCH_KINDS = ['port', 'station', 'landmark', 'town', 'point', 'article'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchTarget =
  Place | (LatLon & { kind: 'town'; name: string }) | { kind: 'article'; id: string; name: string };

export interface SearchEntry {
  key: string;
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

export function listSearchEntries(
  content: PackContent,
  points: readonly UserPoint[],
  localization: Localization,
): SearchEntry[] {
  const { language, t } = localization;
  const kindLabels = new Map(SEARCH_KINDS.map((kind) => [kind, t(`search.kinds.${kind}`)]));

  /** The kind's label lets a query such as "port Brunnen" match. */
  function createEntry(key: string, target: SearchTarget, words: string[]): SearchEntry {
    return { key, target, text: [kindLabels.get(target.kind), ...words].join(' ') };
  }

  return [
    ...content.lake.towns.map(({ name, lat, lon }, index) =>
      createEntry(`town:${index}`, { kind: 'town', name, lat, lon }, []),
    ),
    ...listPackPlaces(content, language).map((place) =>
      createEntry(getPlaceKey(place), place, listPlaceWords(place, content, localization)),
    ),
    ...content.articles.map((article) =>
      createEntry(
        `article:${article.id}`,
        { kind: 'article', id: article.id, name: article.title[language] },
        listArticleWords(article, language),
      ),
    ),
    ...points.map((point) => {
      const place = toPointPlace(point);
      return createEntry(getPlaceKey(place), place, [point.note]);
    }),
  ];
}

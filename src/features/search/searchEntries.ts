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

const MARKDOWN_LINK_DESTINATION = /\]\([^)]*\)/g;

function describePlace({ kind, id }: Place, content: PackContent, language: Language): string {
  const landmark = kind === 'landmark' && content.landmarks.find((other) => other.id === id);
  // Visitors know a landmark by its name in either language.
  return landmark
    ? [...LANGUAGES.map((code) => landmark.name[code]), landmark.description[language]].join(' ')
    : '';
}

export function listSearchEntries(
  content: PackContent,
  points: readonly UserPoint[],
  language: Language,
): SearchEntry[] {
  return [
    ...content.lake.towns.map(({ name, lat, lon }, index) => ({
      key: `town:${index}`,
      target: { kind: 'town' as const, name, lat, lon },
      text: '',
    })),
    ...listPackPlaces(content, language).map((place) => ({
      key: getPlaceKey(place),
      target: place,
      text: describePlace(place, content, language),
    })),
    ...content.articles.map(({ id, title, bodyMarkdownText }) => ({
      key: `article:${id}`,
      target: { kind: 'article' as const, id, name: title[language] },
      text: bodyMarkdownText[language].replace(MARKDOWN_LINK_DESTINATION, ' '),
    })),
    ...points.map((point) => {
      const place = toPointPlace(point);
      return { key: getPlaceKey(place), target: place, text: point.note };
    }),
  ];
}

import type { LatLon } from '../../../contracts/common';

export const POINT_CATEGORIES = ['anchorage', 'hazard', 'favourite', 'other'] as const;
export type PointCategory = (typeof POINT_CATEGORIES)[number];

export const POINT_LIMITS = { nameLength: 60, noteLength: 2_000, pointCount: 5_000 } as const;

/** The fields that the user chooses. */
export interface PointDraft extends LatLon {
  name: string;
  note: string;
  category: PointCategory;
}

export interface UserPoint extends PointDraft {
  id: string;
  /** ISO timestamps in UTC. */
  createdAt: string;
  updatedAt: string;
}

/** Characters that XML 1.0 cannot hold, such as control codes and unpaired surrogates. */
const NON_XML_CHARACTERS = /[^\t\n\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Returns `text` as it is stored, which a GPX export and import leave unchanged. */
export function normalizeNote(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(NON_XML_CHARACTERS, '').trim();
}

export function normalizeName(text: string): string {
  return normalizeNote(text).replace(/\s+/g, ' ');
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCharacterCount: number): string {
  if (text.length <= maxCharacterCount) {
    return text;
  }
  // A code point takes at most two code units.
  const characters = Array.from(text.slice(0, 2 * maxCharacterCount));
  return characters.slice(0, maxCharacterCount).join('').trimEnd();
}

import { v4 as createUuid, validate as isUuid } from 'uuid';
import { z } from 'zod';

import {
  normalizeName,
  normalizeNote,
  POINT_CATEGORIES,
  POINT_LIMITS,
  type PointCategory,
  truncateText,
  type UserPoint,
} from '../userPoint';
import type { FieldPath, Waypoint } from './readWaypoints';

const timestampSchema = z.iso.datetime({ offset: true, local: true });

/** The words that chart plotters use in `<sym>` and `<type>`. */
const CATEGORY_PATTERNS: [PointCategory, RegExp][] = [
  ['anchorage', /anchor|anker/i],
  ['hazard', /danger|hazard|skull|wreck|gefahr/i],
  ['favourite', /favou?rit|\bstar\b/i],
];

export interface ImportDefaults {
  name: string;
  timestamp: string;
}

export interface ConvertedWaypoint {
  point: UserPoint;
  /** The file gave the id, so this app exported the point. */
  hasOwnId: boolean;
  isShortened: boolean;
}

function readCategory(type: string, symbol: string): PointCategory {
  return (
    POINT_CATEGORIES.find((category) => category === type) ??
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(`${type} ${symbol}`))?.[0] ??
    'other'
  );
}

function readTimestamp(text: string): string | undefined {
  if (text === '' || !timestampSchema.safeParse(text).success) {
    return undefined;
  }
  // GPX times are UTC, also where a writer omits the zone.
  return new Date(/Z$|[+-]\d\d:\d\d$/.test(text) ? text : `${text}Z`).toISOString();
}

export function convertWaypoint(
  { lat, lon, fields }: Waypoint,
  defaults: ImportDefaults,
): ConvertedWaypoint {
  const readField = (path: FieldPath) => normalizeNote(fields[path] ?? '');
  const fullName = normalizeName(readField('name')) || defaults.name;
  // Garmin writes the same text to both elements.
  const fullNote = [...new Set([readField('desc'), readField('cmt')])].join('\n').trim();
  const name = truncateText(fullName, POINT_LIMITS.nameLength);
  const note = truncateText(fullNote, POINT_LIMITS.noteLength);
  const ownId = readField('extensions/pointId');
  const hasOwnId = isUuid(ownId);
  const createdAt = readTimestamp(readField('time')) ?? defaults.timestamp;

  return {
    point: {
      id: hasOwnId ? ownId : createUuid(),
      name,
      note,
      category: readCategory(readField('type'), readField('sym')),
      lat,
      lon,
      createdAt,
      updatedAt: readTimestamp(readField('extensions/updatedAt')) ?? createdAt,
    },
    hasOwnId,
    isShortened: name !== fullName || note !== fullNote,
  };
}

import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Bounds } from '../../../../contracts/common';
import { isInBounds } from '../../../geo/bounds';
import { formatDecimalDegrees } from '../../../geo/formatCoordinates';
import { parseCoordinates } from '../../../geo/parseCoordinates';
import {
  countCharacters,
  normalizeName,
  normalizeNote,
  POINT_CATEGORIES,
  POINT_LIMITS,
  type PointCategory,
  type PointDraft,
} from '../userPoint';

export interface PointFormValues {
  name: string;
  note: string;
  category: PointCategory;
  coordinates: string;
}

export function toFormValues({ name, note, category, lat, lon }: PointDraft): PointFormValues {
  return { name, note, category, coordinates: formatDecimalDegrees({ lat, lon }) };
}

/** Turns the editor's values into a draft, with error messages in the user's language. */
export function createPointFormSchema(initialDraft: PointDraft, lakeArea: Bounds, t: TFunction) {
  function createTextSchema(normalizeText: (text: string) => string, maxCount: number) {
    return z
      .string()
      .overwrite(normalizeText)
      .refine((text) => countCharacters(text) <= maxCount, {
        error: ({ input }) =>
          t('points.editor.tooLong', { count: countCharacters(String(input)) - maxCount }),
      });
  }

  // The field shows five decimals, so untouched text must not round the stored position.
  function readPosition(text: string) {
    const { lat, lon } = initialDraft;
    return text === formatDecimalDegrees(initialDraft) ? { lat, lon } : parseCoordinates(text);
  }

  return z
    .object({
      name: createTextSchema(normalizeName, POINT_LIMITS.nameLength).min(
        1,
        t('points.editor.nameMissing'),
      ),
      note: createTextSchema(normalizeNote, POINT_LIMITS.noteLength),
      category: z.enum(POINT_CATEGORIES),
      coordinates: z
        .string()
        .transform(readPosition)
        .pipe(z.object({ lat: z.number(), lon: z.number() }, t('points.editor.coordinatesInvalid')))
        .refine((position) => isInBounds(position, lakeArea), t('points.editor.outsideLakeArea')),
    })
    .transform(({ coordinates, ...fields }): PointDraft => ({ ...fields, ...coordinates }));
}

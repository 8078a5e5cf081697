import { z } from 'zod';

import { latLonSchema } from '../../contracts/common';
import { toPoint } from '../lake/plane';

const positionSchema = latLonSchema.transform(({ lat, lon }) => toPoint([lon, lat]));
const lineSchema = z.tuple([positionSchema, positionSchema]);
const distanceSchema = z.number().positive();

/** The ways in which the law describes an extent. Each yields water only. */
export const areaDefinitionSchema = z.discriminatedUnion('kind', [
  /** Within `widthM` of any shore, islands included. */
  z.strictObject({ kind: z.literal('shore_band'), widthM: distanceSchema }),
  /** The part that `lines` cut off from the lake and that holds the position `contains`. */
  z.strictObject({
    kind: z.literal('basin'),
    lines: z.array(lineSchema).min(1),
    contains: positionSchema,
  }),
  /** Within `widthM` of the shore, clockwise around the lake from each start to its end. */
  z.strictObject({
    kind: z.literal('shore_stretches'),
    stretches: z.array(lineSchema).min(1),
    widthM: distanceSchema,
  }),
  /** Within `radiusM` of the shore point nearest to each position. */
  z.strictObject({
    kind: z.literal('shore_sites'),
    positions: z.array(positionSchema).min(1),
    radiusM: distanceSchema,
  }),
  /** Between `line` and the shore. */
  z.strictObject({ kind: z.literal('shoreward_of_line'), line: lineSchema }),
]);
export type AreaDefinition = z.infer<typeof areaDefinitionSchema>;

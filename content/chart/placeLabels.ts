import { join } from 'node:path';

import type { Feature } from 'geojson';
import { z } from 'zod';

import { latLonSchema } from '../../contracts/common';
import type { Lake } from '../../contracts/lake';
import { toCoordinate } from '../../src/geo/coordinates';
import { readYaml } from '../pack/readYaml';
import { createLabel } from './features';

const peakSchema = latLonSchema.extend({ name: z.string(), elevationM: z.int(), minZoom: z.int() });

/** The towns by which people orient themselves when the whole lake is in view. */
const TOWN_MIN_ZOOMS: Record<string, number> = {
  Luzern: 7,
  Brunnen: 8,
  Flüelen: 8,
  'Küssnacht am Rigi': 8,
  Beckenried: 9,
  Gersau: 9,
  Stansstad: 9,
  Weggis: 9,
};
const DEFAULT_TOWN_MIN_ZOOM = 10;
const BASIN_MIN_ZOOM = 11;

export function createPlaceLabels({ towns, basins }: Lake): Feature[] {
  const peaks = readYaml(join(__dirname, 'peaks.yaml'), z.array(peakSchema));
  return [
    ...towns.map(({ name, ...position }) => {
      const minZoom = TOWN_MIN_ZOOMS[name] ?? DEFAULT_TOWN_MIN_ZOOM;
      return createLabel('town', toCoordinate(position), minZoom, { name });
    }),
    ...basins.map(({ name, ...position }) =>
      createLabel('basin', toCoordinate(position), BASIN_MIN_ZOOM, { name }),
    ),
    ...peaks.map(({ name, elevationM, minZoom, ...position }) =>
      createLabel('peak', toCoordinate(position), minZoom, { name: `${name}\n${elevationM} m` }),
    ),
  ];
}

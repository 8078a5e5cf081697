import { join } from 'node:path';

import { z } from 'zod';

import type { Bounds } from '../../contracts/common';
import type { MultiPolygon } from '../../contracts/geometry';
import { type DataCredit, type Lake, lakeSchema } from '../../contracts/lake';
import type { Timetable } from '../../contracts/timetable';
import { readYaml } from '../pack/readYaml';
import { type Region, toMultiPolygon } from './region';

const placeNamesSchema = lakeSchema.pick({ towns: true, basins: true });
const creditsSchema = z.record(z.enum(['official', 'sample', 'common']), lakeSchema.shape.credits);

function calculateBounds({ coordinates }: MultiPolygon): Bounds {
  const longitudes = coordinates.flat(2).map(([lon]) => lon);
  const latitudes = coordinates.flat(2).map(([, lat]) => lat);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}

/** The sample timetable has no dates and no publisher. */
function createTimetableCredits({ lastDate }: Timetable): DataCredit[] {
  if (lastDate === null) {
    return [];
  }
  const subject = { en: 'Timetable', de: 'Fahrplan' };
  return [{ subject, publisher: 'opentransportdata.swiss', dataDate: lastDate.slice(0, 4) }];
}

export function buildLake(water: Region, isSample: boolean, timetable: Timetable): Lake {
  const shoreline = toMultiPolygon(water);
  const credits = readYaml(join(__dirname, 'credits.yaml'), creditsSchema);
  return {
    isSample,
    bounds: calculateBounds(shoreline),
    shoreline,
    ...readYaml(join(__dirname, 'placeNames.yaml'), placeNamesSchema),
    credits: [
      ...(isSample ? credits.sample : credits.official),
      ...createTimetableCredits(timetable),
      ...credits.common,
    ],
  };
}

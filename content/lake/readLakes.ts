import { read as readShapefile } from 'shapefile';
import { z } from 'zod';

import { multiPolygonSchema } from '../../contracts/geometry';
import { readDataFile } from '../pack/readDataFile';
import { convertGridToPoint } from './plane';
import { createRegion, type Region, simplifyRegion, toRegion } from './region';
import { smoothRing } from './smoothRing';

/** Federal water body numbers (Gewässerkennzahl), which both sources use. */
const LAKE_LUCERNE_ID = 9179;
/** Lakes Zurich, Baldegg, Sempach, Hallwil, Zug, Sihl, Sarnen and Ägeri. */
const SAMPLE_NEIGHBOUR_IDS = [9050, 9157, 9163, 9172, 9175, 9216, 9239, 9270];

export interface Lakes {
  water: Region;
  neighbouringWater: Region;
}

const officialLakesSchema = z.object({
  results: z
    .array(
      z.object({
        geometry: multiPolygonSchema,
        properties: z.object({ gewaesserkennzahl: z.int() }),
      }),
    )
    .refine(
      (lakes) => lakes.some((lake) => lake.properties.gewaesserkennzahl === LAKE_LUCERNE_ID),
      `Expected a lake with gewaesserkennzahl ${LAKE_LUCERNE_ID}`,
    ),
});

/** Reads a response of the federal geoportal for the VECTOR25 lakes layer. */
export function readOfficialLakes(path: string): Lakes {
  const { results } = readDataFile(path, JSON.parse, officialLakesSchema);
  const lakes = results.map(({ geometry, properties }) => ({
    isLakeLucerne: properties.gewaesserkennzahl === LAKE_LUCERNE_ID,
    region: simplifyRegion(toRegion(geometry)),
  }));
  return {
    water: lakes.filter((lake) => lake.isLakeLucerne).flatMap((lake) => lake.region),
    neighbouringWater: lakes.filter((lake) => !lake.isLakeLucerne).flatMap((lake) => lake.region),
  };
}

const gridRingsSchema = z.array(z.array(z.tuple([z.number(), z.number()])));

/** Reads the shapefile of `swiss-maps`, because the package's TopoJSON is shifted by 170 m. */
export async function readSampleLakes(): Promise<Lakes> {
  const { features } = await readShapefile(require.resolve('swiss-maps/2026/lakes.shp'));

  function createSmoothRegion(lakeIds: number[]): Region {
    const rings = features
      .filter(({ properties }) => lakeIds.includes(Number(properties?.id)))
      .flatMap(({ geometry }) => {
        if (geometry.type === 'MultiPolygon') {
          return geometry.coordinates.flat();
        }
        return geometry.type === 'Polygon' ? geometry.coordinates : [];
      });
    const paths = gridRingsSchema
      .parse(rings)
      .map((ring) => ring.map(([east, north]) => convertGridToPoint(east, north)));
    return simplifyRegion(createRegion(paths).map(smoothRing));
  }

  return {
    water: createSmoothRegion([LAKE_LUCERNE_ID]),
    neighbouringWater: createSmoothRegion(SAMPLE_NEIGHBOUR_IDS),
  };
}

import { join } from 'node:path';

import { z } from 'zod';

import type { MultiPolygon } from '../../contracts/geometry';
import { type Zone, zoneSchema } from '../../contracts/zone';
import { intersectRegions, type Region, subtractRegion, toMultiPolygon } from '../lake/region';
import { readYaml } from '../pack/readYaml';
import { areaDefinitionSchema } from './areaDefinition';
import { buildArea, type Shoreline } from './buildArea';

const ZONE_FILE_NAMES = ['shoreZones.yaml', 'sportBans.yaml', 'protectedAreas.yaml'];

const zoneDefinitionSchema = z.strictObject({
  ...zoneSchema.omit({ polygon: true }).shape,
  speedLimitKmh: zoneSchema.shape.speedLimitKmh.default(null),
  bannedSports: zoneSchema.shape.bannedSports.default([]),
  /** The zone is the water that lies in all of these areas and in none of `excluding`. */
  within: z.array(z.string()).min(1),
  excluding: z.array(z.string()).default([]),
});

interface BuiltZones {
  zones: Zone[];
  waterBeyond: { innerZone: MultiPolygon; outerZone: MultiPolygon };
}

export function buildZones(shoreline: Shoreline): BuiltZones {
  const areaDefinitions = readYaml(
    join(__dirname, 'areas.yaml'),
    z.record(z.string(), areaDefinitionSchema),
  );
  const areas = new Map(
    Object.entries(areaDefinitions).map(([name, area]) => [name, buildArea(area, shoreline)]),
  );

  function getArea(name: string): Region {
    const area = areas.get(name);
    if (area === undefined) {
      throw new Error(`areas.yaml has no area ${name}`);
    }
    return area;
  }

  const zones = ZONE_FILE_NAMES.flatMap((fileName) =>
    readYaml(join(__dirname, fileName), z.array(zoneDefinitionSchema)),
  ).map(({ within, excluding, ...facts }) => {
    const included = within.map(getArea).reduce(intersectRegions);
    const polygon = toMultiPolygon(excluding.map(getArea).reduce(subtractRegion, included));
    if (polygon.coordinates.length === 0) {
      throw new Error(`Zone ${facts.id} covers no water`);
    }
    return { ...facts, polygon };
  });

  return {
    zones,
    waterBeyond: {
      innerZone: toMultiPolygon(subtractRegion(shoreline.water, getArea('band-150'))),
      outerZone: toMultiPolygon(subtractRegion(shoreline.water, getArea('band-300'))),
    },
  };
}

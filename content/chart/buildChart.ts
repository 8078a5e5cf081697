import { CHART_PATHS } from '../../contracts/chart';
import type { MultiPolygon } from '../../contracts/geometry';
import type { Lake } from '../../contracts/lake';
import type { Zone } from '../../contracts/zone';
import { toMultiPolygon } from '../lake/region';
import { createContours } from './contours';
import { createFeature, encodeFeatures } from './features';
import { buildGlyphs } from './glyphs';
import { createPlaceLabels } from './placeLabels';
import { BACKDROP_THEME_NAMES, renderRelief } from './relief';
import { calculateShadingBounds, renderShoreShading } from './shoreShading';
import { createSpeedSigns } from './speedSigns';
import { buildSprites } from './sprites';
import { calculateTerrainBounds, readTerrain, type Terrain } from './terrain';
import { calculateOpenWater, createZoneAreas } from './zoneAreas';
import { createZoneLabels } from './zoneLabels';

interface ChartInput {
  lake: Lake;
  neighbouringLakes: MultiPolygon;
  zones: Zone[];
  stationNames: string[];
  /** The water farther from the shore than the inner zone, and than the outer zone. */
  waterBeyond: { innerZone: MultiPolygon; outerZone: MultiPolygon };
  /** Null for the sample pack, which has no relief. */
  terrainPath: string | null;
}

async function buildBackdrops(lake: Lake, terrain: Terrain | null) {
  const bounds = terrain ? calculateTerrainBounds(terrain) : calculateShadingBounds(lake.bounds);
  const entries = BACKDROP_THEME_NAMES.map(async (themeName) => {
    const image = terrain
      ? await renderRelief(terrain, themeName)
      : await renderShoreShading(lake.shoreline, bounds, themeName);
    return [CHART_PATHS.getBackdrop(themeName), image] as const;
  });
  return { bounds, files: Object.fromEntries(await Promise.all(entries)) };
}

export async function buildChart(input: ChartInput) {
  const { lake, neighbouringLakes, zones, stationNames, waterBeyond, terrainPath } = input;
  const terrain = terrainPath === null ? null : await readTerrain(terrainPath);
  const openWater = calculateOpenWater(waterBeyond.outerZone, zones);
  const placeLabels = createPlaceLabels(lake, stationNames);

  const [glyphs, sprites, backdrops] = await Promise.all([
    buildGlyphs(JSON.stringify(placeLabels)),
    buildSprites(),
    buildBackdrops(lake, terrain),
  ]);

  return {
    content: { chart: { backdropBounds: backdrops.bounds } },
    files: {
      [CHART_PATHS.land]: encodeFeatures([
        createFeature('neighbouring_lake', neighbouringLakes),
        ...(terrain ? createContours(terrain) : []),
      ]),
      [CHART_PATHS.water]: encodeFeatures([
        createFeature('lake', lake.shoreline),
        createFeature('beyond_inner_zone', waterBeyond.innerZone),
        createFeature('open_water', toMultiPolygon(openWater)),
        ...createZoneAreas(zones, lake.shoreline),
      ]),
      [CHART_PATHS.labels]: encodeFeatures([
        ...placeLabels,
        ...createZoneLabels(zones),
        ...createSpeedSigns(waterBeyond.innerZone, zones),
      ]),
      ...glyphs,
      ...sprites,
      ...backdrops.files,
    },
  };
}

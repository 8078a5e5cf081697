import { strToU8 } from 'fflate';
import { z } from 'zod';

import { type PackContent, packContentSchema } from '../../contracts/packContent';
import { calculateLakeArea } from '../../src/geo/bounds';
import { buildChart } from '../chart/buildChart';
import { buildGuide } from '../guide/buildGuide';
import { buildPosters } from '../illustrations/buildPosters';
import { buildLake } from '../lake/buildLake';
import { buildUtcOffsets } from '../lake/buildUtcOffsets';
import { readOfficialLakes, readSampleLakes } from '../lake/readLakes';
import { toMultiPolygon } from '../lake/region';
import { buildTimetable } from '../timetable/buildTimetable';
import { buildZones } from '../zones/buildZones';
import type { PackPart } from './PackPart';
import type { SourcePaths } from './sources';

/** The sample's shoreline is coarse, so its zones reach farther out. */
const SAMPLE_MARGIN_M = 50;

function serializeContent(content: PackContent): PackPart['files'] {
  const result = packContentSchema.safeParse(content);
  if (!result.success) {
    throw new Error(`The pack content is invalid:\n${z.prettifyError(result.error)}`);
  }
  return Object.fromEntries(
    Object.entries(result.data).map(([key, value]) => [
      `${key}.json`,
      strToU8(JSON.stringify(value)),
    ]),
  );
}

/** Returns every file of the pack by its path. Null `sources` select the sample pack. */
export async function buildPackFiles(sources: SourcePaths | null): Promise<PackPart['files']> {
  const isSample = sources === null;
  const lakes = isSample ? await readSampleLakes() : readOfficialLakes(sources.lakes);
  const timetable = await buildTimetable(sources?.gtfs ?? null);
  const lake = buildLake(lakes.water, isSample, timetable.content.timetable);
  const { zones, waterBeyond } = buildZones({
    water: lakes.water,
    marginM: isSample ? SAMPLE_MARGIN_M : 0,
  });

  const [chart, guide, posters] = await Promise.all([
    buildChart({
      lake,
      neighbouringLakes: toMultiPolygon(lakes.neighbouringWater),
      zones,
      stationNames: timetable.content.stations.map(({ name }) => name),
      waterBeyond,
      terrainPath: sources?.terrain ?? null,
    }),
    buildGuide(calculateLakeArea(lake.bounds)),
    buildPosters(),
  ]);

  const contentFiles = serializeContent({
    lake,
    zones,
    utcOffsets: buildUtcOffsets(),
    ...chart.content,
    ...guide.content,
    ...timetable.content,
  });
  return { ...contentFiles, ...chart.files, ...guide.files, ...timetable.files, ...posters.files };
}

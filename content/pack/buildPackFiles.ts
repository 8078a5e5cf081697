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
import { readGtfsTimetable } from '../timetable/gtfs/readGtfsTimetable';
import { createSampleTimetable } from '../timetable/sampleTimetable';
import { STATIONS } from '../timetable/stations';
import { buildZones } from '../zones/buildZones';
import type { PackFiles } from './PackFiles';
import type { SourcePaths } from './sources';

/** The sample's shoreline is coarse, so its zones reach farther out. */
const SAMPLE_MARGIN_M = 50;

function serializeContent(content: PackContent): PackFiles {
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
export async function buildPackFiles(sources: SourcePaths | null): Promise<PackFiles> {
  const isSample = sources === null;
  const lakes = isSample ? await readSampleLakes() : readOfficialLakes(sources.lakes);
  const timetable = isSample ? createSampleTimetable() : await readGtfsTimetable(sources.gtfs);
  const lake = buildLake(lakes.water, isSample, timetable);
  const { zones, waterBeyond } = buildZones({
    water: lakes.water,
    marginM: isSample ? SAMPLE_MARGIN_M : 0,
  });

  const [chart, guide, posterFiles] = await Promise.all([
    buildChart({
      lake,
      neighbouringLakes: toMultiPolygon(lakes.neighbouringWater),
      zones,
      stationNames: STATIONS.map(({ name }) => name),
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
    stations: STATIONS,
    timetable,
  });
  return { ...contentFiles, ...chart.files, ...guide.files, ...posterFiles };
}

import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { readOfficialLakes } from '../../lake/readLakes';
import { readGtfsTimetable } from '../../timetable/gtfs/readGtfsTimetable';
import { getSourcePaths, type SourcePaths } from '../sources';
import { downloadFile } from './downloadFile';
import { downloadTerrain } from './downloadTerrain';
import { getTimetableYear, type SourceUrls } from './sourceUrls';

interface DownloadOptions {
  urls: SourceUrls;
  sourceDirectory: string;
  /** The date at the lake, `YYYY-MM-DD`, which the timetable must cover. */
  today: string;
  onProgress(step: string, status: string): void;
}

async function checkTimetable(path: string, today: string): Promise<void> {
  const { firstDate, lastDate } = await readGtfsTimetable(path);
  if (today < firstDate || today > lastDate) {
    throw new Error(
      `The timetable covers ${firstDate} to ${lastDate}, expected it to cover ${today}`,
    );
  }
}

async function stageSources(paths: SourcePaths, options: DownloadOptions): Promise<void> {
  const { urls, today, onProgress } = options;

  await downloadFile(urls.lakes, paths.lakes, (status) => onProgress('Shoreline', status));
  readOfficialLakes(paths.lakes);

  await downloadTerrain(urls.terrainTile, paths.terrain, (status) => onProgress('Terrain', status));

  const gtfsUrl = urls.gtfs.replace('{year}', `${getTimetableYear(today)}`);
  await downloadFile(gtfsUrl, paths.gtfs, (status) => onProgress('Timetable', status));
  onProgress('Timetable check', 'reading the whole feed');
  await checkTimetable(paths.gtfs, today);
}

/** Replaces the files in `sourceDirectory` only once the builder can read all three new ones. */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  // A rename is atomic only within one file system. With a fixed name, the next run removes what
  // an interrupted run has left.
  const stagingDirectory = join(options.sourceDirectory, '.download');
  mkdirSync(stagingDirectory, { recursive: true });
  try {
    const stagedPaths = getSourcePaths(stagingDirectory);
    await stageSources(stagedPaths, options);
    const finalPaths = getSourcePaths(options.sourceDirectory);
    for (const source of ['lakes', 'terrain', 'gtfs'] as const) {
      renameSync(stagedPaths[source], finalPaths[source]);
    }
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

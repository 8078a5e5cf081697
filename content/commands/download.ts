import { parseArgs } from 'node:util';

import { createProgressPrinter } from '../../cli/createProgressPrinter';
import { runCommand } from '../../cli/runCommand';
import { toLakeTime } from '../../contracts/lakeTime';
import { buildUtcOffsets } from '../lake/buildUtcOffsets';
import { downloadSources } from '../pack/download/downloadSources';
import { OFFICIAL_SOURCE_URLS } from '../pack/download/sourceUrls';
import { DEFAULT_SOURCE_DIRECTORY, getExplicitSourceDirectory } from '../pack/sources';

runCommand(async () => {
  const { values } = parseArgs({ options: { sources: { type: 'string' } } });
  const sourceDirectory = getExplicitSourceDirectory(values.sources) ?? DEFAULT_SOURCE_DIRECTORY;
  try {
    await downloadSources({
      urls: OFFICIAL_SOURCE_URLS,
      sourceDirectory,
      today: toLakeTime(Date.now(), buildUtcOffsets()).date,
      onProgress: createProgressPrinter(console.log, Date.now),
    });
  } catch (error) {
    throw new Error(`${(error as Error).message}\nThe files in ${sourceDirectory} are unchanged.`);
  }
  console.log(`Saved the sources in ${sourceDirectory}. Run "npm run content:build" next.`);
});

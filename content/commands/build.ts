import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '../../cli/runCommand';
import {
  getCachePath,
  hashInputs,
  isBuildCurrent,
  listLoadedModules,
  recordBuild,
} from '../pack/buildCache';
import { findSources, getExplicitSourceDirectory } from '../pack/sources';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      sources: { type: 'string' },
      output: { type: 'string', default: 'build/pack' },
      sample: { type: 'boolean', default: false },
    },
  });
  const sources = values.sample ? null : findSources(getExplicitSourceDirectory(values.sources));
  const packKind = sources === null ? 'sample' : 'official';

  const cachePath = getCachePath(values.output);
  const inputHash = hashInputs(sources);
  if (isBuildCurrent(cachePath, inputHash)) {
    console.log(`The ${packKind} pack in ${values.output} is up to date.`);
    return;
  }

  // Loading the builder's dependencies takes longer than the check above.
  const { buildPackFiles } = await import('../pack/buildPackFiles');
  const { writePack } = await import('../pack/writePack');
  const { url, sizeBytes } = writePack(await buildPackFiles(sources), values.output, Date.now());
  const outputPaths = ['pack.json', url].map((name) => resolve(values.output, name));
  recordBuild(cachePath, inputHash, [...outputPaths, ...listLoadedModules()]);
  console.log(
    `Built the ${packKind} pack ${url} (${(sizeBytes / 1e6).toFixed(1)} MB) in ${values.output}.`,
  );
});

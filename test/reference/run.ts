import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { REFERENCE_PACK_DIRECTORY } from './referenceData';

const [dataDirectory, ...jestArguments] = process.argv.slice(2);
if (dataDirectory === undefined || !existsSync(join(dataDirectory, 'sources'))) {
  console.error('Usage: npm run test:reference -- DIRECTORY, where DIRECTORY/sources exists');
  process.exit(2);
}

function runOrExit(command, commandArguments) {
  const { status } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, REFERENCE_DATA_DIRECTORY: resolve(dataDirectory) },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const buildFlags = [
  '--sources',
  join(dataDirectory, 'sources'),
  '--output',
  REFERENCE_PACK_DIRECTORY,
];
runOrExit('npm', ['run', 'content:build', '--', ...buildFlags]);
runOrExit('npx', ['jest', '--config', 'test/reference/jest.config.js', ...jestArguments]);

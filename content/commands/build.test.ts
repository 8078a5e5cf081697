import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { runToCompletion } from '../../test/support/backend/spawnCommand';
import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { TEST_PACK_DIRECTORY } from '../../test/support/testPackDirectory';

function runBuild(flags, environment = {}) {
  return runToCompletion('content/commands/build.ts', flags, environment);
}

test('unchanged inputs skip the build', async () => {
  const result = await runBuild(['--sample', '--output', TEST_PACK_DIRECTORY]);
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('is up to date') });
});

test('--sample ignores CONTENT_SOURCE_DIRECTORY', async () => {
  const environment = { CONTENT_SOURCE_DIRECTORY: createTemporaryDirectory() };
  const result = await runBuild(['--sample', '--output', TEST_PACK_DIRECTORY], environment);
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('sample pack') });
});

test('a CONTENT_SOURCE_DIRECTORY without sources fails and writes nothing', async () => {
  const directory = createTemporaryDirectory();
  const result = await runBuild(['--output', directory], { CONTENT_SOURCE_DIRECTORY: directory });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain(join(directory, 'lakes.json'));
  expect(readdirSync(directory)).toEqual([]);
});

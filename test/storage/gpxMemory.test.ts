import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const HEAP_LIMIT_MB = 96;

test.each([
  ['a track', 'imported 0'],
  ['waypoints outside the lake area', 'imported 0'],
  ['waypoints beyond the point limit', 'limit_reached'],
  ['one note', 'imported 1'],
  ['distinct elements in one waypoint', 'imported 1'],
  ['nested elements', 'not_gpx'],
])(`20 MB of %s is read within a heap of ${HEAP_LIMIT_MB} MB`, (shape, expectedOutput) => {
  const child = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_LIMIT_MB}`,
      '--import=tsx',
      join(__dirname, 'importLargeGpx.ts'),
      shape,
    ],
    { encoding: 'utf8' },
  );

  expect(child.stdout.trim()).toBe(expectedOutput);
});

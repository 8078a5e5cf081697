import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { runReactNative, runTool } from './runTool';

const MAX_BYTECODE_BYTES = 7_000_000;
const TOOLING_PATTERN =
  /^(benchmarks|cli|content|dev|scripts|server|test)[/\\]|^src.*\.test\.tsx?$/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

/** Metro writes an index map, with one section for each module. */
interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

function listToolingSources(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexMap;
  return sections
    .flatMap(({ map }) => map.sources)
    .map((path) => relative('.', path))
    .filter((path) => TOOLING_PATTERN.test(path));
}

/** Builds the production bundle and its bytecode with the options of a release build. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string[] {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  runTool(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath} has ${(size / 1e6).toFixed(2)} MB.`);
  return [
    ...listToolingSources(sourceMapPath).map((path) => `The bundle contains ${path}`),
    ...(size > MAX_BYTECODE_BYTES
      ? [`The bytecode has ${size} bytes, above the limit ${MAX_BYTECODE_BYTES}`]
      : []),
  ];
}

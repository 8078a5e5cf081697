import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { runReactNative, runTool } from './runTool';

const MAX_BYTECODE_BYTES = 7_000_000;
const TOOLING_PATTERN =
  /^(benchmarks|cli|content|dev|scripts|server|test)[/\\]|^src.*\.test\.tsx?$/;

const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';

/** The package has no compiler for any other system, such as Linux on Arm. */
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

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

function checkBytecode(bundlePath: string): string[] {
  const system = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[system];
  if (hermescPath === undefined) {
    console.log(`SKIP Bytecode of ${bundlePath}: Hermes has no compiler for ${system}`);
    return [];
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  runTool(join(HERMESC_DIRECTORY, hermescPath), [...flags, bundlePath]);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath} has ${(size / 1e6).toFixed(2)} MB.`);
  return size > MAX_BYTECODE_BYTES
    ? [`The bytecode has ${size} bytes, above the limit ${MAX_BYTECODE_BYTES}`]
    : [];
}

/** Builds the production bundle and its bytecode with the options of a release build. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string[] {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  return [
    ...listToolingSources(sourceMapPath).map((path) => `The bundle contains ${path}`),
    ...checkBytecode(bundlePath),
  ];
}

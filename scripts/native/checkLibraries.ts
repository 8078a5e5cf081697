import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { runReactNative } from './runTool';

const PLATFORMS = ['android', 'ios'] as const;

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** A patch is applied if it can be reversed. */
export function checkPatches(): string[] {
  return readdirSync('patches')
    .map((name) => join('patches', name))
    .filter((path) => spawnSync('git', ['apply', '--reverse', '--check', path]).status !== 0)
    .map((path) => `${path} is not applied. Run "npm ci".`);
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(join('node_modules', packageName)).some((name) => name.endsWith('.podspec'));
}

export function checkAutolinking(): string[] {
  const config = JSON.parse(runReactNative('config')) as CliConfig;
  const nativePackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );
  return PLATFORMS.flatMap((platform) => {
    const firebasePath =
      platform === 'android' ? 'android/app/google-services.json' : 'ios/GoogleService-Info.plist';
    const isExpected = (name: string) => !name.includes('firebase') || existsSync(firebasePath);
    const isLinked = (name: string) => Boolean(config.dependencies[name]?.platforms[platform]);
    return nativePackages
      .filter((name) => isLinked(name) !== isExpected(name))
      .map((name) => `${name} is ${isLinked(name) ? 'wrongly' : 'not'} linked on ${platform}`);
  });
}

export function checkCodegen(outputDirectory: string): string[] {
  return PLATFORMS.flatMap((platform) => {
    const outputPath = join(outputDirectory, `codegen-${platform}`);
    runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
    const paths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
    const hasHeaders = paths.some((path) => path.endsWith('.h'));
    return hasHeaders ? [] : [`Codegen wrote no header to ${outputPath}`];
  });
}

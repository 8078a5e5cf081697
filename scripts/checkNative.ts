// Checks everything about the phone app that can be checked without a native SDK.

import { mkdirSync, rmSync } from 'node:fs';

import { runCommand } from '../cli/runCommand';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundle } from './native/checkBundle';
import { checkIosProject } from './native/checkIosProject';
import { checkLazyScreens } from './native/checkLazyScreens';
import { checkAutolinking, checkCodegen, checkPatches } from './native/checkLibraries';

const OUTPUT_DIRECTORY = 'build/native';

/** Each check returns its problems. The quick ones come first. */
const CHECKS: Record<string, () => string[]> = {
  'Android project': () => checkAndroidProject('android'),
  'iOS project': () => checkIosProject('ios'),
  Patches: checkPatches,
  'Lazy screens': checkLazyScreens,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(OUTPUT_DIRECTORY),
  'Android bundle': () => checkBundle('android', OUTPUT_DIRECTORY),
  'iOS bundle': () => checkBundle('ios', OUTPUT_DIRECTORY),
};

runCommand(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = runCheck();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
});

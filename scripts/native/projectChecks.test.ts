import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT_PATH = 'ios/LakeLucerne.xcodeproj/project.pbxproj';
const BUILD_OUTPUT_PATTERN = /[/\\](build|Pods|\.gradle|\.cxx)$/;

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  for (const name of ['android', 'assets', 'ios']) {
    const isSource = (path: string) => !BUILD_OUTPUT_PATTERN.test(path);
    cpSync(name, join(directory, name), { recursive: true, filter: isSource });
  }
});

function removeText(path: string, pattern: RegExp): void {
  const fullPath = join(directory, path);
  writeFileSync(fullPath, readFileSync(fullPath, 'utf8').replace(pattern, ''));
}

function listProblems(): string[] {
  return [
    ...checkAndroidProject(join(directory, 'android')),
    ...checkIosProject(join(directory, 'ios')),
  ];
}

test('the projects declare everything that the code needs', () => {
  expect(listProblems()).toEqual([]);
});

test.each([
  ['WAKE_LOCK', MANIFEST_PATH, /.*WAKE_LOCK.*/],
  ['foregroundServiceType', MANIFEST_PATH, /android:foregroundServiceType="location"/],
  ['UIBackgroundModes lacks audio', 'ios/LakeLucerne/Info.plist', /<string>audio<\/string>/],
  ['de.lproj', 'ios/LakeLucerne/de.lproj/InfoPlist.strings', /"NSLocationWhenInUse.*/],
  ['anchor_alarm.wav', XCODE_PROJECT_PATH, /.*alarm.wav in Resources \*\/,/],
  ['SOURCEMAP_FILE', XCODE_PROJECT_PATH, /.*SOURCEMAP_FILE.*/],
  ['FOLLY_CFG_NO_COROUTINES', 'ios/Podfile', /FOLLY_CFG_NO_COROUTINES=1/],
])('a removed declaration is reported: %s', (expectedText, path, pattern) => {
  removeText(path, pattern);
  expect(listProblems()).toEqual([expect.stringContaining(expectedText)]);
});

test.each([
  ['ic_anchor_notification', 'android/app/src/main/res/drawable/ic_anchor_notification.xml'],
  ['Barlow-Bold.ttf', 'assets/fonts/Barlow-Bold.ttf'],
])('a removed file is reported: %s', (expectedText, path) => {
  rmSync(join(directory, path));
  expect(listProblems()).toEqual([expect.stringContaining(expectedText)]);
});

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse as parsePlist } from 'plist';

import { LANGUAGES } from '../../contracts/common';
import { listMissing } from './listMissing';
import { readXcodeProject } from './readXcodeProject';
import { listUsedFonts, listUsedSounds } from './usedAssets';

const LOCALIZED_KEYS = [
  'CFBundleDisplayName',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const PERMISSION_HANDLERS = ['LocationAccuracy', 'LocationAlways', 'LocationWhenInUse'];
const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

function readPlist(path: string): Record<string, string[] | undefined> {
  return parsePlist(readFileSync(path, 'utf8')) as Record<string, string[]>;
}

function listNonEmptyKeys(plist: object): string[] {
  return Object.entries(plist).flatMap(([key, value]) => (value ? [key] : []));
}

function checkPlists(appDirectory: string): string[] {
  const info = readPlist(join(appDirectory, 'Info.plist'));
  const entitlements = readPlist(join(appDirectory, 'LakeLucerne.entitlements'));
  const textKeys = [...LOCALIZED_KEYS, 'NSLocationTemporaryUsageDescriptionDictionary'];
  return [
    ...listMissing('Info.plist', textKeys, listNonEmptyKeys(info)),
    ...listMissing('UIBackgroundModes', ['audio', 'location'], info.UIBackgroundModes),
    ...listMissing('UIAppFonts', listUsedFonts(), info.UIAppFonts),
    ...listMissing('CFBundleLocalizations', LANGUAGES, info.CFBundleLocalizations),
    ...listMissing('LSApplicationQueriesSchemes', ['tel'], info.LSApplicationQueriesSchemes),
    ...listMissing(
      'The entitlements',
      [TIME_SENSITIVE_ENTITLEMENT],
      listNonEmptyKeys(entitlements),
    ),
  ];
}

function checkTranslations(appDirectory: string): string[] {
  return LANGUAGES.flatMap((language) => {
    const path = `${language}.lproj/InfoPlist.strings`;
    const keys = readFileSync(join(appDirectory, path), 'utf8').match(/(?<=^")\w+(?=" = ".+";$)/gm);
    return listMissing(path, LOCALIZED_KEYS, keys ?? []);
  });
}

function checkTarget(projectDirectory: string): string[] {
  const { builtPaths, releaseSettingNames, shellScripts } = readXcodeProject(
    join(projectDirectory, 'LakeLucerne.xcodeproj/project.pbxproj'),
  );
  const appFileNames = [
    ...readdirSync(join(projectDirectory, 'LakeLucerne')).filter((name) =>
      /\.(swift|storyboard|xcassets|xcprivacy)$/.test(name),
    ),
    ...LANGUAGES.map((language) => `${language}.lproj/InfoPlist.strings`),
  ];
  const expectedPaths = [
    ...appFileNames.map((name) => join('LakeLucerne', name)),
    ...listUsedFonts().map((name) => join('../assets/fonts', name)),
    ...listUsedSounds().map((name) => join('../assets/sounds', name)),
  ];
  const existingPaths = builtPaths.filter((path) => existsSync(join(projectDirectory, path)));
  const scriptNames = shellScripts.join().match(/[\w-]+\.sh/g) ?? [];
  return [
    ...listMissing('The Xcode target', expectedPaths, builtPaths),
    ...listMissing('The repository', builtPaths, existingPaths),
    ...listMissing('The Xcode target', ['bundle-resources.sh'], scriptNames),
    // `checkBundle` and `redactErrors` assume bytecode whose debug information is in a source map.
    ...listMissing('The Release configuration', ['SOURCEMAP_FILE'], releaseSettingNames),
  ];
}

function checkPodfile(projectDirectory: string): string[] {
  const podfile = readFileSync(join(projectDirectory, 'Podfile'), 'utf8');
  const entries = [
    ...PERMISSION_HANDLERS,
    'react-native-maps/Google',
    '$MLRN.post_install',
    'FOLLY_CFG_NO_COROUTINES=1',
  ];
  const presentEntries = entries.filter((entry) => podfile.includes(entry));
  return listMissing('Podfile', entries, presentEntries);
}

export function checkIosProject(projectDirectory: string): string[] {
  const appDirectory = join(projectDirectory, 'LakeLucerne');
  return [
    ...checkPlists(appDirectory),
    ...checkTranslations(appDirectory),
    ...checkTarget(projectDirectory),
    ...checkPodfile(projectDirectory),
  ];
}

import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { NOTIFICATION_ICON } from '../../src/adapters/anchor/notificationIcon';
import { listMissing } from './listMissing';
import { listUsedFonts, listUsedSounds } from './usedAssets';

const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const ANCHOR_SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const CONFIG_CHANGES = ['fontScale', 'locale', 'orientation', 'screenSize', 'uiMode'];

/** An XML element: its attributes without their namespace, and its children by tag. */
type Element = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function selectElements(parent: Element, path: string): Element[] {
  return path
    .split('/')
    .reduce(
      (parents, tag) => parents.flatMap((element) => (element[tag] ?? []) as Element[]),
      [parent],
    );
}

function checkManifest(manifestXml: string): string[] {
  const root = parser.parse(manifestXml, true) as Element;
  const listValues = (path: string, attribute: string, matches = (_element: Element) => true) =>
    selectElements(root, `manifest/${path}`)
      .filter(matches)
      .flatMap((element) => String(element[attribute]).split('|'));

  const permissions = listValues('uses-permission', 'name', ({ node }) => node !== 'remove');
  const serviceTypes = listValues(
    'application/service',
    'foregroundServiceType',
    ({ name }) => name === ANCHOR_SERVICE,
  );
  const metaData = listValues('application/meta-data', 'name');
  const configChanges = listValues('application/activity', 'configChanges');
  return [
    ...listMissing('uses-permission', PERMISSIONS, permissions),
    ...listMissing(`foregroundServiceType of ${ANCHOR_SERVICE}`, ['location'], serviceTypes),
    ...listMissing('meta-data', ['com.google.android.geo.API_KEY'], metaData),
    ...listMissing('queries', ['tel'], listValues('queries/intent/data', 'scheme')),
    ...listMissing('configChanges', CONFIG_CHANGES, configChanges),
    ...listMissing('allowBackup', ['false'], listValues('application', 'allowBackup')),
  ];
}

/** Returns references such as `@drawable/name`. */
function listFileResources(resourceDirectory: string): string[] {
  return readdirSync(resourceDirectory, { recursive: true, encoding: 'utf8' }).map((path) => {
    const { dir, name } = parse(path);
    return `@${dir.split('-')[0]}/${name}`;
  });
}

export function checkAndroidProject(projectDirectory: string): string[] {
  const mainDirectory = join(projectDirectory, 'app/src/main');
  const manifestXml = readFileSync(join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  const usedResources = [
    `@drawable/${NOTIFICATION_ICON}`,
    ...(manifestXml.match(/@(mipmap|xml)\/\w+/g) ?? []),
  ];
  return [
    ...checkManifest(manifestXml),
    ...listMissing('res', usedResources, listFileResources(join(mainDirectory, 'res'))),
    // assets.gradle packages these two directories whole.
    ...listMissing('assets/fonts', listUsedFonts(), readdirSync('assets/fonts')),
    ...listMissing('assets/sounds', listUsedSounds(), readdirSync('assets/sounds')),
  ];
}

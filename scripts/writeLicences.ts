import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/settings/licences.json';

const FONT_LICENCE = {
  name: 'Barlow',
  licence: 'OFL-1.1',
  copyright: findCopyrightLines(readFileSync('assets/fonts/OFL.txt', 'utf8')),
};

function findCopyrightLines(licenceText: string): string[] {
  return (licenceText.match(/^\s*Copyright (\(c\)|©|\d{4}).*$/gim) ?? []).map((line) =>
    line.trim(),
  );
}

function readAppSource(): string {
  const paths = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map((path) => join('src', path));
  return ['index.js', ...paths].map((path) => readFileSync(path, 'utf8')).join('\n');
}

function readLicence(name: string) {
  const directory = join('node_modules', name);
  const manifestText = readFileSync(join(directory, 'package.json'), 'utf8');
  const licenceFile = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  return {
    name,
    licence: (JSON.parse(manifestText) as { license: string }).license,
    copyright: licenceFile
      ? findCopyrightLines(readFileSync(join(directory, licenceFile), 'utf8'))
      : [],
  };
}

// The About screen lists what the app imports and its native modules, not the server's packages.
const appSource = readAppSource();
const licences = Object.keys(dependencies)
  .filter((name) => name.includes('react-native') || new RegExp(`'${name}['/]`).test(appSource))
  .map(readLicence);
writeFileSync(OUTPUT_PATH, `${JSON.stringify([FONT_LICENCE, ...licences], null, 2)}\n`);

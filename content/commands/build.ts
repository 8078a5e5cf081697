import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { strToU8, zipSync } from 'fflate';

const { values } = parseArgs({
  options: { sample: { type: 'boolean' }, output: { type: 'string', default: 'build/pack' } },
});
const ring = [
  [8.28, 46.88],
  [8.63, 46.88],
  [8.63, 47.08],
  [8.28, 47.08],
  [8.28, 46.88],
];
const lake = {
  isSample: true,
  bounds: [8.28, 46.88, 8.63, 47.08],
  shoreline: { type: 'MultiPolygon', coordinates: [[ring]] },
  towns: [],
  basins: [],
  credits: [],
};
const content = {
  lake,
  chart: {},
  zones: [],
  ports: [],
  stations: [],
  landmarks: [],
  articles: [],
  contacts: [],
  timetable: {},
  utcOffsets: [{ startMs: 0, offsetMinutes: 120 }],
};
const zip = zipSync(
  Object.fromEntries(
    Object.entries(content).map(([key, value]) => [`${key}.json`, strToU8(JSON.stringify(value))]),
  ),
);
mkdirSync(values.output, { recursive: true });
writeFileSync(`${values.output}/pack-1.zip`, zip);
writeFileSync(
  `${values.output}/pack.json`,
  JSON.stringify({
    version: 1,
    formatVersion: 1,
    publishedAt: new Date().toISOString(),
    sizeBytes: zip.length,
    sha256: createHash('sha256').update(zip).digest('hex'),
    url: 'pack-1.zip',
  }),
);

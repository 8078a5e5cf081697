import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { parseReplayFlags } from './parseReplayFlags';
import { readTrack } from './readTrack';
import { replayTrack } from './replayTrack';

const HEADER = 'timestamp_ms,lat,lon,speed_mps,heading_deg,accuracy_m';
const START_MS = 1_783_000_000_000;
const RING = { center: { lat: 46.98, lon: 8.5 }, radiusM: 30 };

function parseTrack(text) {
  const trackPath = join(createTemporaryDirectory(), 'track.csv');
  writeFileSync(trackPath, text);
  return readTrack(trackPath);
}

function createFix(timeS, lat = 46.98) {
  return {
    timestampMs: START_MS + timeS * 1_000,
    lat,
    lon: 8.5,
    accuracyM: 5,
    speedMps: -1,
    headingDeg: -1,
  };
}

describe('readTrack', () => {
  test('empty cells get their defaults', () => {
    expect(parseTrack(`${HEADER}\n${START_MS},46.98,8.5,,,`)).toEqual([createFix(0)]);
  });

  test('a BOM, CRLF, quotes and empty rows change nothing', () => {
    const text = `\uFEFF${HEADER}\r\n\r\n"${START_MS}", 46.98 ,8.5,,,\r\n,,,,,\r\n`;
    expect(parseTrack(text)).toEqual([createFix(0)]);
  });

  test.each([';', '\t'])('the delimiter %j is accepted', (delimiter) => {
    const text = `${HEADER}\n${START_MS},46.98,8.5,,,`.replaceAll(',', delimiter);
    expect(parseTrack(text)).toEqual([createFix(0)]);
  });

  test.each([
    [`${HEADER}\n${START_MS},"46,98",8.5,,,`, 'Line 2: lat is "46,98"'],
    [`${HEADER.replaceAll(',', ';')}\n${START_MS};46,98;8,5;;;`, 'decimal points'],
    [`${HEADER}\n${START_MS},,8.5,,,`, 'Line 2: lat is ""'],
    [`${HEADER}\n1783000000,46.98,8.5,,,`, 'Line 2: timestamp_ms is "1783000000"'],
    ['time,lat,lon\n1,2,3', 'The header is "time,lat,lon"'],
    [HEADER, 'no data rows'],
  ])('%j is refused', (text, message) => {
    expect(() => parseTrack(text)).toThrow(message);
  });
});

describe('replayTrack', () => {
  test('a drag is reported at its third fix', async () => {
    const fixes = [createFix(0), ...[1, 2, 3, 4].map((timeS) => createFix(timeS, 46.981))];
    expect(await replayTrack(fixes, RING)).toEqual([{ reason: 'dragging', fixIndex: 3 }]);
  });

  test('a gap is reported once a minute, with the fix before it', async () => {
    const alarm = { reason: 'gps_lost', fixIndex: 1 };
    const fixes = [createFix(0), createFix(1), createFix(130)];
    expect(await replayTrack(fixes, RING)).toEqual([alarm, alarm]);
  });

  test('a track beyond 14 days is refused', async () => {
    const fixes = [createFix(0), createFix(14 * 86_400 + 1)];
    await expect(replayTrack(fixes, RING)).rejects.toThrow('exceeds 14 days at fix index 1');
  });
});

test.each([
  ['--track a.csv --anchor 46.98,8.5', 'Usage:'],
  ['--track a.csv --anchor 46.98, --radius 30', '--anchor is "46.98,"'],
  ['--track a.csv --anchor 96,8.5 --radius 30', '--anchor is "96,8.5"'],
  ['--track a.csv --anchor 46.98,8.5 --radius 9', '--radius is "9"'],
])('the flags "%s" are refused', (flags, message) => {
  expect(() => parseReplayFlags(flags.split(' '))).toThrow(message);
});

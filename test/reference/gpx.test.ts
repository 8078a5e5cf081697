import { readFileSync } from 'node:fs';

import { planImport } from '../../src/features/points/gpx/planImport';
import { getReferencePath } from './referenceData';

function importFile(fileName) {
  return planImport(new Uint8Array(readFileSync(getReferencePath('gpx', fileName))), {
    existingPoints: [],
    lakeArea: [-180, -90, 180, 90],
    defaults: { name: 'Waypoint', timestamp: '2026-07-06T12:00:00.000Z' },
  });
}

test.each([
  ['opencpn.gpx', 1],
  ['zeus2_chartplotter.gpx', 1],
  ['garmin_basecamp.gpx', 3],
  ['organic_maps_cdata.gpx', 3],
  ['gpx_1_0_gpslogger.gpx', 1],
  ['bom_without_namespace.gpx', 1],
])('%s has %i waypoints', async (fileName, expectedCount) => {
  expect((await importFile(fileName)).newPoints).toHaveLength(expectedCount);
});

test('markup characters in CDATA stay text', async () => {
  const { newPoints } = await importFile('organic_maps_cdata.gpx');

  expect(newPoints.map(({ name, note }) => name + note).join()).toContain('><&"');
});

test('a truncated file is refused', async () => {
  await expect(importFile('garmin_basecamp_truncated.gpx')).rejects.toMatchObject({
    problem: 'malformed',
  });
});

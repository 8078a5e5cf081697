import { readFileSync } from 'node:fs';

import { fetchSeries } from '../../server/conditions/foenClient';
import { startFakeFoen } from '../support/backend/startFakeFoen';
import { getReferencePath } from './referenceData';

const recording = readFileSync(
  getReferencePath('hydrology', 'bafu_graphql_data_10min_mean_response.json'),
  'utf8',
);

/** The recording has 10-minute means, whose rows have the same fields as the hourly ones. */
async function readAsHourlyMeans(responseText: string) {
  const foen = await startFakeFoen();
  const body = responseText.replace('data_10min_mean', 'data_1hour_mean');
  foen.state.override = { status: 200, body };
  return fetchSeries(foen.url, 'data_1hour_mean', new AbortController().signal).finally(foen.close);
}

test("a recorded response yields a lake gauge's levels", async () => {
  const rows = JSON.parse(recording).data.water.observations.data_10min_mean;
  const expected = rows
    .filter((row) => row.station.no === '2209' && row.parameterName === 'W')
    .map((row) => ({ quantity: 'levelM', timeMs: Date.parse(row.timestamp), value: row.value }));
  expect(expected).not.toEqual([]);
  expect(await readAsHourlyMeans(recording.replaceAll('"2209"', '"2207"'))).toEqual(expected);
});

test('the measurements of other stations are ignored', async () => {
  expect(await readAsHourlyMeans(recording)).toEqual([]);
});

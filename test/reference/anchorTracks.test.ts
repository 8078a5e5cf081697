import { readTrack } from '../../dev/replay/readTrack';
import { replayTrack } from '../../dev/replay/replayTrack';
import { getReferencePath } from './referenceData';

function replayFile(fileName) {
  const ring = { center: { lat: 46.98, lon: 8.5 }, radiusM: 30 };
  return replayTrack(readTrack(getReferencePath('tracks', fileName)), ring);
}

test.each([
  'boat_anchored_22h.csv',
  'boat_moored_1h.csv',
  'android_tablet_stationary_gps.csv',
  'android_stationary_9km_outlier.csv',
])('%s raises no alarm', async (fileName) => {
  expect(await replayFile(fileName)).toEqual([]);
});

test.each([
  'boat_moored_timestamp_jumps.csv',
  'android_stationary_overnight.csv',
  'iphone_coarse_accuracy.csv',
])('%s raises only "GPS lost"', async (fileName) => {
  const reasons = (await replayFile(fileName)).map(({ reason }) => reason);
  expect(new Set(reasons)).toEqual(new Set(['gps_lost']));
});

test('a boat that leaves its anchorage raises the first alarm at fix 579', async () => {
  const [firstAlarm] = await replayFile('boat_leaving_anchorage.csv');
  expect(firstAlarm).toEqual({ reason: 'dragging', fixIndex: 579 });
});

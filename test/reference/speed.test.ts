import { readTrack } from '../../dev/replay/readTrack';
import { ZONE_POSITIONS } from '../../dev/simulation/zonePositions';
import { toKmh } from '../../src/geo/speed';
import { createTestDevice } from '../support/createTestDevice';
import { startTestMonitor } from '../support/startTestMonitor';
import { getReferencePath } from './referenceData';

/** The median position of every stationary track. */
const TRACK_CENTER = { lat: 46.98, lon: 8.5 };
const SPIKE_FIX_INDEX = 22_312;

/** Replays a track, moved to `center`, and records the speed shown after each fix. */
async function replayTrack(name, center = TRACK_CENTER) {
  const fixes = readTrack(getReferencePath('tracks', `${name}.csv`));
  const device = createTestDevice();
  device.clock.setWallTime(fixes[0].timestampMs);
  device.locationSource.missingValueConvention = name.startsWith('android_') ? 'zero' : 'negative';
  const { positionTracker, zoneMonitor, alertKinds } = await startTestMonitor({}, device);
  const zoneIds = new Set();

  const speedsKmh = fixes.map((fix, index) => {
    device.clock.advanceTime(Math.max(0, fix.timestampMs - (fixes[index - 1] ?? fix).timestampMs));
    device.locationSource.emitFix({
      ...fix,
      lat: fix.lat + center.lat - TRACK_CENTER.lat,
      lon: fix.lon + center.lon - TRACK_CENTER.lon,
    });
    zoneMonitor.getState().situation.zones?.forEach(({ id }) => zoneIds.add(id));
    const { speedMps } = positionTracker.getState();
    return speedMps === null ? null : toKmh(speedMps);
  });
  return { fixes, speedsKmh, alertKinds, zoneIds };
}

test('the 9 km outlier never shows more than 15 km/h', async () => {
  const { speedsKmh } = await replayTrack('android_stationary_9km_outlier');
  expect(speedsKmh).toContain(0);
  expect(speedsKmh.filter((speedKmh) => speedKmh > 15)).toEqual([]);
});

test('a track that is never more accurate than 50 m shows no speed', async () => {
  const { speedsKmh } = await replayTrack('iphone_coarse_accuracy');
  expect(new Set(speedsKmh)).toEqual(new Set([null]));
});

test('the spike of 51 m/s is never shown', async () => {
  const { fixes, speedsKmh } = await replayTrack('sailboat_lake_geneva_speed_spike');
  expect(fixes[SPIKE_FIX_INDEX].speedMps).toBeGreaterThan(51);
  expect(speedsKmh[SPIKE_FIX_INDEX]).toBeCloseTo(7, 0);
  expect(speedsKmh.filter((speedKmh) => speedKmh > 50)).toEqual([]);
});

test.each([
  'boat_anchored_22h',
  'boat_moored_1h',
  'boat_moored_timestamp_jumps',
  'android_tablet_stationary_gps',
  'android_stationary_9km_outlier',
  'android_stationary_overnight',
])('%s raises no alert in a shore zone', async (name) => {
  const { alertKinds, zoneIds } = await replayTrack(name, ZONE_POSITIONS.lucerneBay);
  expect(zoneIds).toContain('lucerne-bay');
  expect(alertKinds).toEqual([]);
});

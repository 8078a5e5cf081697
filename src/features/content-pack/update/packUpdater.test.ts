import { waitFor } from '@testing-library/react-native';

import { simulateLeg } from '../../../../dev/simulation/simulateLeg';
import { ZONE_POSITIONS } from '../../../../dev/simulation/zonePositions';
import { getVersion, startUpdater } from '../../../../test/support/startUpdater';
import {
  createPack,
  createUpdateDevice,
  publishPack,
} from '../../../../test/support/packPublishing';

const DAY_MS = 86_400_000;
const MOBILE_DATA = { isOnline: true, isUnmetered: false };

function waitUntilDownloading({ packUpdater }) {
  return waitFor(() => expect(packUpdater.getState().receivedBytes).toBeGreaterThan(0));
}

async function startStalledDownload() {
  const device = createUpdateDevice();
  device.network.backend.downloader.isStalled = true;
  const runtime = await startUpdater(device, MOBILE_DATA);
  void runtime.packUpdater.updateNow();
  await waitUntilDownloading(runtime);
  return runtime;
}

async function armAnchorWatch({ anchorWatch, device }) {
  const center = simulateLeg(device, { from: ZONE_POSITIONS.openWater });
  await anchorWatch.armWatch({ center, radiusM: 30 });
}

describe('daily check', () => {
  test.each([
    ['just under a day later', DAY_MS - 1, 1],
    ['a day later', DAY_MS, 2],
    ['with the clock an hour earlier', -3_600_000, 1],
    ['with the clock a year earlier', -365 * DAY_MS, 2],
  ])('a restart %s (%i ms) gives %i checks in total', async (_title, offsetMs, expectedCount) => {
    const device = createUpdateDevice(createPack(3));
    await (await startUpdater(device)).stopRuntime();
    device.clock.setWallTime(device.clock.getWallTimeMs() + offsetMs);

    await startUpdater(device);

    expect(device.network.backend.packSource.requestCount).toBe(expectedCount);
  });

  test('an app that stays open checks again by itself', async () => {
    const { device, packSource } = await startUpdater(createUpdateDevice(createPack(3)));

    device.clock.advanceTime(DAY_MS);

    await waitFor(() => expect(packSource.requestCount).toBe(2));
  });

  test('a failed check is not repeated on the same day', async () => {
    const device = createUpdateDevice();
    device.network.backend.packSource.behaviour = 'fail';
    const { packUpdater, packSource } = await startUpdater(device);

    await packUpdater.updateIfDue();

    expect(packSource.requestCount).toBe(1);
    expect(packUpdater.getState()).toEqual({ phase: 'failed', reason: 'network' });
  });

  test('there is no check while offline', async () => {
    const { packSource } = await startUpdater(createUpdateDevice(), { isOnline: false });

    expect(packSource.requestCount).toBe(0);
  });

  test('an older pack is not downloaded', async () => {
    const { downloader, packUpdater } = await startUpdater(createUpdateDevice(createPack(2)));

    expect(downloader.startedRequests).toEqual([]);
    expect(packUpdater.getState()).toEqual({ phase: 'up_to_date' });
  });
});

describe('download', () => {
  test('on Wi-Fi the new pack is installed, and no other file remains', async () => {
    const runtime = await startUpdater(createUpdateDevice());

    const paths = [...runtime.device.fileSystem.files.keys()];
    expect(getVersion(runtime)).toBe(4);
    expect(paths.filter((path) => !path.startsWith('/data/packs/4/'))).toEqual([]);
  });

  test('an automatic download waits for an unmetered connection', async () => {
    const runtime = await startUpdater(createUpdateDevice(), MOBILE_DATA);
    expect(runtime.downloader.startedRequests).toEqual([]);

    runtime.device.connectivity.setState({ isUnmetered: true });

    await waitFor(() => expect(getVersion(runtime)).toBe(4));
    expect(runtime.downloader.startedRequests).toMatchObject([{ isMeteredAllowed: false }]);
  });

  test('a manual update uses mobile data', async () => {
    const { packUpdater, downloader } = await startUpdater(createUpdateDevice(), MOBILE_DATA);

    await packUpdater.updateNow();

    expect(downloader.startedRequests).toMatchObject([{ isMeteredAllowed: true }]);
  });

  test('a restart reattaches to the running download', async () => {
    const { device, downloader, stopRuntime } = await startStalledDownload();
    await stopRuntime();
    downloader.isStalled = false;

    const runtime = await startUpdater(device, MOBILE_DATA);

    expect(getVersion(runtime)).toBe(4);
    expect(downloader.startedRequests).toHaveLength(1);
  });

  test('a manual update on mobile data replaces a download that waits for Wi-Fi', async () => {
    const device = createUpdateDevice();
    const firstLaunch = await startUpdater(device, MOBILE_DATA);
    firstLaunch.downloader.isStalled = true;
    device.connectivity.setState({ isUnmetered: true });
    await waitUntilDownloading(firstLaunch);
    await firstLaunch.stopRuntime();
    const { packUpdater, downloader } = await startUpdater(device, MOBILE_DATA);
    downloader.isStalled = false;

    await packUpdater.updateNow();

    expect(downloader.startedRequests).toMatchObject([
      { isMeteredAllowed: false },
      { isMeteredAllowed: true },
    ]);
  });

  test('a download that finished while the app was closed is installed offline', async () => {
    const { device, downloader, stopRuntime } = await startStalledDownload();
    await stopRuntime();
    downloader.finishDownload();

    expect(getVersion(await startUpdater(device, { isOnline: false }))).toBe(4);
  });

  test('cancelling stops the download and removes its file', async () => {
    const { device, downloader, packUpdater } = await startStalledDownload();

    await packUpdater.cancelDownload();

    expect(downloader.runningDownload).toBeNull();
    expect(await device.fileSystem.listDirectory('/data/downloads')).toEqual([]);
    expect(packUpdater.getState()).toEqual({ phase: 'idle' });
  });

  test('a start removes a download that belongs to no update', async () => {
    const device = createUpdateDevice();
    device.fileSystem.writeFile('/data/downloads/pack-2.zip', new Uint8Array(1));

    await startUpdater(device, { isOnline: false });

    expect(await device.fileSystem.listDirectory('/data/downloads')).toEqual([]);
  });
});

describe('anchor watch', () => {
  async function finishDownloadWhileArmed() {
    const runtime = await startStalledDownload();
    await armAnchorWatch(runtime);
    runtime.downloader.finishDownload();
    await runtime.packUpdater.updateIfDue();
    return runtime;
  }

  test('nothing is installed while the watch is armed', async () => {
    const runtime = await finishDownloadWhileArmed();

    expect(runtime.packUpdater.getState().phase).toBe('awaiting_anchor_watch');
    expect(runtime.anchorWatch.getState().state).toBe('armed');
    expect(getVersion(runtime)).toBe(3);
  });

  test('the downloaded pack is installed after the watch has stopped', async () => {
    const runtime = await finishDownloadWhileArmed();

    await runtime.anchorWatch.stopWatch();
    await runtime.packUpdater.updateIfDue();

    expect(getVersion(runtime)).toBe(4);
    expect(runtime.downloader.startedRequests).toHaveLength(1);
  });
});

describe('repeated failures', () => {
  const createDamagedPack = () => createPack(4, { files: { 'zones.json': '[1]' } });

  async function runForDays({ device, packUpdater }, dayCount) {
    for (let day = 0; day < dayCount; day += 1) {
      device.clock.setWallTime(device.clock.getWallTimeMs() + DAY_MS);
      await packUpdater.updateIfDue();
    }
  }

  test('a pack with invalid content is downloaded once', async () => {
    const runtime = await startUpdater(createUpdateDevice(createDamagedPack()));

    await runForDays(runtime, 5);

    expect(runtime.downloader.startedRequests).toHaveLength(1);
  });

  test('a pack with a wrong hash is downloaded three times', async () => {
    const pack = createPack(4, { sha256: 'f'.repeat(64) });
    const runtime = await startUpdater(createUpdateDevice(pack));

    await runForDays(runtime, 5);

    expect(runtime.downloader.startedRequests).toHaveLength(3);
  });

  test('a pack that exceeds its declared size is downloaded three times', async () => {
    const runtime = await startUpdater(createUpdateDevice(createPack(4, { sizeBytes: 10 })));

    await runForDays(runtime, 5);

    expect(runtime.downloader.startedRequests).toHaveLength(3);
  });

  test('the user can try a refused pack again', async () => {
    const { packUpdater, downloader } = await startUpdater(createUpdateDevice(createDamagedPack()));

    await packUpdater.updateNow();

    expect(downloader.startedRequests).toHaveLength(2);
  });

  test('the version after a refused pack is installed', async () => {
    const runtime = await startUpdater(createUpdateDevice(createDamagedPack()));
    publishPack(runtime.device, createPack(5));

    await runForDays(runtime, 1);

    expect(getVersion(runtime)).toBe(5);
  });
});

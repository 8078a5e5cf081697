import { strToU8 } from 'fflate';

import { PACK_LIMITS } from '../../../../contracts/packManifest';
import {
  createPack,
  createUpdateDevice,
  createPackFromZip,
} from '../../../../test/support/packPublishing';
import { startTestRuntime } from '../../../../test/support/startTestRuntime';
import { getVersion, startUpdater } from '../../../../test/support/startUpdater';

const OFFLINE = { isOnline: false };
const PORTAL_PAGE = strToU8('<!doctype html><title>Harbour Wi-Fi</title>');
const INSTALLATION_STEPS = [
  'getFileSize',
  'calculateSha256',
  'listZipEntries',
  'removePath',
  'createDirectory',
  'extractZip',
  'readText',
];

/** Declares 400 MB for the zip's last entry, in its central directory header. */
function createZipBomb() {
  const bytes = Buffer.from(createPack(4).bytes);
  bytes.writeUInt32LE(400_000_000, bytes.lastIndexOf('PK\x01\x02') + 24);
  return createPackFromZip(4, new Uint8Array(bytes));
}

function createManyFiles() {
  return Object.fromEntries(
    Array.from({ length: PACK_LIMITS.entryCount }, (_, index) => [`file${index}`, '']),
  );
}

/** Calls `intercept` in place of the file system's `method` while the updater is installing. */
function interceptInstallation({ device: { fileSystem }, packUpdater }, method, intercept) {
  const runOriginal = fileSystem[method].bind(fileSystem);
  return jest
    .spyOn(fileSystem, method)
    .mockImplementation((path, ...rest) =>
      packUpdater.getState().phase === 'installing' && path !== '/data/downloads'
        ? intercept(() => runOriginal(path, ...rest))
        : runOriginal(path, ...rest),
    );
}

/** Runs an update up to and including `method`, after which the app executes nothing more. */
async function terminateAfter(runtime, method) {
  await new Promise((resolve) => {
    const spy = interceptInstallation(runtime, method, async (runOriginal) => {
      await runOriginal();
      spy.mockRestore();
      resolve();
      return new Promise(() => {});
    });
    runtime.device.connectivity.setState({ isOnline: true, isUnmetered: true });
  });
  await runtime.stopRuntime();
}

async function expectOldPack(runtime, reason) {
  const { device, packUpdater, stopRuntime } = runtime;
  const paths = [...device.fileSystem.files.keys()];
  expect(packUpdater.getState()).toEqual({ phase: 'failed', reason });
  expect(device.crashReporter.errorCodes).toContain('pack_update_failed');
  expect(getVersion(runtime)).toBe(3);
  expect(paths.filter((path) => !path.startsWith('/data/packs/3/'))).toEqual([]);
  await stopRuntime();
  expect(getVersion(await startUpdater(device, OFFLINE))).toBe(3);
}

test.each([
  ['a wrong hash', 'mismatch', () => createPack(4, { sha256: 'f'.repeat(64) })],
  ['a download above its declared size', 'mismatch', () => createPack(4, { sizeBytes: 10 })],
  ["a captive portal's HTML", 'mismatch', () => ({ ...createPack(4), bytes: PORTAL_PAGE })],
  ['an entry path with ".."', 'damaged', () => createPack(4, { files: { '../3/a.json': '' } })],
  ['an absolute entry path', 'damaged', () => createPack(4, { files: { '/a.json': '' } })],
  ['an entry path with "\\"', 'damaged', () => createPack(4, { files: { 'a\\..\\b': '' } })],
  ['a file that is no zip', 'damaged', () => createPackFromZip(4, PORTAL_PAGE)],
  ['a missing entry', 'damaged', () => createPack(4, { files: { 'ports.json': null } })],
  ['invalid JSON', 'damaged', () => createPack(4, { files: { 'ports.json': '[' } })],
  ['a schema violation', 'damaged', () => createPack(4, { files: { 'ports.json': '[{}]' } })],
  ['an oversized zip', 'too_large', () => createPack(4, { sizeBytes: 100_000_001 })],
  ['oversized content', 'too_large', createZipBomb],
  ['too many entries', 'too_large', () => createPack(4, { files: createManyFiles() })],
  ['a newer format', 'newer_format', () => createPack(4, { formatVersion: 2 })],
])('the old pack stays after %s', async (_cause, reason, createNewPack) => {
  await expectOldPack(await startUpdater(createUpdateDevice(createNewPack())), reason);
});

test.each([
  ['an oversized zip', { sizeBytes: 100_000_001 }],
  ['a newer format', { formatVersion: 2 }],
])('%s is refused without a download', async (_cause, manifestChanges) => {
  const { downloader } = await startUpdater(createUpdateDevice(createPack(4, manifestChanges)));

  expect(downloader.startedRequests).toEqual([]);
});

test('the old pack stays if the disk fills up during the extraction', async () => {
  const runtime = await startUpdater(createUpdateDevice(), { isOnline: true });
  interceptInstallation(runtime, 'extractZip', async (runOriginal) => {
    await runOriginal();
    throw new Error('ENOSPC: no space left on device');
  });

  await runtime.packUpdater.updateNow();

  await expectOldPack(runtime, 'storage');
});

test('the old pack stays if the disk is too full to save the switch', async () => {
  const runtime = await startUpdater(createUpdateDevice(), { isOnline: true });
  runtime.device.databaseStorage.isDiskFull = true;

  await runtime.packUpdater.updateNow();

  runtime.device.databaseStorage.isDiskFull = false;
  await expectOldPack(runtime, 'storage');
});

test.each(INSTALLATION_STEPS)('the old pack stays after an error in %s', async (method) => {
  const runtime = await startUpdater(createUpdateDevice(), { isOnline: true });
  interceptInstallation(runtime, method, () => Promise.reject(new Error('EIO')));

  await runtime.packUpdater.updateNow();

  expect(runtime.packUpdater.getState().phase).toBe('failed');
  await runtime.stopRuntime();
  expect(getVersion(await startUpdater(runtime.device, OFFLINE))).toBe(3);
});

test.each(INSTALLATION_STEPS)(
  'after a termination in %s the app starts on the old pack, then completes the update',
  async (method) => {
    const device = createUpdateDevice();
    await terminateAfter(await startUpdater(device, OFFLINE), method);
    const copyBundledZip = jest.spyOn(device.bundledPack, 'copyZip');

    const runtime = await startTestRuntime(device);

    expect(runtime.packStore.getInitialState().pack.version).toBe(3);
    expect(copyBundledZip).not.toHaveBeenCalled();
    await runtime.packUpdater.updateIfDue();
    expect(getVersion(runtime)).toBe(4);
  },
);

test('after a termination between the switch and the cleanup, only the new pack remains', async () => {
  const device = createUpdateDevice();
  await terminateAfter(await startUpdater(device, OFFLINE), 'listDirectory');

  const runtime = await startUpdater(device, OFFLINE);

  const paths = [...device.fileSystem.files.keys()];
  expect(runtime.packStore.getInitialState().pack.version).toBe(4);
  expect(paths.filter((path) => !path.startsWith('/data/packs/4/'))).toEqual([]);
});

test('an installation that has terminated the app three times is abandoned', async () => {
  const device = createUpdateDevice();
  await terminateAfter(await startUpdater(device, OFFLINE), 'extractZip');
  await terminateAfter(await startTestRuntime(device), 'extractZip');
  await terminateAfter(await startTestRuntime(device), 'extractZip');

  await expectOldPack(await startUpdater(device), 'damaged');
});

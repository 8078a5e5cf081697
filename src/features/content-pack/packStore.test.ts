import { bundlePack, createPack, createUpdateDevice } from '../../../test/support/packPublishing';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { NoPackError } from './packStore';

async function launchAndStop(device) {
  const { packStore, stopRuntime } = await startTestRuntime(device);
  await stopRuntime();
  return packStore.getState().pack;
}

test('the first launch installs the bundled pack and removes its zip', async () => {
  const device = createUpdateDevice();

  const pack = await launchAndStop(device);

  expect(pack.version).toBe(3);
  expect(await device.fileSystem.listDirectory('/data/packs')).toEqual(['3']);
});

test('a later launch does not extract the pack again', async () => {
  const device = createUpdateDevice();
  await launchAndStop(device);
  const extractZip = jest.spyOn(device.fileSystem, 'extractZip');

  await launchAndStop(device);

  expect(extractZip).not.toHaveBeenCalled();
});

test.each([
  ['a newer bundled pack replaces the installed one', 5, 5],
  ['an older bundled pack does not replace the installed one', 2, 3],
])('%s', async (_title, bundledVersion, expectedVersion) => {
  const device = createUpdateDevice();
  await launchAndStop(device);
  bundlePack(device, createPack(bundledVersion));

  expect((await launchAndStop(device)).version).toBe(expectedVersion);
  expect(await device.fileSystem.listDirectory('/data/packs')).toEqual([String(expectedVersion)]);
});

test('the installed pack stays if the newer bundled pack is damaged', async () => {
  const device = createUpdateDevice();
  await launchAndStop(device);
  bundlePack(device, createPack(5, { files: { 'zones.json': '{' } }));

  expect((await launchAndStop(device)).version).toBe(3);
  expect(device.crashReporter.errorCodes).toEqual(['pack_update_failed']);
});

test('the bundled pack restores an installed pack that has lost a file', async () => {
  const device = createUpdateDevice();
  await launchAndStop(device);
  await device.fileSystem.removePath('/data/packs/3/zones.json');

  expect((await launchAndStop(device)).content.zones).not.toHaveLength(0);
});

test('the start fails if the only pack is damaged', async () => {
  const device = createUpdateDevice();
  bundlePack(device, createPack(3, { files: { 'zones.json': null } }));

  await expect(startTestRuntime(device)).rejects.toThrow(NoPackError);
});

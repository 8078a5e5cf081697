import { cleanup } from '@kesha-antonov/react-native-background-downloader';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { backgroundDownloader } from './backgroundDownloader';

// The library's JavaScript runs unchanged, on a stand-in for its native module.
const TASK_STATES = { TaskRunning: 0, TaskSuspended: 1, TaskCanceling: 2, TaskCompleted: 3 };
const ID = 'pack-4';

function installNativeModule(existingTasks = []) {
  cleanup();
  NativeModules.RNBackgroundDownloader = {
    ...TASK_STATES,
    getConstants: () => TASK_STATES,
    addListener() {},
    removeListeners() {},
    getExistingDownloadTasks: async () => existingTasks,
    download: jest.fn(),
    resumeTask: jest.fn(async () => {}),
    stopTask: jest.fn(async () => {}),
    completeHandler: jest.fn(async () => {}),
  };
  return NativeModules.RNBackgroundDownloader;
}

function createExistingTask(state, bytesDownloaded = 40) {
  return { id: ID, state, bytesDownloaded, bytesTotal: 100 };
}

/** Resolves once the adapter has attached its handlers. */
async function requestDownload(isMeteredAllowed = false) {
  const onProgress = jest.fn();
  const result = backgroundDownloader.downloadFile({
    id: ID,
    url: 'https://backend.invalid/pack-4.zip',
    destinationPath: '/data/downloads/pack-4.zip',
    isMeteredAllowed,
    onProgress,
  });
  await waitFor(() => expect(onProgress).toHaveBeenCalled());
  return { result, onProgress };
}

test.each([true, false])('a new download passes isMeteredAllowed %s on', async (isAllowed) => {
  const nativeModule = installNativeModule();

  await requestDownload(isAllowed);

  expect(nativeModule.download).toHaveBeenCalledWith(
    expect.objectContaining({
      destination: '/data/downloads/pack-4.zip',
      isAllowedOverMetered: isAllowed,
    }),
  );
});

test('progress events reach the caller', async () => {
  installNativeModule();
  const { onProgress } = await requestDownload();

  DeviceEventEmitter.emit('downloadProgress', [{ id: ID, bytesDownloaded: 60, bytesTotal: 100 }]);

  expect(onProgress).toHaveBeenLastCalledWith(60);
});

test('completion resolves, and ends the background session', async () => {
  const nativeModule = installNativeModule();
  const { result } = await requestDownload();

  DeviceEventEmitter.emit('downloadComplete', { id: ID });

  await result;
  expect(nativeModule.completeHandler).toHaveBeenCalledWith(ID);
});

test('a failure rejects, and ends the background session', async () => {
  const nativeModule = installNativeModule();
  const { result } = await requestDownload();

  DeviceEventEmitter.emit('downloadFailed', { id: ID, error: 'Not found', errorCode: 404 });

  await expect(result).rejects.toThrow('404');
  expect(nativeModule.completeHandler).toHaveBeenCalledWith(ID);
});

test('a running download is reattached and not started again', async () => {
  const nativeModule = installNativeModule([createExistingTask(TASK_STATES.TaskRunning)]);
  const { result } = await requestDownload();

  DeviceEventEmitter.emit('downloadComplete', { id: ID });

  await result;
  expect(nativeModule.download).not.toHaveBeenCalled();
});

test('a paused download is resumed', async () => {
  const nativeModule = installNativeModule([createExistingTask(TASK_STATES.TaskSuspended)]);

  await requestDownload();

  expect(nativeModule.resumeTask).toHaveBeenCalledWith(ID);
});

test('a download that has already finished resolves without an event', async () => {
  installNativeModule([createExistingTask(TASK_STATES.TaskCompleted, 100)]);

  const { result } = await requestDownload();

  await expect(result).resolves.toBeUndefined();
});

test('cancelling stops every download', async () => {
  const nativeModule = installNativeModule([createExistingTask(TASK_STATES.TaskRunning)]);

  await backgroundDownloader.cancelDownloads();

  expect(nativeModule.stopTask).toHaveBeenCalledWith(ID);
});

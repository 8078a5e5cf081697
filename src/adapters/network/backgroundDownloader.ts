import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
} from '@kesha-antonov/react-native-background-downloader';

import type { Downloader, DownloadRequest } from '../../services/NetworkServices';

type DownloadTask = ReturnType<typeof createDownloadTask>;

function createTask({ id, url, destinationPath, isMeteredAllowed }: DownloadRequest): DownloadTask {
  return createDownloadTask({
    id,
    url,
    destination: destinationPath,
    isAllowedOverMetered: isMeteredAllowed,
    isAllowedOverRoaming: isMeteredAllowed,
  });
}

function runTask(task: DownloadTask, onProgress: DownloadRequest['onProgress']): Promise<void> {
  return new Promise((resolve, reject) => {
    task
      .progress(({ bytesDownloaded }) => onProgress(bytesDownloaded))
      .done(() => resolve())
      .error(({ errorCode }) =>
        reject(new Error(`Download ${task.id} failed with errorCode ${errorCode}`)),
      );
    onProgress(task.bytesDownloaded);
    if (task.state === 'PENDING') {
      task.start();
    } else if (task.state === 'PAUSED') {
      task.resume().catch(reject);
    } else if (task.state === 'DONE') {
      resolve();
    }
  });
}

export const backgroundDownloader: Downloader = {
  async downloadFile(request) {
    const existingTask = (await getExistingDownloadTasks()).find(({ id }) => id === request.id);
    try {
      await runTask(existingTask ?? createTask(request), request.onProgress);
    } finally {
      // iOS throttles the background time of an app that omits this call.
      await completeHandler(request.id);
    }
  },

  async cancelDownloads() {
    await Promise.all((await getExistingDownloadTasks()).map((task) => task.stop()));
  },
};

import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../../app/coreRuntime';
import type { ReadableStore } from '../../../services/ReadableStore';
import type { AnchorWatch } from '../../anchor-watch/anchorWatch';
import { startForegroundTask } from '../../online/startForegroundTask';
import { createPackDownloads } from './packDownloads';
import { discardUpdate, runUpdate, type UpdateContext } from './runUpdate';
import { openUpdateStateStore } from './updateStateStore';
import type { UpdateStatus } from './UpdateStatus';

/** No method rejects: a failure becomes the status. */
export interface PackUpdater extends ReadableStore<UpdateStatus> {
  /** Checks at once, and downloads on any connection. */
  updateNow(): Promise<void>;
  /** Does what is due, or joins the running update. The updater calls it by itself. */
  updateIfDue(): Promise<void>;
  cancelDownload(): Promise<void>;
  dispose(): void;
}

/** Resolves to null in a build without a backend address. */
export async function openPackUpdater(
  core: CoreRuntime,
  anchorWatch: AnchorWatch,
): Promise<PackUpdater | null> {
  const { packStore, services } = core;
  const { backend } = services.network;
  if (backend === null) {
    return null;
  }
  const store = createStore<UpdateStatus>(() => ({ phase: 'idle' }));
  const context: UpdateContext = {
    packStore,
    services,
    packSource: backend.packSource,
    downloads: createPackDownloads(services, backend.downloader),
    stateStore: await openUpdateStateStore(core),
    isAnchorWatchOn: () => anchorWatch.getState().state !== 'off',
    setStatus: (status) => store.setState(status, true),
  };
  let queue = Promise.resolve();
  let queueLength = 0;

  function enqueueTask(runTask: () => Promise<void>): Promise<void> {
    queueLength += 1;
    queue = queue.then(runTask).finally(() => {
      queueLength -= 1;
    });
    return queue;
  }

  function updateIfDue(): Promise<void> {
    return queueLength > 0 ? queue : enqueueTask(() => runUpdate(context, false));
  }

  function cancelDownload(): Promise<void> {
    context.downloads.detachDownload();
    return enqueueTask(async () => {
      await discardUpdate(context);
      context.setStatus({ phase: 'idle' });
    });
  }

  void enqueueTask(async () => {
    if (context.stateStore.getState().pendingUpdate === null) {
      await context.downloads.removeDownloads();
    }
    await runUpdate(context, false);
  });
  const stopPolling = startForegroundTask(services, () => void updateIfDue());

  return {
    ...store,
    updateNow: () => enqueueTask(() => runUpdate(context, true)),
    updateIfDue,
    cancelDownload,
    dispose() {
      stopPolling();
      context.downloads.detachDownload();
    },
  };
}

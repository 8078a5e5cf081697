import type { CoreRuntime } from '../../../app/coreRuntime';
import type { PackSource } from '../../../services/NetworkServices';
import { runWithTimeout } from '../../online/runWithTimeout';
import { PackError } from '../PackError';
import { verifyManifest } from '../verifyPack';
import type { PackDownloads } from './packDownloads';
import {
  hasAttemptsLeft,
  isCheckDue,
  type PendingUpdate,
  planUpdate,
  recordFailure,
} from './updateRules';
import type { UpdateStateStore } from './updateStateStore';
import type { UpdateStatus } from './UpdateStatus';

export interface UpdateContext extends Pick<CoreRuntime, 'packStore' | 'services'> {
  packSource: PackSource;
  downloads: PackDownloads;
  stateStore: UpdateStateStore;
  isAnchorWatchOn(): boolean;
  setStatus(status: UpdateStatus): void;
}

async function checkForUpdate(context: UpdateContext, isManual: boolean): Promise<void> {
  const { services, packSource, packStore, stateStore, downloads, setStatus } = context;
  setStatus({ phase: 'checking' });
  await stateStore.saveChanges({ checkedAtMs: services.clock.getWallTimeMs() });
  const manifest = await runWithTimeout(services.clock, (signal) =>
    packSource.fetchManifest(signal),
  ).catch(() => null);
  if (manifest === null) {
    services.crashReporter.reportError('pack_update_failed');
    setStatus({ phase: 'failed', reason: 'network' });
    return;
  }

  const previous = stateStore.getState().pendingUpdate;
  const isNewer = manifest.version > packStore.getState().pack.version;
  // A download that was started automatically would go on waiting for an unmetered connection.
  const needsMeteredDownload = isManual && !services.connectivity.getState().isUnmetered;
  if (previous?.manifest.sha256 !== manifest.sha256 || needsMeteredDownload) {
    await downloads.removeDownloads();
  }
  await stateStore.saveChanges({
    pendingUpdate: isNewer ? planUpdate(previous, manifest, isManual) : null,
  });
  if (!isNewer) {
    setStatus({ phase: 'up_to_date' });
  }
}

/** Resolves to true once the zip is on the device. */
async function ensureZipDownloaded(
  context: UpdateContext,
  update: PendingUpdate,
): Promise<boolean> {
  const { services, downloads, setStatus } = context;
  const { sizeBytes } = update.manifest;
  if (await downloads.isComplete(update.manifest)) {
    return true;
  }
  const { isOnline, isUnmetered } = services.connectivity.getState();
  if (!isOnline || !(isUnmetered || update.isManual)) {
    setStatus({ phase: 'awaiting_connection', sizeBytes });
    return false;
  }
  const showProgress = (receivedBytes: number) =>
    setStatus({ phase: 'downloading', receivedBytes, sizeBytes });
  showProgress(0);
  return (await downloads.downloadZip(update, showProgress)) === 'completed';
}

async function applyUpdate(context: UpdateContext, update: PendingUpdate): Promise<void> {
  const { packStore, stateStore, downloads, isAnchorWatchOn, setStatus } = context;
  const { manifest, attemptCount } = update;
  verifyManifest(manifest);
  if (!hasAttemptsLeft(update)) {
    throw new PackError('damaged', `attemptCount is ${attemptCount} for pack ${manifest.version}`);
  }
  if (!isAnchorWatchOn() && !(await ensureZipDownloaded(context, update))) {
    return;
  }
  // Validation occupies the JavaScript thread. The watch may have been armed during the download.
  if (isAnchorWatchOn()) {
    setStatus({ phase: 'awaiting_anchor_watch', sizeBytes: manifest.sizeBytes });
    return;
  }
  setStatus({ phase: 'installing' });
  await stateStore.saveChanges({ pendingUpdate: { ...update, attemptCount: attemptCount + 1 } });
  await packStore.installPack(manifest, downloads.getZipPath(manifest));
  await discardUpdate(context);
  setStatus({ phase: 'installed' });
}

export async function discardUpdate({ stateStore, downloads }: UpdateContext): Promise<void> {
  await downloads.removeDownloads();
  await stateStore.saveChanges({ pendingUpdate: null });
}

async function handleFailure(context: UpdateContext, update: PendingUpdate, error: unknown) {
  const { services, stateStore, downloads, setStatus } = context;
  const reason = error instanceof PackError ? error.reason : 'storage';
  services.crashReporter.reportError('pack_update_failed');
  await downloads.removeDownloads();
  await stateStore.saveChanges({ pendingUpdate: recordFailure(update, reason) });
  setStatus({ phase: 'failed', reason });
}

/** Takes the update as far as the connection and the anchor watch permit. Never rejects. */
export async function runUpdate(context: UpdateContext, isManual: boolean): Promise<void> {
  const { services, packStore, stateStore, setStatus } = context;
  const { isOnline } = services.connectivity.getState();
  if (isManual && !isOnline) {
    setStatus({ phase: 'offline' });
    return;
  }
  if (isManual || (isOnline && isCheckDue(stateStore.getState(), services.clock.getWallTimeMs()))) {
    await checkForUpdate(context, isManual);
  }
  const update = stateStore.getState().pendingUpdate;
  if (update === null) {
    return;
  }
  if (update.manifest.version <= packStore.getState().pack.version) {
    await discardUpdate(context);
  } else if (update.failureReason !== null) {
    setStatus({ phase: 'failed', reason: update.failureReason });
  } else {
    await applyUpdate(context, update).catch((error) => handleFailure(context, update, error));
  }
}

import { startTestRuntime } from './startTestRuntime';

const WIFI = { isOnline: true, isUnmetered: true };

/** Starts the runtime on `connection`, and waits for the pack updater's first run. */
export async function startUpdater(device, connection = WIFI) {
  device.connectivity.setState({ isUnmetered: false, ...connection });
  const runtime = await startTestRuntime(device);
  await runtime.packUpdater.updateIfDue();
  return { ...runtime, ...device.network.backend };
}

export function getVersion({ packStore }) {
  return packStore.getState().pack.version;
}

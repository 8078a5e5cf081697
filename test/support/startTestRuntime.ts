import { startRuntime } from '../../src/app/runtime';
import { createI18n } from '../../src/i18n/createI18n';
import { createTestDevice } from './createTestDevice';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stopRuntime) => stopRuntime())));

/** Starts every store without rendering. Pass the same `device` again to simulate a restart. */
export async function startTestRuntime(device = createTestDevice()) {
  const cleanups = [];
  async function stopRuntime() {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }
  stopFunctions.push(stopRuntime);
  const runtime = await startRuntime(device, createI18n('en'), (cleanup) => cleanups.push(cleanup));
  return { ...runtime, device, stopRuntime };
}

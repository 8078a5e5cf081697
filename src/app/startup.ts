import type { i18n } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { NoPackError } from '../features/content-pack/packStore';
import type { ReadableStore } from '../services/ReadableStore';
import type { Services } from '../services/Services';
import { type Cleanup, type Runtime, startRuntime } from './runtime';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; cause: 'database' | 'pack' };

export interface Startup extends ReadableStore<StartupState> {
  /** Never rejects: a failure becomes the `failed` state, from which it can be called again. */
  startApp(): Promise<void>;
  /** Sets a damaged database aside and starts with an empty one. */
  startWithEmptyDatabase(): Promise<void>;
  stopApp(): Promise<void>;
}

export function createStartup(services: Services, i18n: i18n): Startup {
  const store = createStore<StartupState>(() => ({ status: 'starting' }));
  const cleanups: Cleanup[] = [];
  let pendingStartup: Promise<void> | null = null;

  async function stopApp(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  async function runStartup(prepareStorage?: () => Promise<void>): Promise<void> {
    store.setState({ status: 'starting' }, true);
    try {
      await prepareStorage?.();
      const runtime = await startRuntime(services, i18n, (cleanup) => cleanups.push(cleanup));
      store.setState({ status: 'ready', runtime }, true);
    } catch (error) {
      const cause = error instanceof NoPackError ? 'pack' : 'database';
      services.crashReporter.reportError(
        cause === 'pack' ? 'pack_load_failed' : 'database_open_failed',
      );
      await stopApp().catch(() => services.crashReporter.reportError('startup_failed'));
      store.setState({ status: 'failed', cause }, true);
    }
  }

  /** Joins a start that is under way, so that a double tap never opens the database twice. */
  function startOnce(prepareStorage?: () => Promise<void>): Promise<void> {
    pendingStartup ??= runStartup(prepareStorage).finally(() => (pendingStartup = null));
    return pendingStartup;
  }

  return {
    ...store,
    startApp: () => startOnce(),
    startWithEmptyDatabase: () =>
      startOnce(() => services.databaseStorage.archiveDamagedDatabase()),
    stopApp,
  };
}

import { createStore } from 'zustand/vanilla';

import type { CrashReporter } from '../../services/CrashReporter';
import type { ReadableStore } from '../../services/ReadableStore';
import type { Database } from '../../storage/openDatabase';
import { openRecord } from '../../storage/openRecord';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

interface SettingsState {
  settings: Settings;
  /** The latest change applies, but will not survive a restart. */
  hasSaveFailed: boolean;
}

export interface SettingsStore extends ReadableStore<SettingsState> {
  /** Applies `changes` at once and then saves them. Never rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function openSettingsStore(
  database: Database,
  crashReporter: CrashReporter,
): Promise<SettingsStore> {
  const record = await openRecord(database, 'settings', settingsSchema);
  const stored = await record.read();
  if (stored.status === 'unreadable') {
    crashReporter.reportError('stored_state_unreadable');
  }
  const store = createStore<SettingsState>(() => ({
    settings: stored.status === 'found' ? stored.value : DEFAULT_SETTINGS,
    hasSaveFailed: false,
  }));

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    try {
      await record.write(settings);
      store.setState({ hasSaveFailed: false });
    } catch {
      crashReporter.reportError('database_write_failed');
      store.setState({ hasSaveFailed: true });
    }
  }

  return { ...store, updateSettings };
}

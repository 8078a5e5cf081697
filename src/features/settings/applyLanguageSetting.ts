import type { i18n } from 'i18next';

import { selectLanguage } from '../../i18n/createI18n';
import type { SystemPreferences } from '../../services/DeviceStatus';
import type { Unsubscribe } from '../../services/ReadableStore';
import type { SettingsStore } from './settingsStore';

/** Keeps `i18n` in the chosen language, or in the device's while the choice is automatic. */
export function applyLanguageSetting(
  i18n: i18n,
  settingsStore: SettingsStore,
  systemPreferences: SystemPreferences,
): Unsubscribe {
  function updateLanguage(): void {
    const choice = settingsStore.getState().settings.language;
    const language =
      choice === 'automatic' ? selectLanguage(systemPreferences.getState().languageTags) : choice;
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }

  updateLanguage();
  const subscriptions = [
    settingsStore.subscribe(updateLanguage),
    systemPreferences.subscribe(updateLanguage),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

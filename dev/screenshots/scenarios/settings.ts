import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'settings', prepareScreen: (app) => app.openDrawerScreen('Settings') },
  {
    name: 'settings-save-failed',
    async prepareScreen(app) {
      await app.openDrawerScreen('Settings');
      await app.page.evaluate(() => (window.preview.standIns.databaseStorage.isDiskFull = true));
      await app.page.getByRole('radio', { name: app.t('settings.units.kn') }).click();
      await app.page.getByText(app.t('settings.about.summary')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-about', prepareScreen: (app) => app.openStackScreen('About') },
];

import type { Scenario } from '../Scenario';

const MAP_ERROR_MESSAGE = 'Simulated map failure';

export const scenarios: Scenario[] = [
  {
    name: 'shell-drawer',
    async prepareScreen({ page }) {
      await page.waitForFunction(() => window.preview.app.navigationRef.isReady());
      await page.evaluate(() => window.preview.app.navigationRef.dispatch({ type: 'OPEN_DRAWER' }));
    },
  },
  { name: 'shell-damaged-database', options: { isDatabaseDamaged: true } },
  {
    name: 'shell-unreadable-pack',
    async prepareScreen({ page, t }) {
      await page.evaluate(async () => {
        const { app, standIns } = window.preview;
        await app.startup.stopApp();
        standIns.fileSystem.readText = () => Promise.reject(new Error('EIO'));
        await app.startup.startApp();
      });
      await page.getByText(t('shell.recovery.pack.title')).waitFor();
    },
  },
  {
    name: 'shell-render-error',
    async prepareScreen({ page, t, errors }) {
      await page.evaluate(async (message) => {
        const { app, standIns } = window.preview;
        await app.startup.stopApp();
        standIns.mapViews.ChartMap = () => {
          throw new Error(message);
        };
        await app.startup.startApp();
      }, MAP_ERROR_MESSAGE);
      await page.getByText(t('shell.recovery.render.title')).waitFor();
      // React logs the error that its boundary caught. Any other error still fails the scenario.
      const unexpectedErrors = errors.filter((error) => !error.includes(MAP_ERROR_MESSAGE));
      errors.splice(0, errors.length, ...unexpectedErrors);
    },
  },
];

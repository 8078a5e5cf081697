import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const MAP_ERROR_MESSAGE = 'Simulated map failure';
const ANCHORAGE = { lat: 47.0135, lon: 8.4 };

async function openDrawer({ page }: AppPage): Promise<void> {
  await page.waitForFunction(() => window.preview.app.navigationRef.isReady());
  await page.evaluate(() => window.preview.app.navigationRef.dispatch({ type: 'OPEN_DRAWER' }));
}

export const scenarios: Scenario[] = [
  { name: 'shell-drawer', prepareScreen: openDrawer },
  {
    name: 'shell-drawer-armed',
    async prepareScreen(app) {
      await app.openDrawerScreen('AnchorWatch');
      await app.simulateLeg({ from: ANCHORAGE });
      await app.pressButton(app.t('anchor.arm'));
      await app.page.getByRole('button', { name: app.t('anchor.stop.hold') }).waitFor();
      await openDrawer(app);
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

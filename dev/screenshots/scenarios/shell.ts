import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'shell-drawer',
    async prepareScreen({ page }) {
      await page.waitForFunction(() => window.preview.app.navigationRef.isReady());
      await page.evaluate(() => window.preview.app.navigationRef.dispatch({ type: 'OPEN_DRAWER' }));
    },
  },
  { name: 'shell-damaged-database', options: { isDatabaseDamaged: true } },
];

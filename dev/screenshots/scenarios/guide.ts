import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const OFF_SISIKON = { lat: 46.955, lon: 8.61 };

async function openPorts(app: AppPage): Promise<void> {
  await app.simulateLeg({ from: OFF_SISIKON });
  await app.openDrawerScreen('Ports');
}

async function searchLibrary(app: AppPage, query: string): Promise<void> {
  await app.openDrawerScreen('Info');
  await app.page.getByRole('searchbox', { name: app.t('info.searchLabel') }).fill(query);
}

function createArticleScenario(articleId: string): Scenario {
  return {
    name: `guide-article-${articleId}`,
    prepareScreen: (app) => app.openStackScreen('Article', { articleId }),
  };
}

export const scenarios: Scenario[] = [
  { name: 'guide-ports', prepareScreen: openPorts },
  {
    name: 'guide-ports-no-match',
    async prepareScreen(app) {
      await openPorts(app);
      for (const facility of ['slipway', 'restaurant', 'pump_out'] as const) {
        await app.page.getByRole('checkbox', { name: app.t(`ports.facility.${facility}`) }).click();
      }
    },
  },
  {
    name: 'guide-port',
    async prepareScreen(app) {
      await app.simulateLeg({ from: OFF_SISIKON });
      await app.openStackScreen('PortDetail', { portId: 'tribschenhorn' });
    },
  },
  {
    name: 'guide-port-contact',
    async prepareScreen(app) {
      await app.openStackScreen('PortDetail', { portId: 'stansstad' });
      await app.page.getByText(app.t('ports.visitingRules.title')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'guide-port-unknown-values',
    prepareScreen: (app) => app.openStackScreen('PortDetail', { portId: 'hauetli' }),
  },
  {
    name: 'guide-port-removed',
    prepareScreen: (app) => app.openStackScreen('PortDetail', { portId: 'removed' }),
  },
  { name: 'guide-landmarks', prepareScreen: (app) => app.openDrawerScreen('Landmarks') },
  {
    name: 'guide-landmark',
    prepareScreen: (app) => app.openStackScreen('LandmarkDetail', { landmarkId: 'chapel-bridge' }),
  },
  { name: 'guide-info', prepareScreen: (app) => app.openDrawerScreen('Info') },
  { name: 'guide-info-search', prepareScreen: (app) => searchLibrary(app, 'kite') },
  { name: 'guide-info-no-match', prepareScreen: (app) => searchLibrary(app, 'xylophone') },
  {
    name: 'guide-section-signals',
    prepareScreen: (app) => app.openStackScreen('InfoSection', { section: 'signals' }),
  },
  {
    name: 'guide-contacts',
    prepareScreen: (app) => app.openStackScreen('InfoSection', { section: 'contacts' }),
  },
  {
    name: 'guide-contacts-no-telephony',
    async prepareScreen(app) {
      await app.page.evaluate(() => (window.preview.standIns.externalApps.hasTelephony = false));
      await app.openStackScreen('InfoSection', { section: 'contacts' });
      await app.pressButton(app.t('info.call.copyNumber', { formattedNumber: '117' }));
    },
  },
  ...[
    'shore-zones',
    'licences',
    'storm-warnings',
    'signs',
    'lights-and-shapes',
    'person-overboard',
    'quagga-mussel',
  ].map(createArticleScenario),
  {
    name: 'guide-article-cleaning-checklist',
    async prepareScreen(app) {
      await app.openStackScreen('Article', { articleId: 'cleaning-checklist' });
      await app.page.getByRole('checkbox').first().click();
    },
  },
];

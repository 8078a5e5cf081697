import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const OFF_BRUNNEN = { lat: 46.988, lon: 8.6 };

async function searchFor(app: AppPage, query: string) {
  await app.simulateLeg({ from: OFF_BRUNNEN });
  await app.openStackScreen('Search');
  await app.page.getByRole('searchbox').fill(query);
}

export const scenarios: Scenario[] = [
  { name: 'search-suggestions', prepareScreen: (app) => searchFor(app, '') },
  { name: 'search-results', prepareScreen: (app) => searchFor(app, 'flueelen') },
  { name: 'search-zones', prepareScreen: (app) => searchFor(app, 'Isleten') },
  {
    name: 'search-zone-on-map',
    async prepareScreen(app) {
      await searchFor(app, 'Reussdelta');
      await app.page.getByText(app.t('zones.type.nature')).first().click();
    },
  },
  {
    name: 'search-ban-of-another-sport',
    options: { settings: { activity: 'windsurf' } },
    async prepareScreen(app) {
      await searchFor(app, 'Horw');
      await app.page.getByText(app.t('zones.type.sport_ban')).first().click();
    },
  },
  { name: 'search-no-results', prepareScreen: (app) => searchFor(app, 'Atlantis') },
  {
    name: 'search-go-to',
    async prepareScreen(app) {
      await searchFor(app, 'föhnhafen');
      await app.pressButton(app.t('goTo.actionWithName', { name: 'Föhnhafen Brunnen' }));
    },
  },
];

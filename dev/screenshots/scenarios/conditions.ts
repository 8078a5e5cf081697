import type { AppPage } from '../../browser/AppPage';
import type { FakeConditionsSource } from '../../standIns/network/FakeConditionsSource';
import type { Scenario } from '../Scenario';

type SourceState = Partial<Pick<FakeConditionsSource, 'behaviour' | 'levelM' | 'measurementAgeMs'>>;

function createOnlineScenario(name: string, sourceState: SourceState): Scenario {
  return {
    name,
    async prepareScreen(app: AppPage) {
      await app.page.evaluate((state) => {
        const { network, connectivity } = window.preview.standIns;
        Object.assign(network.backend.conditionsSource, state);
        connectivity.setState({ isOnline: true });
      }, sourceState);
      await app.openDrawerScreen('Conditions');
    },
  };
}

export const scenarios: Scenario[] = [
  createOnlineScenario('conditions-current', {}),
  createOnlineScenario('conditions-stale', { measurementAgeMs: 30 * 3_600_000 }),
  createOnlineScenario('conditions-flood', { levelM: 434.52 }),
  createOnlineScenario('conditions-loading', { behaviour: 'hang' }),
  createOnlineScenario('conditions-failed', { behaviour: 'fail' }),
  { name: 'conditions-never-loaded', prepareScreen: (app) => app.openDrawerScreen('Conditions') },
];

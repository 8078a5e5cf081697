import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = ['activity', 'limits', 'location'].map((step, stepIndex) => ({
  name: `introduction-${step}`,
  options: { settings: { hasSeenIntroduction: false } },
  async prepareScreen(app) {
    for (let pressCount = 0; pressCount < stepIndex; pressCount += 1) {
      await app.pressButton(app.t('introduction.continue'));
    }
  },
}));

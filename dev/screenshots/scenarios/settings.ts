import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'settings', prepareScreen: (app) => app.openDrawerScreen('Settings') },
  { name: 'settings-about', prepareScreen: (app) => app.openStackScreen('About') },
];

import { act, render, screen, userEvent } from '@testing-library/react-native';

import { simulateLeg } from '../../dev/simulation/simulateLeg';
import { createApp } from '../../src/app/createApp';
import { createTestDevice } from './createTestDevice';

const terminateFunctions = [];

afterEach(async () => {
  for (const terminateApp of terminateFunctions.splice(0)) {
    await terminateApp();
  }
});

/** Renders the whole app on stand-ins. Pass the same `device` again to simulate a restart. */
export async function launchApp({ device = createTestDevice(), settings = {} } = {}) {
  const { Root, startup, navigationRef } = createApp(device);
  await startup.startApp();
  const { runtime } = startup.getState();
  await runtime?.settingsStore.updateSettings({ hasSeenIntroduction: true, ...settings });
  const { unmount } = await render(<Root />);
  const user = userEvent.setup();

  let isRunning = true;
  async function terminateApp() {
    if (isRunning) {
      isRunning = false;
      await unmount();
      await startup.stopApp();
    }
  }
  terminateFunctions.push(terminateApp);

  return {
    device,
    runtime,
    user,
    terminateApp,
    pressButton: async (name) => user.press(await screen.findByRole('button', { name })),
    simulateLeg: (leg) => act(async () => simulateLeg(device, leg)),
    advanceTime: (durationMs) => act(async () => device.clock.advanceTime(durationMs)),
    openDrawerScreen: (name, params) =>
      act(async () => navigationRef.navigate('Home', { screen: name, params }, { pop: true })),
    openStackScreen: (name, params) => act(async () => navigationRef.navigate(name, params)),
  };
}

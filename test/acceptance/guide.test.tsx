import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';

test('acceptance check 1: on a first launch offline, the Info library opens', async () => {
  const device = createTestDevice();
  device.connectivity.setState({ isOnline: false });
  const app = await launchApp({ device });

  await app.openDrawerScreen('Info');
  await app.pressButton(/^Rules and regulations/);
  await app.pressButton(/^Shore zones and speed/);

  expect(await screen.findByText(/keep to 10 km\/h \(5.4 kn\) within 300 m/)).toBeOnTheScreen();
});

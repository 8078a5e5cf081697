import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';
import { createPack, createUpdateDevice } from '../../../test/support/packPublishing';

async function openSettings(device, { isOnline = true } = {}) {
  device.connectivity.setState({ isOnline });
  const app = await launchApp({ device });
  await app.openDrawerScreen('Settings');
  return app;
}

test('"Update lake data now" installs the new pack and shows its version', async () => {
  const app = await openSettings(createUpdateDevice());

  await app.pressButton('Update lake data now');

  expect(await screen.findByText('Up to date')).toBeVisible();
  expect(screen.getByText('Version 4')).toBeVisible();
});

test('a download shows its progress', async () => {
  const device = createUpdateDevice();
  device.network.backend.downloader.isStalled = true;
  const app = await openSettings(device);

  await app.pressButton('Update lake data now');

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeVisible();
});

test('a pack in a newer format asks for an app update', async () => {
  await openSettings(createUpdateDevice(createPack(4, { formatVersion: 2 })));

  expect(await screen.findByText(/Update the app/)).toBeVisible();
});

test('offline, the button says to connect', async () => {
  const app = await openSettings(createUpdateDevice(), { isOnline: false });

  await app.pressButton('Update lake data now');

  expect(await screen.findByText(/You are offline/)).toBeVisible();
});

test('a build without a backend offers no update', async () => {
  await openSettings({ ...createUpdateDevice(), network: { backend: null } });

  expect(await screen.findByText(/only with an app update/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Update lake data now' })).toBeNull();
});

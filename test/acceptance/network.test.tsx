import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';
import { createUpdateDevice } from '../support/packPublishing';

test('acceptance check 10: after a failed fetch, departures come from the pack and "may be outdated"', async () => {
  const device = createTestDevice();
  device.connectivity.setState({ isOnline: true });
  device.network.backend.departuresSource.behaviour = 'fail';
  const app = await launchApp({ device });

  await app.openStackScreen('StationDepartures', { stationId: 'vitznau' });

  expect(await screen.findByText(/Offline timetable from .* – may be outdated/)).toBeVisible();
  expect(screen.getByRole('button', { name: /16:07.*Flüelen/ })).toBeVisible();
  expect(device.crashReporter.errorCodes).toEqual(['departures_fetch_failed']);
});

test('acceptance check 11: cached conditions measured 30 h ago are marked stale', async () => {
  const device = createTestDevice();
  device.connectivity.setState({ isOnline: true });
  const firstLaunch = await launchApp({ device });
  await firstLaunch.openDrawerScreen('Conditions');
  await screen.findByText('18.4');
  await firstLaunch.terminateApp();
  device.connectivity.setState({ isOnline: false });
  device.clock.advanceTime(30 * 3_600_000);

  const app = await launchApp({ device });
  await app.openDrawerScreen('Conditions');

  expect(await screen.findAllByText('Stale – measured 30 h ago')).toHaveLength(2);
  expect(screen.getByText('18.4')).toBeVisible();
  expect(screen.getByText('433.62')).toBeVisible();
});

test('acceptance check 12: after an interrupted download of pack 4, the app still runs on pack 3', async () => {
  const device = createUpdateDevice();
  const { downloader } = device.network.backend;
  downloader.isStalled = true;
  device.connectivity.setState({ isOnline: true });
  const firstLaunch = await launchApp({ device });
  await firstLaunch.openDrawerScreen('Settings');
  await firstLaunch.pressButton('Update lake data now');
  await screen.findByText(/^Downloading/);

  await act(async () => downloader.interruptDownload());

  expect(await screen.findByText('Update failed – still using version 3')).toBeVisible();
  await firstLaunch.terminateApp();
  const app = await launchApp({ device });
  await app.openDrawerScreen('Settings');
  expect(await screen.findByText('Version 3')).toBeVisible();
});

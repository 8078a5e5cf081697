import { screen } from '@testing-library/react-native';

import { ANCHOR, getPositionAt } from '../support/anchorWatch';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';

test('acceptance check 8: three fixes at 40 m sound the alarm, and Silence returns to Armed', async () => {
  const app = await launchApp();
  const { alarmPlayer } = app.device.anchor;
  await app.openDrawerScreen('AnchorWatch');
  await app.simulateLeg({ from: ANCHOR, accuracyM: 5 });
  await app.pressButton('Arm');
  expect(await screen.findByText('Armed since 14:12')).toBeOnTheScreen();
  expect(screen.getByText('of 30 m')).toBeOnTheScreen();

  await app.simulateLeg({ from: getPositionAt(40), accuracyM: 5, durationS: 2 });
  expect(alarmPlayer.isSounding).toBe(true);
  expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();

  await app.pressButton('Silence');
  expect(alarmPlayer.isSounding).toBe(false);
  expect(screen.getByText('Armed · silenced for 60 s')).toBeOnTheScreen();
});

test('acceptance check 9: without background location, Arm explains why and stays Off', async () => {
  const device = createTestDevice();
  device.locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
  device.locationPermissions.promptAnswer = 'refuse';
  const app = await launchApp({ device });
  await app.openDrawerScreen('AnchorWatch');
  await app.simulateLeg({ from: ANCHOR });

  await app.pressButton('Arm');

  expect(await screen.findByText('Background location needed')).toBeOnTheScreen();
  await app.pressButton('Not now');
  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(app.runtime.anchorWatch.getState().state).toBe('off');
});

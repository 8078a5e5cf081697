import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';
import { calculateDestination } from '../../geo/sphere';

const ISLETEN_PIER = { lat: 46.91995, lon: 8.59589 };
const OFF_ISLETEN = calculateDestination(ISLETEN_PIER, 45, 400);

async function openEmergency(options) {
  const app = await launchApp(options);
  await app.pressButton('SOS, emergency help');
  await screen.findByText('What to say');
  return app;
}

async function markOverboard() {
  const app = await openEmergency();
  await app.simulateLeg({ from: OFF_ISLETEN });
  await app.pressButton('Person overboard');
  return app;
}

test('"Call 112" opens the dialler', async () => {
  const app = await openEmergency();

  await app.pressButton('Call 112');

  expect(app.device.externalApps.calledNumbers).toEqual(['112']);
});

test('the position is given in words, in WGS 84 and in LV95', async () => {
  const app = await openEmergency();

  await app.simulateLeg({ from: OFF_ISLETEN });

  expect(screen.getByText(/^400 m north-east of Isleten.*, Urnersee$/)).toBeOnTheScreen();
  expect(screen.getByText('46.92249° N, 8.59961° E')).toBeOnTheScreen();
  expect(screen.getByText(/^2 688 4\d\d \/ 1 197 4\d\d$/)).toBeOnTheScreen();
});

test('away from the lake the position is not described by a lakeside place', async () => {
  const app = await openEmergency();

  await app.simulateLeg({ from: { lat: 47.37, lon: 8.54 } });

  expect(screen.getByText('47.37000° N, 8.54000° E')).toBeOnTheScreen();
  expect(screen.queryByText(/ of /)).toBeNull();
});

test('an old fix is shown as the last known position, with its age', async () => {
  const app = await openEmergency();
  await app.simulateLeg({ from: OFF_ISLETEN });

  await app.advanceTime(120_000);

  expect(screen.getByText('Last known position')).toBeOnTheScreen();
  expect(screen.getByText('GPS fix 2 minutes ago · ±5 m')).toBeOnTheScreen();
});

test('without permission the screen still offers the call and a way to the settings', async () => {
  const device = createTestDevice();
  device.locationPermissions.status = { access: 'denied', isBackgroundGranted: false };

  await openEmergency({ device });

  expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('"Person overboard" shows the distance and bearing back to the mark', async () => {
  const app = await markOverboard();

  await app.simulateLeg({ from: OFF_ISLETEN, speedKmh: 18, headingDeg: 90, durationS: 12 });

  expect(screen.getByText('60 m')).toBeOnTheScreen();
  expect(screen.getByText('270° west')).toBeOnTheScreen();
});

test('the mark survives a restart, and the map shows it', async () => {
  const { device, terminateApp } = await markOverboard();
  await terminateApp();

  const { runtime } = await launchApp({ device });

  expect(runtime.overboardStore.getState().mark).toMatchObject(OFF_ISLETEN);
  expect(screen.getByText('Person overboard')).toBeOnTheScreen();
});

test('a stale fix is never marked; the next fix is', async () => {
  const app = await openEmergency();
  await app.simulateLeg({ from: ISLETEN_PIER });
  await app.advanceTime(60_000);
  await app.pressButton('Person overboard');
  expect(screen.getByText('Not marked yet: no GPS position')).toBeOnTheScreen();

  await app.simulateLeg({ from: OFF_ISLETEN, speedKmh: 18, durationS: 3 });

  expect(app.runtime.overboardStore.getState().mark).toMatchObject({
    lat: expect.closeTo(OFF_ISLETEN.lat, 6),
  });
});

test('the mark is set even when the database fails', async () => {
  const app = await openEmergency();
  await app.simulateLeg({ from: OFF_ISLETEN });
  app.device.databaseStorage.isDiskFull = true;

  await app.pressButton('Person overboard');

  expect(await screen.findByText(/The mark could not be saved/)).toBeOnTheScreen();
  expect(app.runtime.overboardStore.getState().mark).not.toBeNull();
});

test('removing the mark needs a confirmation', async () => {
  const app = await markOverboard();

  await app.pressButton('Remove mark');
  expect(app.runtime.overboardStore.getState().mark).not.toBeNull();
  await app.pressButton('Remove');

  expect(app.runtime.overboardStore.getState().mark).toBeNull();
});

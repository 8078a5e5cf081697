import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';

async function openLandmark(landmarkId) {
  const app = await launchApp();
  await app.openStackScreen('LandmarkDetail', { landmarkId });
  await screen.findByText('Sources');
  return app;
}

test('a landmark opens the departures of its nearest station', async () => {
  const app = await openLandmark('tells-chapel');
  await app.pressButton(/^Tellsplatte/);
  expect(await screen.findByRole('heading', { name: 'Tellsplatte' })).toBeVisible();
});

test('"Boats from Lucerne" has that station as the destination', async () => {
  const app = await openLandmark('tells-chapel');
  await app.pressButton(/^Boats from Lucerne/);
  expect(await screen.findByRole('button', { name: 'To Tellsplatte' })).toBeVisible();
});

test('a landmark beside the Lucerne station offers no boats from Lucerne', async () => {
  await openLandmark('kkl');
  expect(screen.queryByText('Boats from Lucerne')).toBeNull();
});

test('a summit names no station', async () => {
  await openLandmark('rigi-kulm');
  expect(screen.queryByText('By boat')).toBeNull();
});

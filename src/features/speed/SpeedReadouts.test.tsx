import { screen } from '@testing-library/react-native';

import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { launchApp } from '../../../test/support/launchApp';

const { breitenacherried, harderband, lucerneBay, openWater, rigi } = ZONE_POSITIONS;

test('a press swaps the units', async () => {
  const { pressButton, simulateLeg } = await launchApp();
  await simulateLeg({ from: openWater, speedKmh: 18 });
  await pressButton('Speed 18.0 km/h, 9.7 kn');
  expect(screen.getByRole('button', { name: 'Speed 9.7 kn, 18.0 km/h' })).toBeOnTheScreen();
});

test('the shore distance is rounded to 10 m', async () => {
  const { simulateLeg } = await launchApp();
  await simulateLeg({ from: harderband });
  expect(await screen.findByText('70')).toBeOnTheScreen();
});

test.each([
  ['Open water', { from: openWater }],
  ['Shore zone', { from: lucerneBay, speedKmh: 10.9 }],
  ['5 km/h over', { from: lucerneBay, speedKmh: 15 }],
  ['Closed area', { from: harderband }],
  ['Protected', { from: breitenacherried }],
  ['On land', { from: rigi, speedKmh: 80 }],
  ['Weak GPS', { from: openWater, accuracyM: 51 }],
])('the status can be "%s"', async (text, leg) => {
  const { simulateLeg } = await launchApp();
  await simulateLeg(leg);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a sport ban does not hide the excess speed', async () => {
  const { simulateLeg } = await launchApp({ settings: { activity: 'wakeboard' } });
  await simulateLeg({ from: lucerneBay, speedKmh: 15 });
  expect(await screen.findByText('5 km/h over')).toBeOnTheScreen();
});

test('a stale fix hides the speed and gives the reason', async () => {
  const { advanceTime, simulateLeg } = await launchApp();
  await simulateLeg({ from: openWater, speedKmh: 18 });
  await advanceTime(10_001);
  expect(await screen.findByRole('button', { name: 'Speed unknown' })).toHaveTextContent(/–/);
  expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
});

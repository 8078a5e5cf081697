import { screen } from '@testing-library/react-native';

import { ZONE_POSITIONS } from '../../dev/simulation/zonePositions';
import { launchApp } from '../support/launchApp';
import { tapMapZoomedIn } from '../support/tapMapZoomedIn';

const { lucerneBay, openWater } = ZONE_POSITIONS;
const SPEEDING = { from: lucerneBay, speedKmh: 15, headingDeg: 290, durationS: 6 };

test('acceptance check 2: 5 m/s shows as 9.7 kn and 18.0 km/h', async () => {
  const { simulateLeg } = await launchApp();
  await simulateLeg({ from: openWater, speedKmh: 5 * 3.6 });
  expect(await screen.findByRole('button', { name: /^Speed/ })).toHaveTextContent(
    /18\.0\s*km\/h\s*9\.7 kn/,
  );
});

test('acceptance check 3: 15 km/h for 6 s in a shore zone shows the banner and vibrates', async () => {
  const { device, simulateLeg } = await launchApp();
  await simulateLeg(SPEEDING);
  expect(await screen.findByText('Slow down')).toBeOnTheScreen();
  expect(device.warningFeedback.vibrationCount).toBe(1);
});

test('acceptance check 4: 8 km/h for 6 s then clears the banner', async () => {
  const { simulateLeg } = await launchApp();
  const from = await simulateLeg(SPEEDING);
  await screen.findByText('Slow down');
  await simulateLeg({ ...SPEEDING, from, speedKmh: 8 });
  expect(screen.queryByText('Slow down')).not.toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('acceptance check 5: a tap on a hatched area lists the banned sports', async () => {
  await launchApp();
  await tapMapZoomedIn(lucerneBay);
  for (const sport of ['Windsurfing', 'Kitesurfing', 'Wakeboarding']) {
    expect(await screen.findByText(sport)).toBeOnTheScreen();
  }
});

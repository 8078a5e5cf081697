import { screen } from '@testing-library/react-native';

import { ZONE_TYPES } from '../../contracts/zone';
import { launchApp } from '../support/launchApp';
import { readTestPack } from '../support/readTestPack';

test('acceptance check 1: on a first launch offline, the map shows zones and ports', async () => {
  const app = await launchApp({ settings: { hasSeenIntroduction: false } });
  await app.pressButton('Skip');

  const { appearance } = (await screen.findByTestId('map')).props;
  expect(screen.getByText(/^Offline – lake data from/)).toBeVisible();
  const shownZoneTypes = appearance.pack.content.zones
    .map(({ type }) => type)
    .filter((type) => appearance.layerVisibility[type]);
  expect(new Set(shownZoneTypes)).toEqual(new Set(ZONE_TYPES));

  const [port] = readTestPack().ports;
  await app.openDrawerScreen('Map', { focus: { lat: port.lat, lon: port.lon } });
  expect(screen.getAllByTestId('marker-port')).toContainEqual(screen.getByText(port.name));
});

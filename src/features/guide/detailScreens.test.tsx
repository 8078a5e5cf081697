import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';

const { ports, landmarks } = readTestPack();

test.each([
  ['PortDetail', 'portId', ports],
  ['LandmarkDetail', 'landmarkId', landmarks],
])(
  '"Show on map" returns to the map from every %s',
  async (route, parameter, places) => {
    const app = await launchApp();
    const centers = [];
    for (const place of places) {
      await app.openStackScreen(route, { [parameter]: place.id });
      await app.pressButton('Show on map');
      expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
      centers.push(app.device.mapRecording.region.center);
    }
    expect(centers).toEqual(places.map(({ lat, lon }) => ({ lat, lon })));
  },
  180_000,
);

test.each([
  ['port', ports],
  ['landmark', landmarks.map((landmark) => ({ ...landmark, name: landmark.name.en }))],
])(
  'the marker of every %s opens its detail',
  async (_kind, places) => {
    const app = await launchApp();
    for (const { name, lat, lon } of places) {
      await app.openDrawerScreen('Map', { focus: { lat, lon } });
      await fireEvent(screen.getByTestId('map'), 'press', { lat, lon });
      // A port at a passenger pier shares its marker, which then lists both places.
      if (screen.queryByRole('heading', { name: /places here/ })) {
        await app.pressButton(new RegExp(`^${name}`));
      }
      expect(screen.getByRole('heading', { name })).toBeVisible();
    }
  },
  180_000,
);

test('a tile of the gallery opens its landmark', async () => {
  const app = await launchApp();
  await app.openDrawerScreen('Landmarks');
  await app.pressButton(/^KKL Luzern/);
  expect(await screen.findByText(/^Jean Nouvel designed/)).toBeOnTheScreen();
});

test('a picture without a photo credit is captioned "Illustration"', async () => {
  const app = await launchApp();
  await app.openStackScreen('PortDetail', { portId: 'sisikon' });
  expect(await screen.findByText('Illustration')).toBeOnTheScreen();
});

test.each([
  ['PortDetail', { portId: 'removed' }],
  ['LandmarkDetail', { landmarkId: 'removed' }],
  ['Article', { articleId: 'removed' }],
])('%s explains an id that the pack no longer holds', async (route, params) => {
  const app = await launchApp();
  await app.openStackScreen(route, params);
  expect(await screen.findByText('No longer in the guide')).toBeOnTheScreen();
});

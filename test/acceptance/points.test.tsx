import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPoints } from '../support/createPoints';
import { launchApp } from '../support/launchApp';

const OPEN_WATER = { lat: 46.98, lon: 8.5 };

/** Zooms in far enough for a point there not to join a cluster. */
async function launchAtOpenWater() {
  const app = await launchApp();
  await app.openDrawerScreen('Map', { focus: OPEN_WATER });
  return app;
}

test('acceptance check 6: a long press creates a point on the map and in the list', async () => {
  const app = await launchAtOpenWater();

  await fireEvent(screen.getByTestId('map'), 'longPress', OPEN_WATER);
  await app.user.type(await screen.findByLabelText('Name'), 'Swim bay');
  await app.user.type(screen.getByLabelText('Note'), 'Warm in the evening');
  await app.pressButton('Save');

  expect(await screen.findByTestId('marker-other')).toHaveTextContent('Swim bay');
  await app.openDrawerScreen('Points');
  expect(await screen.findByText('Warm in the evening')).toBeOnTheScreen();
});

test('acceptance check 7: an edited and then deleted point leaves the map and the list', async () => {
  const app = await launchAtOpenWater();
  await act(() =>
    app.runtime.pointStore.addPoints(createPoints(1, { name: 'Swim bay', ...OPEN_WATER })),
  );
  expect(await screen.findByTestId('marker-other')).toBeOnTheScreen();
  await app.openDrawerScreen('Points');

  await app.pressButton('Edit Swim bay');
  await app.user.paste(await screen.findByLabelText('Note'), 'Too many ducks');
  await app.pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Edit point')).toBeNull());
  expect(screen.getByText('Too many ducks')).toBeOnTheScreen();
  await app.pressButton('Edit Swim bay');
  await app.pressButton('Delete point');
  await app.pressButton('Delete permanently');

  expect(await screen.findByText('No points yet – long-press the map')).toBeOnTheScreen();
  await app.openDrawerScreen('Map');
  await waitFor(() => expect(screen.queryByTestId('marker-other')).toBeNull());
});

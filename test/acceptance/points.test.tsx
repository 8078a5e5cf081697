import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPoints } from '../support/createPoints';
import { launchApp } from '../support/launchApp';

test('acceptance check 6: a long press creates a point on the map and in the list', async () => {
  const app = await launchApp();

  await fireEvent(screen.getByTestId('map'), 'longPress', { lat: 46.98, lon: 8.5 });
  await app.user.type(await screen.findByLabelText('Name'), 'Swim bay');
  await app.user.type(screen.getByLabelText('Note'), 'Warm in the evening');
  await app.pressButton('Save');

  expect(await screen.findByTestId('marker-other')).toHaveTextContent('Swim bay');
  await app.openDrawerScreen('Points');
  expect(await screen.findByText('Warm in the evening')).toBeOnTheScreen();
});

test('acceptance check 7: an edited and then deleted point leaves the map and the list', async () => {
  const app = await launchApp();
  await act(() => app.runtime.pointStore.addPoints(createPoints(1, { name: 'Swim bay' })));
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

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { createPoints } from '../../../test/support/createPoints';
import { doubleTapButton } from '../../../test/support/doubleTapButton';
import { launchApp } from '../../../test/support/launchApp';

const POSITION = { lat: 46.981234567, lon: 8.501234567 };

async function openEditor(fields = {}) {
  const app = await launchApp();
  await app.openStackScreen('PointEditor', { position: POSITION });
  await screen.findByText('New point');
  for (const [label, text] of Object.entries(fields)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  return app;
}

async function savePoint(app) {
  await app.pressButton('Save');
  await waitFor(() => expect(screen.queryByText('New point')).toBeNull());
  return app.runtime.pointStore.getState().points[0];
}

test.each([
  [{ Name: '   ' }, 'Enter a name'],
  [{ Name: 'n'.repeat(61) }, '1 character too long'],
  [{ Name: 'Bay', Note: 'n'.repeat(2_003) }, '3 characters too long'],
  [{ Name: 'Bay', Coordinates: 'behind the church' }, /^Write them like/],
  [{ Name: 'Bay', Coordinates: '47.37, 8.54' }, 'Outside the lake area'],
])('invalid input %# is refused with its reason', async (fields, expectedError) => {
  const app = await openEditor(fields);

  await app.pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(app.runtime.pointStore.getState().points).toEqual([]);
});

test('a refused save scrolls to the label of the first invalid field', async () => {
  const app = await openEditor({ Name: 'Bay', Coordinates: 'behind the church' });
  const field = screen.getByLabelText('Coordinates');
  await fireEvent(field.parent.parent, 'layout', { nativeEvent: { layout: { y: 420 } } });

  await app.pressButton('Save');

  await screen.findByText(/^Write them like/);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 412 });
});

test('a name of 60 emoji and a note of 2,000 characters are saved whole', async () => {
  const app = await openEditor({ Name: '🦆'.repeat(60), Note: 'n'.repeat(2_000) });

  expect(await savePoint(app)).toMatchObject({ name: '🦆'.repeat(60), note: 'n'.repeat(2_000) });
});

test('untouched coordinates keep their full precision', async () => {
  const app = await openEditor({ Name: 'Bay' });

  expect(await savePoint(app)).toMatchObject(POSITION);
});

test('typed Swiss coordinates become the position', async () => {
  const app = await openEditor({ Name: 'Rütli', Coordinates: "2'687'875 / 1'202'000" });

  expect(await savePoint(app)).toMatchObject({
    lat: expect.closeTo(46.96326, 4),
    lon: expect.closeTo(8.59327, 4),
  });
});

test('a tap on the map moves the coordinates', async () => {
  await openEditor();

  await fireEvent(screen.getByTestId('map'), 'press', { lat: 46.99, lon: 8.45 });

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('46.99000, 8.45000');
});

test('dragging the pin moves the coordinates', async () => {
  await openEditor();

  const { draggablePin } = screen.getByTestId('map').props;
  await act(async () => draggablePin.onDragEnd({ lat: 46.99, lon: 8.45 }));

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('46.99000, 8.45000');
});

test('leaving without changes does not ask', async () => {
  const app = await openEditor();

  await app.pressButton('Back');

  expect(screen.queryByText('New point')).toBeNull();
});

test('"Keep editing" keeps the unsaved text', async () => {
  const app = await openEditor({ Name: 'Bay' });

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bay');
});

test('"Discard" leaves without saving', async () => {
  const app = await openEditor({ Name: 'Bay' });

  await app.pressButton('Back');
  await app.pressButton('Discard');

  expect(screen.queryByText('New point')).toBeNull();
  expect(app.runtime.pointStore.getState().points).toEqual([]);
});

test('a failed save keeps the text and says why', async () => {
  const app = await openEditor({ Name: 'Bay' });
  app.device.databaseStorage.isDiskFull = true;

  await app.pressButton('Save');

  expect(await screen.findByText(/the storage could not be written/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bay');
});

test('the 5,001st point is refused with the limit', async () => {
  const app = await openEditor({ Name: 'One more' });
  await act(() => app.runtime.pointStore.addPoints(createPoints(5_000)));

  await app.pressButton('Save');

  expect(await screen.findByText(/already have 5,000 points/)).toBeOnTheScreen();
});

test('a double tap on Save creates one point', async () => {
  const app = await openEditor({ Name: 'Bay' });

  await doubleTapButton('Save');

  await waitFor(() => expect(screen.queryByText('New point')).toBeNull());
  expect(app.runtime.pointStore.getState().points).toHaveLength(1);
});

test('a double tap on the confirmation deletes without a failure', async () => {
  const app = await launchApp();
  const [point] = createPoints(1);
  await act(() => app.runtime.pointStore.addPoints([point]));
  await app.openStackScreen('PointEditor', { pointId: point.id });
  await app.pressButton('Delete point');

  await doubleTapButton('Delete permanently');

  await waitFor(() => expect(screen.queryByText('Edit point')).toBeNull());
  expect(app.device.crashReporter.errorCodes).toEqual([]);
});

describe('with the keyboard open', () => {
  function emitKeyboardEvent(name) {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    return act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('the map is hidden, and shown again without a remount', async () => {
    await openEditor();
    const map = screen.getByTestId('map');

    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByTestId('map')).toBeNull();
    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByTestId('map')).toBe(map);
  });

  test('the form scrolls to the focused field', async () => {
    await openEditor();
    const noteField = screen.getByLabelText('Note');
    await fireEvent(noteField.parent.parent, 'layout', { nativeEvent: { layout: { y: 280 } } });
    await emitKeyboardEvent('keyboardDidShow');

    await fireEvent(noteField, 'focus');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 272 });
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestAppearance, TEST_VESSEL } from '../../../test/support/createTestAppearance';
import {
  googleMapsRecording,
  resetGoogleMapsRecording,
} from '../../../test/support/mockGoogleMaps';
import { renderMapView } from '../../../test/support/renderMapView';
import { GoogleMap } from './GoogleMap';

jest.mock(
  'react-native-maps',
  () => require('../../../test/support/mockGoogleMaps').googleMapsModule,
);

const POSITION = { lat: 47, lon: 8.4 };
const COORDINATE = { latitude: 47, longitude: 8.4 };
const PADDING = { top: 160, right: 0, bottom: 240, left: 0 };
const PORT = { key: 'alpenquai', icon: 'port', label: 'Alpenquai', ...POSITION };

function fireMapEvent(name, ...parameters) {
  return fireEvent(screen.getByTestId('map'), name, ...parameters);
}

function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

async function renderLoadedMap(overrides) {
  const map = await renderMapView(GoogleMap, overrides);
  await fireMapEvent('mapReady');
  await fireMapEvent('mapLoaded');
  resetGoogleMapsRecording();
  return map;
}

beforeEach(resetGoogleMapsRecording);

describe('camera', () => {
  test("Google's zoom is one above the app's", async () => {
    const { cameraRef } = await renderLoadedMap();

    cameraRef.current.moveTo({ zoom: 14 }, { durationMs: 400 });

    expect(googleMapsRecording.cameraCalls).toEqual([
      ['animateCamera', { zoom: 15 }, { duration: 400 }],
    ]);
  });

  test("the region is reported in the app's zoom", async () => {
    const { initialCamera, onRegionChange } = await renderLoadedMap();

    expect(onRegionChange).toHaveBeenCalledWith(expect.objectContaining(initialCamera));
  });

  test('a move without a duration avoids animateCamera, which would take 500 ms', async () => {
    const { cameraRef } = await renderLoadedMap();

    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 0 });

    expect(googleMapsRecording.cameraCalls).toEqual([['setCamera', { center: COORDINATE }]]);
  });

  test('moves are not animated until the tiles have loaded', async () => {
    const { cameraRef } = await renderMapView(GoogleMap);
    await fireMapEvent('mapReady');

    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 1_000, isLinear: true });

    expect(googleMapsRecording.cameraCalls).toEqual([['setCamera', { center: COORDINATE }]]);
  });

  test('a map that is ready again repeats the latest move', async () => {
    const { cameraRef } = await renderLoadedMap();
    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 0 });
    resetGoogleMapsRecording();

    await fireMapEvent('mapReady');

    expect(googleMapsRecording.cameraCalls).toEqual([['setCamera', { center: COORDINATE }]]);
  });

  test('a map that is ready again does not undo a gesture', async () => {
    const { cameraRef } = await renderLoadedMap();
    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 0 });
    await fireMapEvent('regionChangeStart', {}, { isGesture: true });
    resetGoogleMapsRecording();

    await fireMapEvent('mapReady');

    expect(googleMapsRecording.cameraCalls).toEqual([]);
  });

  test('a new padding repeats the latest move in the next frame', async () => {
    const { cameraRef, updateProps } = await renderLoadedMap();
    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 400 });
    resetGoogleMapsRecording();

    await updateProps({ padding: PADDING });
    await waitForNextFrame();

    expect(googleMapsRecording.cameraCalls).toEqual([
      ['animateCamera', { center: COORDINATE }, { duration: 400 }],
    ]);
  });

  test('bounds that arrive early are fitted once the map is ready', async () => {
    const { cameraRef } = await renderMapView(GoogleMap);
    cameraRef.current.fitBounds([8.3, 46.9, 8.4, 47], { durationMs: 400 });
    expect(googleMapsRecording.cameraCalls).toEqual([]);

    await fireMapEvent('mapReady');

    expect(googleMapsRecording.cameraCalls).toEqual([
      ['fitToCoordinates', [{ latitude: 46.9, longitude: 8.3 }, COORDINATE], { animated: false }],
    ]);
  });
});

describe('drawing', () => {
  test.each([true, false])('hatch lines follow a sport ban visibility of %s', async (isVisible) => {
    const layerVisibility = { ...createTestAppearance().layerVisibility, sport_ban: isVisible };
    await renderLoadedMap({ appearance: createTestAppearance({ layerVisibility }) });

    expect(screen.queryAllByTestId('polyline').length > 0).toBe(isVisible);
  });

  test('a new fix renders the accuracy circle, course line and vessel only', async () => {
    const { overlays } = await renderLoadedMap({ markers: [PORT] });

    await act(async () => overlays.setState({ vessel: TEST_VESSEL }));

    expect(googleMapsRecording.renders).toEqual(['circle', 'polyline', 'marker']);
  });

  test('a camera that stays in the hatched window renders nothing', async () => {
    await renderLoadedMap({ markers: [PORT] });

    await fireMapEvent('regionChangeComplete');

    expect(googleMapsRecording.renders).toEqual([]);
  });

  test('a marker shows how many further places it stands for', async () => {
    await renderLoadedMap({ markers: [{ ...PORT, hiddenCount: 2 }] });

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('the vessel turns with its heading', async () => {
    const { overlays } = await renderLoadedMap();

    await act(async () => overlays.setState({ vessel: TEST_VESSEL }));

    expect(screen.getByTestId('vessel-arrow').props).toMatchObject({ rotation: 90, flat: true });
  });

  test('a marker stops tracking view changes once it is laid out', async () => {
    await renderLoadedMap({ markers: [PORT] });

    await fireEvent(screen.getByTestId('marker').children[0], 'layout');

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  });

  test('the Night style has only red and black', async () => {
    await renderLoadedMap({ appearance: createTestAppearance({ themeName: 'night' }) });
    const colors = JSON.stringify(screen.getByTestId('map').props.customMapStyle).match(/#\w{6}/g);

    for (const [red, green, blue] of colors.map((hex) => Buffer.from(hex.slice(1), 'hex'))) {
      expect(Math.max(green, blue)).toBeLessThanOrEqual(red / 3);
    }
  });
});

describe('events', () => {
  test('a ready map counts as loaded only once its tiles have arrived', async () => {
    const { onLoad } = await renderMapView(GoogleMap);
    await fireMapEvent('mapReady');
    expect(onLoad).not.toHaveBeenCalled();

    await fireMapEvent('mapLoaded');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['press', 'onPress'],
    ['markerPress', 'onPress'],
    ['longPress', 'onLongPress'],
  ])('a %s calls %s with its position', async (eventName, propName) => {
    const map = await renderLoadedMap();

    await fireMapEvent(eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(map[propName]).toHaveBeenCalledWith(POSITION);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with isGesture %s counts as %i gestures', async (isGesture, count) => {
    const { onGestureStart } = await renderLoadedMap();

    await fireMapEvent('regionChangeStart', COORDINATE, { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(count);
  });

  test('the pin reports where it was dropped', async () => {
    const draggablePin = { position: { lat: 46.9, lon: 8.5 }, onDragEnd: jest.fn() };
    await renderLoadedMap({ draggablePin });

    await fireEvent(screen.getByTestId('pin'), 'dragEnd', {
      nativeEvent: { coordinate: COORDINATE },
    });

    expect(draggablePin.onDragEnd).toHaveBeenCalledWith(POSITION);
  });
});

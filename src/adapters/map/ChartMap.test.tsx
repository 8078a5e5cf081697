import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_VESSEL } from '../../../test/support/createTestAppearance';
import {
  MAPLIBRE_VIEW_STATE,
  mapLibreRecording,
  resetMapLibreRecording,
} from '../../../test/support/mockMapLibre';
import { renderMapView } from '../../../test/support/renderMapView';
import { ChartMap } from './ChartMap';

jest.mock(
  '@maplibre/maplibre-react-native',
  () => require('../../../test/support/mockMapLibre').mapLibreModule,
);

const POSITION = { lat: 47, lon: 8.4 };
const PADDING = { top: 80, right: 0, bottom: 210, left: 0 };

beforeEach(resetMapLibreRecording);

function fireMapEvent(name, nativeEvent = null) {
  return fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

function finishLoading() {
  mapLibreRecording.isCameraMounted = true;
  return fireMapEvent('didFinishLoadingStyle');
}

async function renderLoadedMap(overrides) {
  const map = await renderMapView(ChartMap, overrides);
  await finishLoading();
  mapLibreRecording.renders = [];
  return map;
}

describe('rendering', () => {
  test('a new fix renders the overlay source and nothing else', async () => {
    const { overlays } = await renderLoadedMap();

    await act(async () => overlays.setState({ vessel: TEST_VESSEL }));

    expect(mapLibreRecording.renders).toEqual(['source-overlays']);
  });

  test('new markers render no other source and no layer', async () => {
    const { updateProps } = await renderLoadedMap();

    await updateProps({ markers: [{ key: 'a', icon: 'port', label: 'Alpenquai', ...POSITION }] });

    expect(mapLibreRecording.renders).toEqual(['map', 'source-markers']);
  });

  test('hiding a zone type changes its layers and keeps the style', async () => {
    const { appearance, updateProps } = await renderLoadedMap();
    const { mapStyle } = screen.getByTestId('map').props;
    const layerVisibility = { ...appearance.layerVisibility, nature: false };

    await updateProps({ appearance: { ...appearance, layerVisibility } });

    expect(screen.getByTestId('layer-nature-pattern').props.layout.visibility).toBe('none');
    expect(screen.getByTestId('map').props.mapStyle).toBe(mapStyle);
  });

  test('other hatched sports change a filter and keep the style', async () => {
    const { appearance, updateProps } = await renderLoadedMap();
    const { mapStyle } = screen.getByTestId('map').props;

    await updateProps({ appearance: { ...appearance, hatchedSports: ['wakeboard'] } });

    expect(screen.getByTestId('layer-sport_ban-pattern').props.filter.flat()).toContain(
      'wakeboard',
    );
    expect(screen.getByTestId('map').props.mapStyle).toBe(mapStyle);
  });
});

describe('camera', () => {
  test('a move before the map has loaded runs afterwards, without animation', async () => {
    const { cameraRef } = await renderMapView(ChartMap);
    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 400 });

    await finishLoading();

    expect(mapLibreRecording.stops).toMatchObject([{ center: [8.4, 47], duration: 0 }]);
  });

  test('a following move is linear and keeps the centre clear of the controls', async () => {
    const { cameraRef } = await renderLoadedMap({ padding: PADDING });

    cameraRef.current.moveTo({ center: POSITION }, { durationMs: 1_000, isLinear: true });

    expect(mapLibreRecording.stops).toStrictEqual([
      { center: [8.4, 47], duration: 1_000, easing: 'linear', padding: PADDING },
    ]);
  });

  test('a zoom has no center key, which Android would read as a position', async () => {
    const { cameraRef } = await renderLoadedMap();

    cameraRef.current.moveTo({ zoom: 14 }, { durationMs: 400 });

    expect(mapLibreRecording.stops).toStrictEqual([{ zoom: 14, duration: 400, easing: 'ease' }]);
  });

  test('bounds are fitted inside the latest padding', async () => {
    const { cameraRef, updateProps } = await renderLoadedMap();
    const { bounds } = MAPLIBRE_VIEW_STATE;
    await updateProps({ padding: PADDING });

    cameraRef.current.fitBounds(bounds, { durationMs: 400 });

    expect(mapLibreRecording.stops).toMatchObject([{ bounds, padding: PADDING }]);
  });
});

describe('events', () => {
  test('a loaded map reports its region', async () => {
    const { onRegionChange } = await renderLoadedMap();

    expect(onRegionChange.mock.calls).toEqual([[{ ...MAPLIBRE_VIEW_STATE, center: POSITION }]]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with userInteraction %s counts as %i gestures', async (userInteraction, count) => {
    const { onGestureStart } = await renderLoadedMap();

    await fireMapEvent('regionWillChange', { ...MAPLIBRE_VIEW_STATE, userInteraction });

    expect(onGestureStart).toHaveBeenCalledTimes(count);
  });

  test.each([
    ['press', 'onPress'],
    ['longPress', 'onLongPress'],
  ])('a %s reports its position', async (eventName, propName) => {
    const map = await renderLoadedMap();

    await fireMapEvent(eventName, { lngLat: [8.4, 47], point: [10, 20] });

    expect(map[propName]).toHaveBeenCalledWith(POSITION);
  });

  test('the pin reports where it was dropped', async () => {
    const draggablePin = { position: POSITION, onDragEnd: jest.fn() };
    await renderLoadedMap({ draggablePin });

    await fireEvent(screen.getByTestId('pin'), 'dragEnd', { nativeEvent: { lngLat: [8.5, 46.9] } });

    expect(draggablePin.onDragEnd).toHaveBeenCalledWith({ lat: 46.9, lon: 8.5 });
  });
});

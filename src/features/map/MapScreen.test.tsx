import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';
import * as appTextModule from '../../ui/AppText';
import * as buttonModule from '../../ui/Button';
import * as squareButtonModule from '../../ui/SquareButton';

const OPEN_WATER = { lat: 46.98, lon: 8.51 };
const LAKE_ZURICH = { lat: 47.3, lon: 8.57 };
const CRUISE = { from: OPEN_WATER, speedKmh: 18, headingDeg: 90, durationS: 3 };

function launchWithAccess(access) {
  const device = createTestDevice();
  device.locationPermissions.status = { access, isBackgroundGranted: false };
  return launchApp({ device });
}

function expectCenter({ mapRecording }, { lat, lon }) {
  expect(mapRecording.region.center).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
}

afterEach(() => jest.restoreAllMocks());

describe('camera', () => {
  test('it follows the vessel', async () => {
    const { device, runtime, simulateLeg } = await launchApp();
    await simulateLeg(CRUISE);
    expectCenter(device, runtime.positionTracker.getState().fix);
    expect(screen.getByRole('button', { name: 'Centre, following your position' })).toBeVisible();
  });

  test('a gesture ends following', async () => {
    const { device, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await fireEvent(screen.getByTestId('map'), 'gestureStart');
    await simulateLeg(CRUISE);
    expectCenter(device, OPEN_WATER);
  });

  test('Centre resumes following', async () => {
    const { device, pressButton, runtime, simulateLeg } = await launchApp();
    await fireEvent(screen.getByTestId('map'), 'gestureStart');
    await simulateLeg({ from: OPEN_WATER });
    await pressButton('Centre');
    await simulateLeg(CRUISE);
    expectCenter(device, runtime.positionTracker.getState().fix);
  });

  test('it does not follow a poor fix', async () => {
    const { device, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await simulateLeg({ from: { lat: 47, lon: 8.45 }, accuracyM: 4_000 });
    expectCenter(device, OPEN_WATER);
  });

  test('it stays on the lake when the fix is outside coverage', async () => {
    const { device, simulateLeg } = await launchApp();
    const { region } = device.mapRecording;
    await simulateLeg({ from: LAKE_ZURICH, durationS: 2 });
    expect(device.mapRecording.region).toEqual(region);
  });

  test('it fits the lake again when the coverage banner appears', async () => {
    const { device, simulateLeg } = await launchApp();
    const [overview] = device.mapRecording.cameraMoves;
    await simulateLeg({ from: LAKE_ZURICH, durationS: 3 });
    expect(device.mapRecording.cameraMoves).toEqual([overview, overview]);
  });

  test('it keeps a panned view when the coverage banner appears', async () => {
    const { device, simulateLeg } = await launchApp();
    await fireEvent(screen.getByTestId('map'), 'gestureStart');
    const { region } = device.mapRecording;
    await simulateLeg({ from: LAKE_ZURICH, durationS: 3 });
    expect(device.mapRecording.region).toBe(region);
  });

  test('it does not move while another screen is shown', async () => {
    const { device, openDrawerScreen, simulateLeg } = await launchApp();
    await openDrawerScreen('Settings');
    const { region } = device.mapRecording;
    await simulateLeg(CRUISE);
    expect(device.mapRecording.region).toBe(region);
  });

  test('the zoom buttons change the scale bar', async () => {
    const { pressButton, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    expect(screen.getByLabelText('Scale: 500 m')).toBeVisible();
    await pressButton('Zoom out');
    expect(screen.getByLabelText('Scale: 1 km')).toBeVisible();
  });

  test('the focus parameter shows the same position twice', async () => {
    const { device, openDrawerScreen, pressButton } = await launchApp();
    await openDrawerScreen('Map', { focus: { ...OPEN_WATER } });
    await pressButton('Centre');
    await openDrawerScreen('Map', { focus: { ...OPEN_WATER } });
    expectCenter(device, OPEN_WATER);
  });
});

describe('padding', () => {
  const getPadding = () => screen.getByTestId('map').props.padding;

  function reportHeight(testId, height) {
    return fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
  }

  test.each([
    ['bottom', 'map-panel'],
    ['top', 'map-controls'],
  ])('its %s grows with the height of %s', async (edge, testId) => {
    await launchApp();
    await reportHeight(testId, 200);
    const initialPadding = getPadding()[edge];
    await reportHeight(testId, 284);
    expect(getPadding()[edge]).toBe(initialPadding + 84);
  });

  test('it leaves 80 dp for the camera when the controls reach the panel', async () => {
    await launchApp();
    const { height } = Dimensions.get('window');
    await reportHeight('map-panel', height / 2);
    await reportHeight('map-controls', height / 2);
    expect(height - getPadding().top - getPadding().bottom).toBe(80);
  });

  test('a change centres the vessel again, without a new fix', async () => {
    const { device, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    const { cameraMoves } = device.mapRecording;
    const expectedMoves = [...cameraMoves, cameraMoves.at(-1)];
    await reportHeight('map-panel', 324);
    expect(cameraMoves).toEqual(expectedMoves);
  });

  test('a change keeps a panned view', async () => {
    const { device } = await launchApp();
    await fireEvent(screen.getByTestId('map'), 'gestureStart');
    const { region } = device.mapRecording;
    await reportHeight('map-panel', 324);
    expect(device.mapRecording.region).toBe(region);
  });
});

describe('states', () => {
  test('the offline badge shows only while offline', async () => {
    const { device } = await launchApp();
    expect(screen.getByText(/^Offline – lake data from \d+ \w+/)).toBeVisible();
    await act(async () => device.connectivity.setState({ isOnline: true }));
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('the Anchor button shows the distance while the watch is armed', async () => {
    const { runtime, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await act(() => runtime.anchorWatch.armWatch({ center: OPEN_WATER, radiusM: 30 }));
    await simulateLeg({ from: OPEN_WATER, speedKmh: 3.6, durationS: 12 });
    expect(screen.getByRole('button', { name: /^Anchor watch armed/ })).toHaveTextContent('12 m');
  });

  test.each([
    [29, 'Anchor watch armed, 29 m from the anchor'],
    [31, 'Anchor watch armed, outside the circle, 31 m from the anchor'],
  ])('at %d m in a 30 m circle the Anchor button is named "%s"', async (durationS, name) => {
    const { runtime, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await act(() => runtime.anchorWatch.armWatch({ center: OPEN_WATER, radiusM: 30 }));
    await simulateLeg({ from: OPEN_WATER, speedKmh: 3.6, durationS });
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('the Anchor button shows no distance while the watch is interrupted', async () => {
    const { advanceTime, device, runtime, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await act(() => runtime.anchorWatch.armWatch({ center: OPEN_WATER, radiusM: 30 }));
    device.locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
    await act(() => runtime.permissionStore.refreshStatus());
    await advanceTime(10_000);
    expect(
      screen.getByRole('button', { name: 'Anchor watch interrupted', includeHiddenElements: true }),
    ).toHaveTextContent('Anchor');
  });

  test('the sample pack is marked', async () => {
    await launchApp();
    expect(screen.getByText('Sample data')).toBeVisible();
  });

  test.each([
    ['denied', 'Location is off'],
    ['approximate', 'Approximate location only'],
  ])('%s access shows "%s" with a link to the settings', async (access, title) => {
    const { device, pressButton } = await launchWithAccess(access);
    expect(screen.getByText(title)).toBeVisible();
    await pressButton('Open settings');
    expect(device.locationPermissions.openSettingsCount).toBe(1);
  });

  test('granting undetermined access replaces the banner with the readouts', async () => {
    const { pressButton } = await launchWithAccess('undetermined');
    expect(screen.queryByText('To shore')).toBeNull();
    await pressButton('Use my location');
    expect(await screen.findByText('To shore')).toBeVisible();
  });

  test('outside coverage, "Show lake" shows the whole lake', async () => {
    const { device, pressButton, simulateLeg } = await launchApp();
    const lakeRegion = device.mapRecording.region;
    await simulateLeg({ from: LAKE_ZURICH });
    await pressButton('Zoom in');
    expect(screen.getByText('Outside coverage')).toBeVisible();
    await pressButton('Show lake');
    expect(device.mapRecording.region).toEqual(lakeRegion);
  });
});

describe('a new fix', () => {
  test('moves the vessel', async () => {
    const { simulateLeg } = await launchApp();
    await simulateLeg(CRUISE);
    const { vessel } = screen.getByTestId('map').props.overlays.getState();
    expect(vessel).toMatchObject({ headingDeg: 90, speedMps: 5, isStale: false });
  });

  test('does not update the overlays while the anchor watch runs in the background', async () => {
    const { device, runtime, simulateLeg } = await launchApp();
    await simulateLeg({ from: OPEN_WATER });
    await act(() => runtime.anchorWatch.armWatch({ center: OPEN_WATER, radiusM: 30 }));
    await act(async () => device.appLifecycle.setState({ isForeground: false }));
    const listener = jest.fn();
    screen.getByTestId('map').props.overlays.subscribe(listener);
    await simulateLeg({ from: OPEN_WATER, durationS: 10 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('re-renders neither the map nor any control', async () => {
    const controls = [
      jest.spyOn(buttonModule, 'Button'),
      jest.spyOn(squareButtonModule, 'SquareButton'),
    ];
    const { device, simulateLeg } = await launchApp();
    const countRenders = () => [
      device.mapRecording.renderCount,
      ...controls.map(({ mock }) => mock.calls.length),
    ];
    await simulateLeg(CRUISE);
    const renderCounts = countRenders();
    await simulateLeg({ ...CRUISE, speedKmh: 25, durationS: 10 });
    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });

  test('re-renders the readouts, and no other text', async () => {
    const appText = jest.spyOn(appTextModule, 'AppText');
    const { simulateLeg } = await launchApp();
    await simulateLeg(CRUISE);
    appText.mockClear();
    await simulateLeg({ ...CRUISE, speedKmh: 25 });
    const renderedText = appText.mock.calls.map(([{ children }]) => children).join('|');
    expect(renderedText).toContain('25.0');
    expect(renderedText).not.toMatch(/Offline|Sample data|Search|500 m|©/);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';

const TIMEOUT_NOTICE = 'The Google map did not load. Showing the lake chart.';

/** Loads only when the test fires `load`. */
function TestGoogleMap(props) {
  return <View testID="google-map" {...props} />;
}

async function launchWithGoogleKey(settings = { baseMap: 'google' }) {
  const device = createTestDevice();
  device.mapViews.GoogleMap = TestGoogleMap;
  const app = await launchApp({ device, settings });
  await screen.findByTestId(/^(google-)?map$/);
  return app;
}

function updateSettings({ runtime }, settings) {
  return act(() => runtime.settingsStore.updateSettings(settings));
}

test.each([
  ['motor', ['windsurf', 'kitesurf']],
  ['paddle', ['windsurf', 'kitesurf']],
  ['windsurf', ['windsurf']],
  ['kitesurf', ['kitesurf']],
  ['wakeboard', ['wakeboard']],
])('the activity %s hatches the bans on %j', async (activity, expectedSports) => {
  await launchApp({ settings: { activity } });

  expect((await screen.findByTestId('map')).props.appearance.hatchedSports).toEqual(expectedSports);
});

test('an unrelated setting keeps the appearance', async () => {
  const app = await launchApp();
  const { appearance } = (await screen.findByTestId('map')).props;

  await updateSettings(app, { warnSound: false });

  expect(screen.getByTestId('map').props.appearance).toBe(appearance);
});

test('a new theme starts at the latest camera position', async () => {
  const app = await launchApp();
  const camera = { center: { lat: 46.93, lon: 8.6 }, zoom: 14 };
  const bounds = [8.59, 46.92, 8.61, 46.94];
  await fireEvent(await screen.findByTestId('map'), 'regionChange', { ...camera, bounds });

  await updateSettings(app, { theme: 'night' });

  expect(screen.getByTestId('map').props.initialCamera).toEqual(camera);
});

describe('without a Google Maps key', () => {
  test('the chart shows although the setting names the Google map', async () => {
    await launchApp({ settings: { baseMap: 'google' } });

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('the Layers sheet offers no base map', async () => {
    const { pressButton } = await launchApp();

    await pressButton('Layers');

    expect(screen.queryByText('Base map')).toBeNull();
  });
});

describe('with a Google Maps key', () => {
  test('the Layers sheet switches to the Google map', async () => {
    const { pressButton, user } = await launchWithGoogleKey({});

    await pressButton('Layers');
    await user.press(await screen.findByRole('radio', { name: 'Google map' }));

    expect(screen.getByTestId('google-map', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the Google map has just under 10 s to load', async () => {
    const { advanceTime } = await launchWithGoogleKey();

    await advanceTime(9_999);

    expect(screen.getByTestId('google-map')).toBeOnTheScreen();
  });

  test('after 10 s the chart replaces it, with a notice and an error report', async () => {
    const { advanceTime, device } = await launchWithGoogleKey();

    await advanceTime(10_000);

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
    expect(screen.getByText(TIMEOUT_NOTICE)).toBeOnTheScreen();
    expect(device.crashReporter.errorCodes).toEqual(['google_map_timeout']);
  });

  test('the notice disappears by itself', async () => {
    const { advanceTime } = await launchWithGoogleKey();
    await advanceTime(10_000);
    await screen.findByText(TIMEOUT_NOTICE);

    await advanceTime(8_000);

    expect(screen.queryByText(TIMEOUT_NOTICE)).toBeNull();
  });

  test('a loaded Google map stays', async () => {
    const { advanceTime } = await launchWithGoogleKey();

    await fireEvent(screen.getByTestId('google-map'), 'load');
    await advanceTime(60_000);

    expect(screen.getByTestId('google-map')).toBeOnTheScreen();
  });

  test('choosing the Google map again restarts the timeout', async () => {
    const app = await launchWithGoogleKey();
    await fireEvent(screen.getByTestId('google-map'), 'load');
    await updateSettings(app, { baseMap: 'chart' });

    await updateSettings(app, { baseMap: 'google' });
    await app.advanceTime(10_000);

    expect(app.device.crashReporter.errorCodes).toEqual(['google_map_timeout']);
  });

  test('a map behind another screen does not time out', async () => {
    const { advanceTime, device, openDrawerScreen } = await launchWithGoogleKey();

    await openDrawerScreen('Settings');
    await advanceTime(60_000);

    expect(device.crashReporter.errorCodes).toEqual([]);
  });
});

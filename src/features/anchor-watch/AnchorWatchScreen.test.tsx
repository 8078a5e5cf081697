import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { ANCHOR, getPositionAt } from '../../../test/support/anchorWatch';
import { flushTasks } from '../../../test/support/flushTasks';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';
import { calculateDistanceM } from '../../geo/sphere';

async function openScreen(device = createTestDevice()) {
  const app = await launchApp({ device });
  await app.openDrawerScreen('AnchorWatch');
  await screen.findByText('Distance to anchor');
  await app.simulateLeg({ from: ANCHOR });
  return { ...app, getWatch: app.runtime.anchorWatch.getState };
}

async function openArmedScreen() {
  const app = await openScreen();
  await app.pressButton('Arm');
  await screen.findByText(/^Armed since/);
  return app;
}

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

afterEach(() => jest.restoreAllMocks());

describe('arming', () => {
  async function acceptDisclosure(promptAnswer) {
    const device = createTestDevice();
    device.locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
    device.locationPermissions.promptAnswer = promptAnswer;
    const app = await openScreen(device);
    await app.pressButton('Arm');
    expect(device.locationPermissions.status.isBackgroundGranted).toBe(false);
    await app.pressButton('Continue');
    return app;
  }

  test('background location is requested only after its disclosure', async () => {
    await acceptDisclosure('grant');
    expect(await screen.findByText(/^Armed since/)).toBeOnTheScreen();
  });

  test('a refused prompt leads to the settings and leaves the watch off', async () => {
    const app = await acceptDisclosure('refuse');
    await app.pressButton('Open settings');
    expect(app.device.locationPermissions.openSettingsCount).toBe(1);
    expect(app.getWatch().state).toBe('off');
  });

  test('Arm is disabled, with the reason, once the fix is stale', async () => {
    const app = await openScreen();
    await app.advanceTime(11_000);
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
    expect(screen.getByText(/^Waiting for GPS/)).toBeOnTheScreen();
  });

  test('a refused service is explained', async () => {
    const app = await openScreen();
    app.device.anchor.backgroundService.isRefused = true;
    await app.pressButton('Arm');
    expect(await screen.findByText('The watch cannot run with the screen off')).toBeOnTheScreen();
  });

  test('a failed readiness check opens its setting', async () => {
    const app = await openScreen();
    app.device.anchor.systemSettings.status.exactAlarms = false;
    await app.pressButton('Arm');
    await app.pressButton('Open settings');
    expect(app.device.anchor.systemSettings.openedSettings).toEqual(['exactAlarms']);
  });

  test('a low volume needs "Arm anyway"', async () => {
    const app = await openScreen();
    app.device.anchor.alarmPlayer.volume = 0.3;
    await app.pressButton('Arm');
    await app.pressButton('Arm anyway');
    expect(await screen.findByText(/^Armed since/)).toBeOnTheScreen();
  });

  test('the readiness sheet replaces the alarm test within one native modal', async () => {
    const findModals = () => screen.container.queryAll(({ type }) => type === 'Modal');
    const app = await openScreen();
    app.device.anchor.alarmPlayer.volume = null;
    app.device.anchor.systemSettings.status.exactAlarms = false;
    await app.pressButton('Arm');
    await screen.findByText('Would this wake you?');
    const [testModal] = findModals();

    await app.pressButton('Yes, loud enough');

    expect(within(testModal).getByText('Arm anyway')).toBeOnTheScreen();
    expect(findModals()).toHaveLength(1);
  });

  test.each([
    ['Yes, loud enough', 'armed'],
    ['End test', 'off'],
  ])(
    'with an unreadable volume, the test answer "%s" leaves the watch %s',
    async (answer, expectedState) => {
      const app = await openScreen();
      app.device.anchor.alarmPlayer.volume = null;
      await app.pressButton('Arm');
      await screen.findByText('Would this wake you?');
      expect(app.device.anchor.alarmPlayer.isSounding).toBe(true);
      await app.pressButton(answer);
      await act(flushTasks);
      expect(app.getWatch().state).toBe(expectedState);
    },
  );
});

describe('adjusting', () => {
  test('bearing and distance move the armed anchor', async () => {
    const app = await openArmedScreen();
    await app.pressButton('Adjust');
    await enterText('Bearing (° true)', '90');
    await enterText('Distance (m)', '22,5');
    await app.pressButton('Set anchor');
    expect(calculateDistanceM(app.getWatch().ring.center, getPositionAt(22.5))).toBeCloseTo(0);
  });

  test('a bearing above 360 is refused beside its field', async () => {
    const app = await openScreen();
    await app.pressButton('Adjust');
    await enterText('Bearing (° true)', '361');
    await app.pressButton('Set anchor');
    expect(await screen.findByText('Enter a number from 0 to 360')).toBeOnTheScreen();
  });

  test('rode and boat length suggest the radius', async () => {
    const app = await openScreen();
    await app.pressButton('Adjust');
    await enterText('Rode paid out (m)', '35');
    await enterText('Boat length (m)', '9.5');
    await app.pressButton('Use radius 45 m');
    expect(await screen.findByText('of 45 m')).toBeOnTheScreen();
  });

  test('the plus button widens the armed ring', async () => {
    const app = await openArmedScreen();
    await app.pressButton('Increase radius');
    expect(app.getWatch().ring.radiusM).toBe(35);
  });
});

describe('stopping', () => {
  test.each([
    [1_499, 'armed'],
    [1_500, 'off'],
  ])('a hold of %i ms leaves the watch %s', async (holdDurationMs, expectedState) => {
    const app = await openArmedScreen();
    await fireEvent(screen.getByRole('button', { name: 'Hold to stop' }), 'pressIn');
    await app.advanceTime(holdDurationMs);
    expect(app.getWatch().state).toBe(expectedState);
  });

  test('a tap does not stop the watch', async () => {
    const app = await openArmedScreen();
    const button = screen.getByRole('button', { name: 'Hold to stop' });
    await fireEvent(button, 'pressIn');
    await fireEvent(button, 'pressOut');
    await fireEvent.press(button);
    await app.advanceTime(1_500);
    expect(app.getWatch().state).toBe('armed');
  });

  test('with a screen reader, a confirmation stops the watch', async () => {
    const app = await openArmedScreen();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await app.pressButton('Hold to stop');
    await app.pressButton('Stop the watch');
    expect(app.getWatch().state).toBe('off');
  });
});

describe('the overlay', () => {
  test('"GPS lost" covers another screen, with the elapsed time', async () => {
    const app = await openArmedScreen();
    await app.openDrawerScreen('Settings');
    await app.advanceTime(72_000);
    expect(screen.getByRole('heading', { name: 'GPS lost' })).toBeOnTheScreen();
    expect(screen.getByText('1:12')).toBeOnTheScreen();
  });

  test('SOS on the alarm opens the emergency screen, and the watch stays armed', async () => {
    const app = await openArmedScreen();
    await app.advanceTime(60_000);
    await fireEvent.press(within(screen.getByLabelText('GPS lost')).getByText('SOS'));
    expect(await screen.findByRole('button', { name: /112/ })).toBeOnTheScreen();
    expect(app.getWatch().state).toBe('armed');
  });

  test('a sheet that was open before the alarm does not cover the emergency screen', async () => {
    const app = await openArmedScreen();
    await app.pressButton('Adjust');
    await app.advanceTime(60_000);

    await fireEvent.press(within(screen.getByLabelText('GPS lost')).getByText('SOS'));

    await screen.findByRole('button', { name: /112/ });
    expect(screen.queryByText('Anchor position', { includeHiddenElements: true })).toBeNull();
  });

  test('a report hides an open sheet, because iOS presents one modal at a time', async () => {
    const app = await openArmedScreen();
    await app.openDrawerScreen('Map');
    await app.pressButton('Layers');
    app.device.databaseStorage.isDiskFull = true;

    await act(() => app.runtime.anchorWatch.stopWatch());

    expect(screen.getByText('Stopped, but not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Zones', { includeHiddenElements: true })).toBeNull();
  });

  test("the alarm consumes Android's back button", async () => {
    const app = await openArmedScreen();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.advanceTime(60_000);
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
  });

  test('a relaunch shows the gap with its times', async () => {
    const { device, terminateApp } = await openArmedScreen();
    await terminateApp();
    device.clock.advanceTime(3_600_000);
    await launchApp({ device });
    expect(await screen.findByText(/not running from 14:12 to 15:12/)).toBeOnTheScreen();
  });
});

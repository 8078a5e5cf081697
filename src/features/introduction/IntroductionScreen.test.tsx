import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';

async function launchFirstTime(promptAnswer = 'grant') {
  const device = createTestDevice();
  device.locationPermissions.status = { access: 'undetermined', isBackgroundGranted: false };
  device.locationPermissions.promptAnswer = promptAnswer;
  const app = await launchApp({ device, settings: { hasSeenIntroduction: false } });
  await screen.findByRole('heading', { name: 'Welcome to Lake Lucerne' });
  return app;
}

async function pressContinue({ pressButton }, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await pressButton('Continue');
  }
}

test('the chosen activity is saved', async () => {
  const { runtime, user } = await launchFirstTime();
  await user.press(screen.getByRole('radio', { name: 'Kitesurf' }));
  expect(runtime.settingsStore.getState().settings.activity).toBe('kitesurf');
});

test('the second step says that the app is no nautical chart', async () => {
  await pressContinue(await launchFirstTime(), 1);
  expect(screen.getByRole('heading', { name: 'An aid, not a nautical chart' })).toBeVisible();
});

test('Back returns to the previous step', async () => {
  const app = await launchFirstTime();
  await pressContinue(app, 1);
  await app.pressButton('Back');
  expect(screen.getByLabelText('Step 1 of 3')).toBeVisible();
});

describe("Android's back button", () => {
  afterEach(() => jest.restoreAllMocks());

  async function pressBackAfter(continueCount) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressContinue(await launchFirstTime(), continueCount);
    const [, handleBackPress] = addListener.mock.lastCall;
    return act(async () => handleBackPress());
  }

  test('returns to the previous step', async () => {
    expect(await pressBackAfter(2)).toBe(true);
    expect(screen.getByLabelText('Step 2 of 3')).toBeVisible();
  });

  test('is left to the system on the first step', async () => {
    expect(await pressBackAfter(0)).toBe(false);
  });
});

test('the system asks for location only after the explanation', async () => {
  const app = await launchFirstTime();
  await pressContinue(app, 2);
  expect(screen.getByRole('heading', { name: 'Why it needs your location' })).toBeVisible();
  expect(app.device.locationPermissions.status.access).toBe('undetermined');
  await pressContinue(app, 1);
  expect(app.device.locationPermissions.status.access).toBe('precise');
});

test('refusing location still opens the map', async () => {
  await pressContinue(await launchFirstTime('refuse'), 3);
  expect(await screen.findByText('Location is off')).toBeVisible();
});

test('Skip opens the map, which explains the location request instead', async () => {
  const { pressButton } = await launchFirstTime();
  await pressButton('Skip');
  expect(await screen.findByRole('button', { name: 'Use my location' })).toBeVisible();
});

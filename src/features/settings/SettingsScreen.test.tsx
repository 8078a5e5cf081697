import { act, screen } from '@testing-library/react-native';

import { createPoints } from '../../../test/support/createPoints';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { doubleTapButton } from '../../../test/support/doubleTapButton';
import { launchApp } from '../../../test/support/launchApp';

async function openSettings(options) {
  const app = await launchApp(options);
  await app.openDrawerScreen('Settings');
  await screen.findByRole('radio', { name: 'Deutsch' });
  return app;
}

test.each([
  ['radio', 'Knots', { primarySpeedUnit: 'kn' }],
  ['switch', 'Sound', { warnSound: false }],
  ['switch', 'Vibration', { warnVibrate: false }],
  ['radio', 'Night', { theme: 'night' }],
])('the %s "%s" changes its setting', async (role, name, expectedSettings) => {
  const app = await openSettings();

  await app.user.press(screen.getByRole(role, { name }));

  expect(app.runtime.settingsStore.getState().settings).toMatchObject(expectedSettings);
});

test('choosing German translates the screen at once', async () => {
  const app = await openSettings();

  await app.user.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Farbschema')).toBeOnTheScreen();
});

test.each([
  [['de-CH'], 'Farbschema'],
  [['gsw-CH'], 'Farbschema'],
  [['fr-CH', 'de-CH'], 'Farbschema'],
  [['ja-JP'], 'Theme'],
])('the device languages %p give the heading "%s"', async (languageTags, expectedHeading) => {
  const device = createTestDevice();
  device.systemPreferences.setState({ languageTags });

  await openSettings({ device });

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('a change that cannot be saved is reported', async () => {
  const app = await openSettings();
  app.device.databaseStorage.isDiskFull = true;

  await app.user.press(screen.getByRole('radio', { name: 'Knots' }));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('"Delete my points" deletes them all after a confirmation with the count', async () => {
  const app = await openSettings();
  await act(() => app.runtime.pointStore.addPoints(createPoints(3)));

  await app.pressButton('Delete my points (3)');
  expect(screen.getByText('Delete all 3 points?')).toBeOnTheScreen();
  await app.pressButton('Delete permanently');

  expect(await screen.findByRole('button', { name: 'Delete my points (0)' })).toBeDisabled();
});

test('a double tap on the confirmation deletes the points without a failure', async () => {
  const app = await openSettings();
  await act(() => app.runtime.pointStore.addPoints(createPoints(3)));
  await app.pressButton('Delete my points (3)');

  await doubleTapButton('Delete permanently');

  await screen.findByRole('button', { name: 'Delete my points (0)' });
  expect(app.device.crashReporter.errorCodes).toEqual([]);
});

test('About credits the publishers of the installed data', async () => {
  const app = await openSettings();

  await app.pressButton(/^About/);

  await screen.findByText('Data sources');
  const [{ subject }] = app.runtime.packStore.getState().pack.content.lake.credits;
  expect(screen.getByText(subject.en)).toBeOnTheScreen();
});

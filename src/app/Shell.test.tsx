import { screen, within } from '@testing-library/react-native';

import { createTestDevice } from '../../test/support/createTestDevice';
import { doubleTapButton } from '../../test/support/doubleTapButton';
import { launchApp } from '../../test/support/launchApp';

afterEach(() => jest.restoreAllMocks());

async function openDrawer() {
  const app = await launchApp();
  await app.pressButton('Menu');
  return app;
}

/** Launches the app with a map that throws until `repairMap` is called. */
async function launchWithFailingMap() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  const { ChartMap } = device.mapViews;
  let isFailing = true;
  device.mapViews.ChartMap = function FailingMap(props) {
    if (isFailing) {
      throw new Error('Failed at 46.98, 8.50');
    }
    return <ChartMap {...props} />;
  };
  return { ...(await launchApp({ device })), repairMap: () => (isFailing = false) };
}

test('the drawer lists the nine screens in order', async () => {
  await openDrawer();

  const labels = screen
    .getAllByRole('menuitem')
    .map((item) => within(item).getByText(/./).props.children);

  expect(labels).toEqual([
    'Map',
    'My points',
    'Anchor watch',
    'Ports',
    'Boat stations',
    'Landmarks',
    'Conditions',
    'Info',
    'Settings',
  ]);
});

test('a drawer entry opens its screen', async () => {
  const app = await openDrawer();

  await app.user.press(screen.getByRole('menuitem', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a screen that throws is reported by its code alone', async () => {
  const { device } = await launchWithFailingMap();

  expect(device.crashReporter.errorCodes).toEqual(['render_failed']);
});

test('"Try again" on the recovery screen renders the map again', async () => {
  const app = await launchWithFailingMap();
  app.repairMap();

  await app.pressButton('Try again');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('a first launch that cannot install the lake data can be tried again', async () => {
  const device = createTestDevice();
  jest.spyOn(device.fileSystem, 'extractZip').mockRejectedValueOnce(new Error('ENOSPC'));
  const app = await launchApp({ device });
  expect(screen.getByText('The lake data could not be set up')).toBeOnTheScreen();

  await app.pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('a double tap on "Start empty" archives the damaged database once', async () => {
  const device = createTestDevice();
  device.databaseStorage.isDamaged = true;
  const archiveDatabase = jest.spyOn(device.databaseStorage, 'archiveDamagedDatabase');
  const app = await launchApp({ device });
  await app.pressButton('Start with empty data');

  await doubleTapButton('Start empty');

  await screen.findByRole('button', { name: 'Skip' });
  expect(archiveDatabase).toHaveBeenCalledTimes(1);
});

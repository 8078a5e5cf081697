import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';

async function openContacts(externalAppOverrides = {}) {
  const device = createTestDevice();
  Object.assign(device.externalApps, externalAppOverrides);
  const app = await launchApp({ device });
  await app.openDrawerScreen('Info');
  await app.pressButton('Numbers');
  await screen.findByText('Emergency numbers');
  return app;
}

test('112 comes first', async () => {
  await openContacts();
  const [firstButton] = screen.getAllByRole('button', { name: /^Call / });
  expect(firstButton).toHaveAccessibleName('Call General emergency, 112');
});

test('a tap calls the number', async () => {
  const app = await openContacts();
  await app.pressButton('Call Police, 117');
  expect(app.device.externalApps.calledNumbers).toEqual(['117']);
});

test('without telephony there is no call button', async () => {
  await openContacts({ hasTelephony: false });
  await screen.findByRole('button', { name: 'Copy 112' });
  expect(screen.queryByRole('button', { name: /^Call / })).toBeNull();
});

test('without telephony the number is copied without spaces', async () => {
  const app = await openContacts({ hasTelephony: false });
  await app.pressButton('Copy +41 41 367 67 67');
  expect(app.device.externalApps.clipboardText).toBe('+41413676767');
});

test('"Copied" shows for 3 s', async () => {
  const app = await openContacts({ hasTelephony: false });
  await app.pressButton('Copy 112');
  await app.advanceTime(2_999);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await app.advanceTime(1);
  expect(screen.queryByText('Copied')).toBeNull();
});

test.each([
  ['does not open', async () => false],
  ['rejects', () => Promise.reject(new Error('No dialler'))],
])('if the dialler %s, the number can be copied or called again', async (_title, placeCall) => {
  const app = await openContacts({ placeCall });
  await app.pressButton('Call Police, 117');
  expect(await screen.findByRole('button', { name: 'Copy 117' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Police, 117' })).toBeOnTheScreen();
});

test('a failed telephony check keeps the call buttons', async () => {
  await openContacts({ canPlaceCalls: () => Promise.reject(new Error('No answer')) });
  expect(screen.getByRole('button', { name: 'Call Police, 117' })).toBeOnTheScreen();
});

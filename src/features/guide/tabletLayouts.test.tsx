import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';
import { suspendListBatching } from '../../../test/support/suspendListBatching';

const SISIKON = readTestPack().ports.find(({ id }) => id === 'sisikon');

beforeAll(suspendListBatching);
beforeAll(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));

async function openScreen(name) {
  const app = await launchApp();
  await app.openDrawerScreen(name);
  await screen.findByRole('heading', { name: 'Sources' });
  return app;
}

test('a port opens beside the list', async () => {
  const app = await openScreen('Ports');
  await app.pressButton(/^Bootshafen Buochs/);
  expect(screen.getByRole('heading', { name: 'Bootshafen Buochs' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Guest berths only' })).toBeOnTheScreen();
});

test('the open port stays when the order of the list changes', async () => {
  const app = await openScreen('Ports');
  await app.simulateLeg({ from: SISIKON });
  expect(screen.getByRole('heading', { name: 'Anlegestelle Gasthaus Obermatt' })).toBeOnTheScreen();
});

test('the port detail shows the port on a mini-map', async () => {
  const app = await launchApp();
  await app.openStackScreen('PortDetail', { portId: 'sisikon' });
  await screen.findByRole('heading', { name: 'Bootshafen Sisikon' });
  expect(screen.getByTestId('marker-port')).toHaveTextContent('Bootshafen Sisikon');
});

test('an article opens beside the index', async () => {
  const app = await openScreen('Info');
  await app.pressButton(/^Safety and emergency/);
  await app.pressButton('Cold water');
  expect(screen.getByRole('heading', { name: 'Hypothermia' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cold water' })).toBeSelected();
});

test('the contacts open beside the index', async () => {
  const app = await openScreen('Info');
  await app.pressButton('Numbers');
  expect(screen.getByRole('button', { name: 'Call Police, 117' })).toBeOnTheScreen();
});

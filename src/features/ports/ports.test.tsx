import { screen, within } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';
import { suspendListBatching } from '../../../test/support/suspendListBatching';
import { calculateDestination } from '../../geo/sphere';

const { ports } = readTestPack();
const SISIKON = ports.find(({ id }) => id === 'sisikon');
const OFF_SISIKON = calculateDestination(SISIKON, 270, 500);

beforeAll(suspendListBatching);

async function openPorts({ position } = {}) {
  const app = await launchApp();
  if (position) {
    await app.simulateLeg({ from: position });
  }
  await app.openDrawerScreen('Ports');
  await screen.findByRole('checkbox', { name: 'Guest berths only' });
  return {
    ...app,
    toggleFilter: (name) => app.user.press(screen.getByRole('checkbox', { name })),
  };
}

async function openPort(portId) {
  const app = await launchApp();
  await app.openStackScreen('PortDetail', { portId });
  await screen.findByRole('button', { name: 'Show on map' });
  return app;
}

function getFirstRow() {
  return screen.getAllByRole('button', { name: /guest berth/i })[0];
}

describe('the list', () => {
  test('sorts by name without a fix', async () => {
    await openPorts();
    expect(getFirstRow()).toHaveTextContent(/^Anlegestelle Gasthaus Obermatt/);
  });

  test('puts the nearest port first, with its distance', async () => {
    await openPorts({ position: OFF_SISIKON });
    expect(getFirstRow()).toHaveTextContent(/^Bootshafen Sisikon500 m/);
  });

  test('sorts by distance once the first fix arrives', async () => {
    const app = await openPorts();
    await app.simulateLeg({ from: OFF_SISIKON });
    expect(getFirstRow()).toHaveTextContent(/^Bootshafen Sisikon/);
  });

  test.each([
    [90, /Sisikon500 m/],
    [110, /Sisikon610 m/],
  ])('after a movement of %d m shows %s', async (movementM, expectedText) => {
    const app = await openPorts({ position: OFF_SISIKON });
    await app.simulateLeg({ from: calculateDestination(OFF_SISIKON, 270, movementM) });
    expect(getFirstRow()).toHaveTextContent(expectedText);
  });

  test('marks an unconfirmed count', async () => {
    await openPorts({ position: OFF_SISIKON });
    expect(within(getFirstRow()).getByText('3 guest berths (unconfirmed)')).toBeOnTheScreen();
  });

  test('loads thumbnails', async () => {
    await openPorts({ position: OFF_SISIKON });
    const [image] = getFirstRow().queryAll(({ type }) => type === 'Image');
    expect(image.props.source.uri).toContain(SISIKON.thumbnailPath);
  });

  test('"Guest berths only" hides a port whose guest berths are unknown', async () => {
    const app = await openPorts({ position: OFF_SISIKON });
    expect(screen.getByText('Hafen Treib')).toBeOnTheScreen();
    await app.toggleFilter('Guest berths only');
    expect(screen.queryByText('Hafen Treib')).toBeNull();
  });

  test('facility filters keep the ports that have all of them', async () => {
    const app = await openPorts();
    await app.toggleFilter('Slipway');
    await app.toggleFilter('Restaurant');
    expect(screen.getByText(/^1 port ·/)).toBeOnTheScreen();
    expect(getFirstRow()).toHaveTextContent(/^Bootshafen Sisikon/);
  });

  test('"Show all" clears filters that match nothing', async () => {
    const app = await openPorts();
    for (const name of ['Slipway', 'Restaurant', 'Pump-out']) {
      await app.toggleFilter(name);
    }
    await app.pressButton('Show all');
    expect(screen.getByText(new RegExp(`^${ports.length} ports`))).toBeOnTheScreen();
  });

  test('a row opens its detail', async () => {
    const app = await openPorts({ position: OFF_SISIKON });
    await app.user.press(getFirstRow());
    expect(await screen.findByText('Harbour · 500 m away')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows unknown figures as "Unknown"', async () => {
    await openPort('hauetli');
    for (const label of ['Moorings', 'Guest berths', 'Depth']) {
      expect(screen.getByLabelText(`${label}, Unknown`)).toBeOnTheScreen();
    }
  });

  test('marks only the unconfirmed figure', async () => {
    await openPort('tribschenhorn');
    expect(screen.getByLabelText('Moorings, 658')).toBeOnTheScreen();
    expect(screen.getByLabelText('Guest berths, 13, Unconfirmed')).toBeOnTheScreen();
  });

  test('marks only the unconfirmed facility', async () => {
    await openPort('tribschenhorn');
    expect(screen.getByText('Water').parent).toHaveTextContent('WaterUnconfirmed');
    expect(screen.getByText('Power').parent).toHaveTextContent('Power');
  });

  test('says "Yes" for guest berths without a count', async () => {
    await openPort('obermatt');
    expect(screen.getByLabelText('Guest berths, Yes')).toBeOnTheScreen();
  });

  test('warns of an approximate position', async () => {
    await openPort('buochs');
    expect(screen.getByText(/position on the map is approximate/)).toBeOnTheScreen();
  });

  test('calls the port', async () => {
    const app = await openPort('sisikon');
    await app.pressButton('Call +41 41 820 33 45');
    expect(app.device.externalApps.calledNumbers).toEqual(['+41418203345']);
  });

  test('opens the website', async () => {
    const app = await openPort('sisikon');
    await app.pressButton('bhs.swiss');
    expect(app.device.externalApps.openedUrls).toEqual(['https://www.bhs.swiss/']);
  });

  test('offers the address to copy if no browser opens', async () => {
    const app = await openPort('sisikon');
    app.device.externalApps.openWebsite = async () => false;
    await app.pressButton('bhs.swiss');
    await app.pressButton('Copy address');
    expect(app.device.externalApps.clipboardText).toBe('https://www.bhs.swiss/');
  });

  test('links the rules for visiting boats', async () => {
    const app = await openPort('sisikon');
    await app.pressButton(/^Rules for visiting boats/);
    expect(await screen.findByText('Visiting with your own boat')).toBeOnTheScreen();
  });
});

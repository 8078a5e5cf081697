import { act, screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';
import { isInBounds } from '../../geo/bounds';
import { calculateDestination } from '../../geo/sphere';

const OPEN_WATER = { lat: 46.98, lon: 8.5 };
const SWIM_BAY = { name: 'Swim bay', ...calculateDestination(OPEN_WATER, 90, 1_500) };

async function startGuidance(destination, leg = { from: OPEN_WATER }) {
  const app = await launchApp();
  if (leg !== null) {
    await app.simulateLeg(leg);
  }
  await act(async () => app.runtime.goToStore.setDestination(destination));
  return app;
}

const getGoToLine = () => screen.getByTestId('map').props.overlays.getState().goToLine;

test('the card shows distance, bearing and time at the present speed', async () => {
  await startGuidance(SWIM_BAY, { from: OPEN_WATER, speedKmh: 18, headingDeg: 90, durationS: 3 });
  expect(screen.getByLabelText('Distance 1.5 km')).toBeVisible();
  expect(screen.getByLabelText('Bearing 090°')).toBeVisible();
  expect(screen.getByLabelText('Time at this speed 5 min')).toBeVisible();
});

test('at rest the time is unknown', async () => {
  await startGuidance(SWIM_BAY);
  expect(screen.getByLabelText('Time at this speed – min')).toBeVisible();
});

test('a stale fix gives no figures', async () => {
  const { advanceTime } = await startGuidance(SWIM_BAY);
  await advanceTime(11_000);
  expect(screen.getByText('Waiting for your position')).toBeVisible();
});

test('the map shows both ends of the line', async () => {
  const { device } = await startGuidance(SWIM_BAY);
  const { from, to } = getGoToLine();
  const { bounds } = device.mapRecording.region;
  expect([isInBounds(from, bounds), isInBounds(to, bounds)]).toEqual([true, true]);
});

test('a line over open water has no warning', async () => {
  await startGuidance(SWIM_BAY);
  expect(screen.queryByText(/crosses/i)).toBeNull();
});

test('a line over the Bürgenstock crosses land', async () => {
  await startGuidance({ name: 'Kehrsiten', lat: 47.005, lon: 8.36 });
  expect(screen.getByText('Straight line crosses land')).toBeVisible();
});

test('a line into a closed area names it', async () => {
  const reserve = readTestPack().zones.find(({ name }) => name.en.includes('Steinibachried'));
  const ring = reserve.polygon.coordinates[0][0];
  const [lon, lat] = ring.reduce((south, vertex) => (vertex[1] < south[1] ? vertex : south));
  const inside = calculateDestination({ lat, lon }, 0, 10);
  await startGuidance(
    { name: 'Reeds', ...inside },
    { from: calculateDestination(inside, 180, 200) },
  );
  expect(screen.getByText(`Crosses a closed area: ${reserve.name.en}`)).toBeVisible();
});

test('arrival is shown and removes the line', async () => {
  const { simulateLeg } = await startGuidance(SWIM_BAY);
  await simulateLeg({ from: SWIM_BAY });
  expect(screen.getByText('You have arrived')).toBeVisible();
  expect(getGoToLine()).toBeNull();
});

test('"End guidance" removes the card and the line', async () => {
  const { pressButton } = await startGuidance(SWIM_BAY);
  await pressButton('End guidance');
  expect(screen.queryByText('Swim bay')).toBeNull();
  expect(getGoToLine()).toBeNull();
});

test('"Nearest port" sets the nearest port as the destination', async () => {
  const port = readTestPack().ports.find(({ name }) => name.includes('Hergiswil'));
  const { pressButton, runtime, simulateLeg } = await launchApp();
  await simulateLeg({ from: calculateDestination(port, 90, 200) });
  await pressButton('Nearest port');
  expect(runtime.goToStore.getState().destination.name).toBe(port.name);
});

test('without a position, "Nearest port" leads to the list of ports', async () => {
  const { pressButton } = await launchApp();
  await pressButton('Nearest port');
  await pressButton('Show all ports');
  expect(await screen.findByRole('heading', { name: 'Ports' })).toBeVisible();
});

test('"Nearest port" picks no port from a poor fix', async () => {
  const { pressButton, runtime, simulateLeg } = await launchApp();
  await simulateLeg({ from: readTestPack().ports[0], accuracyM: 4_000 });
  await pressButton('Nearest port');
  expect(runtime.goToStore.getState().destination).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { createRegion } from '../../../test/support/createTestMap';
import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';

const OPEN_WATER = { lat: 46.98, lon: 8.51 };
const { landmarks, ports, stations } = readTestPack();

const fireMapEvent = (name, ...eventArguments) =>
  fireEvent(screen.getByTestId('map'), name, ...eventArguments);

function createPoint({ runtime }, name, position = OPEN_WATER) {
  const draft = { name, note: '', category: 'favourite', ...position };
  return act(() => runtime.pointStore.createPoint(draft));
}

async function focusAndPress({ openDrawerScreen }, { lat, lon }) {
  await openDrawerScreen('Map', { focus: { lat, lon } });
  await fireMapEvent('press', { lat, lon });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['port', ports[0], ports[0].name],
  ['station', stations[0], stations[0].name],
  ['landmark', landmarks[0], landmarks[0].name.en],
])('a tap on a %s marker opens its detail', async (_kind, place, name) => {
  await focusAndPress(await launchApp(), place);
  expect(await screen.findByRole('heading', { name })).toBeVisible();
});

test('a tap on a user point opens its editor', async () => {
  const app = await launchApp();
  await createPoint(app, 'Swim bay');
  await focusAndPress(app, OPEN_WATER);
  expect(await screen.findByDisplayValue('Swim bay')).toBeVisible();
});

test('a tap on a cluster zooms in', async () => {
  const { device } = await launchApp();
  const { zoom } = device.mapRecording.region;
  const { markers } = screen.getByTestId('map').props;
  await fireMapEvent(
    'press',
    markers.find(({ icon }) => icon === 'cluster'),
  );
  expect(device.mapRecording.region.zoom).toBeGreaterThan(zoom);
});

test('each of two points at one position can be opened', async () => {
  const app = await launchApp();
  await createPoint(app, 'Swim bay');
  await createPoint(app, 'Picnic');
  await focusAndPress(app, OPEN_WATER);
  expect(screen.getByRole('heading', { name: '2 places here' })).toBeVisible();
  await app.pressButton(/^Picnic/);
  expect(await screen.findByDisplayValue('Picnic')).toBeVisible();
});

test('a tap beside the markers opens the zone sheet', async () => {
  await focusAndPress(await launchApp(), OPEN_WATER);
  expect(screen.getByRole('heading', { name: /from shore$/ })).toBeVisible();
});

test('a long press opens the editor at that position', async () => {
  await launchApp();
  await fireMapEvent('longPress', OPEN_WATER);
  expect(await screen.findByDisplayValue(/^46\.98/)).toBeVisible();
});

test('"Add point here" opens the editor at the followed vessel', async () => {
  const { pressButton, simulateLeg } = await launchApp();
  await simulateLeg({ from: OPEN_WATER });
  await pressButton('Add point here');
  expect(await screen.findByDisplayValue(/^46\.98/)).toBeVisible();
});

test('"Add point here" ignores a poor fix', async () => {
  const { pressButton, simulateLeg } = await launchApp();
  await simulateLeg({ from: OPEN_WATER });
  await simulateLeg({ from: { lat: 47.01, lon: 8.43 }, accuracyM: 4_000 });
  await pressButton('Add point here');
  expect(await screen.findByDisplayValue(/^46\.98/)).toBeVisible();
});

test('after a pan, "Add point here" opens the editor at the centre of the map', async () => {
  const { pressButton, simulateLeg } = await launchApp();
  await simulateLeg({ from: OPEN_WATER });
  await fireMapEvent('gestureStart');
  await fireMapEvent('regionChange', createRegion({ center: { lat: 47.01, lon: 8.43 }, zoom: 13 }));
  await pressButton('Add point here');
  expect(await screen.findByDisplayValue(/^47\.01/)).toBeVisible();
});

test('panning lists the markers of the new region', async () => {
  await launchApp();
  for (const { lat, lon, name } of stations.slice(0, 3)) {
    await fireMapEvent('regionChange', createRegion({ center: { lat, lon }, zoom: 17 }));
    expect(screen.getAllByTestId('marker-station')[0]).toHaveTextContent(name);
  }
});

test('panning never clusters the places again', async () => {
  await launchApp();
  await fireMapEvent('regionChange', createRegion({ center: OPEN_WATER, zoom: 15 }));
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
  for (const { lat, lon } of stations.slice(0, 3)) {
    await fireMapEvent('regionChange', createRegion({ center: { lat, lon }, zoom: 15 }));
  }
  expect(loadIndex).not.toHaveBeenCalled();
});

test('following a vessel does not cluster the places again', async () => {
  const { simulateLeg } = await launchApp();
  await simulateLeg({ from: OPEN_WATER });
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
  await simulateLeg({ from: OPEN_WATER, speedKmh: 18, durationS: 10 });
  expect(loadIndex).not.toHaveBeenCalled();
});

test('nothing is clustered before the map has loaded', async () => {
  const device = createTestDevice();
  const regionsAtBuild = [];
  const { load } = Supercluster.prototype;
  jest.spyOn(Supercluster.prototype, 'load').mockImplementation(function recordBuild(features) {
    regionsAtBuild.push(device.mapRecording.region);
    return load.call(this, features);
  });

  await launchApp({ device });

  expect(regionsAtBuild[0]).toHaveProperty('zoom');
});

test("a user's point is drawn in front of a station at the same position", async () => {
  const app = await launchApp();
  const { lat, lon } = stations[0];
  await createPoint(app, 'Swim bay', { lat, lon });
  await app.openDrawerScreen('Map', { focus: { lat, lon } });
  expect(screen.getByTestId('marker-favourite')).toHaveTextContent('Swim bay');
});

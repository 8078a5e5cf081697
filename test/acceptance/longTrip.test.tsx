import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { act } from '@testing-library/react-native';

import { simulateLeg } from '../../dev/simulation/simulateLeg';
import { ANCHOR, RING } from '../support/anchorWatch';
import { createPoints } from '../support/createPoints';
import { flushTasks } from '../support/flushTasks';
import { launchApp } from '../support/launchApp';
import { createUpdateDevice } from '../support/packPublishing';

const LEG_DURATION_S = 300;
const LEGS_PER_HOUR = 3_600 / LEG_DURATION_S;
const MAX_HEAP_GROWTH_BYTES = 5_000_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function measureHeapBytes({ device }) {
  // What the stand-ins and React Native's mocks record is not the app's memory.
  device.mapRecording.cameraMoves.length = 0;
  jest.clearAllMocks();
  collectGarbage();
  return process.memoryUsage().heapUsed;
}

/** Travels north from the anchorage and back, over and over, with one fix a second. */
async function travelHours({ device }, hourCount, speedKmh) {
  let position = ANCHOR;
  for (let legIndex = 0; legIndex < hourCount * LEGS_PER_HOUR; legIndex += 1) {
    const leg = { from: position, speedKmh, headingDeg: legIndex % 2 === 0 ? 0 : 180 };
    await act(async () => {
      position = simulateLeg(device, { ...leg, durationS: LEG_DURATION_S - 1 });
      await flushTasks();
    });
  }
}

describe('a 12-hour trip with 5,000 points, a pack update and a night at anchor', () => {
  const trip = { heapBytes: [], consoleErrors: [] };

  beforeAll(async () => {
    jest.spyOn(console, 'error').mockImplementation((error) => trip.consoleErrors.push(error));
    const app = await launchApp({ device: createUpdateDevice() });
    const { anchorWatch, packStore, pointStore } = app.runtime;
    const { anchor, connectivity, crashReporter } = app.device;
    await act(() => pointStore.addPoints(createPoints(5_000)));

    await act(async () => connectivity.setState({ isOnline: true, isUnmetered: true }));
    await travelHours(app, 1, 15);
    trip.heapBytes.push(measureHeapBytes(app));
    await travelHours(app, 3, 15);
    trip.heapBytes.push(measureHeapBytes(app));

    await app.openDrawerScreen('AnchorWatch');
    await app.simulateLeg({ from: ANCHOR });
    await act(() => anchorWatch.armWatch(RING));
    await travelHours(app, 2, 0.2);
    trip.heapBytes.push(measureHeapBytes(app));
    await travelHours(app, 6, 0.2);
    trip.heapBytes.push(measureHeapBytes(app));

    trip.outcome = {
      packVersion: packStore.getState().pack.version,
      watchState: anchorWatch.getState().state,
      notifications: anchor.notifier.shownKinds,
    };
    trip.errorCodes = crashReporter.errorCodes;
    await app.terminateApp();
  }, 600_000);

  afterAll(() => jest.restoreAllMocks());

  test('ends on the new pack, armed and undisturbed', () => {
    expect(trip.outcome).toEqual({ packVersion: 4, watchState: 'armed', notifications: [] });
  });

  test('logs no error', () => {
    expect([...trip.consoleErrors, ...trip.errorCodes]).toEqual([]);
  });

  test('keeps memory flat under way', () => {
    expect(trip.heapBytes[1] - trip.heapBytes[0]).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
  });

  test('keeps memory flat at anchor', () => {
    expect(trip.heapBytes[3] - trip.heapBytes[2]).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
  });
});

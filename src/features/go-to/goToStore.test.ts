import { simulateLeg } from '../../../dev/simulation/simulateLeg';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { calculateDestination } from '../../geo/sphere';

const DESTINATION = { name: 'Swim bay', lat: 46.98, lon: 8.51 };

async function startGuidance() {
  const { device, goToStore } = await startTestRuntime();
  goToStore.setDestination(DESTINATION);
  const deliverFix = (distanceM, accuracyM = 5) =>
    simulateLeg(device, { from: calculateDestination(DESTINATION, 90, distanceM), accuracyM });
  return { deliverFix, goToStore };
}

test.each([
  [51, false],
  [49, true],
])('%d m from the destination, hasArrived is %s', async (distanceM, expectedHasArrived) => {
  const { deliverFix, goToStore } = await startGuidance();
  deliverFix(distanceM);
  expect(goToStore.getState().hasArrived).toBe(expectedHasArrived);
});

test('a poor fix is no arrival', async () => {
  const { deliverFix, goToStore } = await startGuidance();
  deliverFix(0, 800);
  expect(goToStore.getState().hasArrived).toBe(false);
});

test.each([
  [249, { destination: DESTINATION, hasArrived: true }],
  [251, { destination: null, hasArrived: false }],
])('%d m away after arrival, the state is %j', async (distanceM, expectedState) => {
  const { deliverFix, goToStore } = await startGuidance();
  deliverFix(0);
  deliverFix(distanceM);
  expect(goToStore.getState()).toEqual(expectedState);
});

test('a new destination resets the arrival', async () => {
  const { deliverFix, goToStore } = await startGuidance();
  deliverFix(0);
  goToStore.setDestination({ name: 'Weggis', lat: 47.03, lon: 8.43 });
  expect(goToStore.getState().hasArrived).toBe(false);
});

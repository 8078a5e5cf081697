import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

async function openConditions(sourceState = {}, { isOnline = true } = {}) {
  const device = createTestDevice();
  const source = Object.assign(device.network.backend.conditionsSource, sourceState);
  device.connectivity.setState({ isOnline });
  const app = await launchApp({ device });
  await app.openDrawerScreen('Conditions');
  await screen.findByText('Water temperature');
  return { ...app, source };
}

async function openLoadedConditions() {
  const app = await openConditions();
  await screen.findByText('18.4');
  return app;
}

test('the measurement time is the time at the lake', async () => {
  await openLoadedConditions();

  expect(screen.getAllByText('Measured 6 Jul, 14:00 · 12 min ago')).toHaveLength(2);
});

test('before the first connection the values are dashes', async () => {
  await openConditions({}, { isOnline: false });

  expect(screen.getByText('Connect once to load')).toBeVisible();
  expect(screen.getAllByText('–')).toHaveLength(2);
});

test.each([
  [DAY_MS, 0],
  [DAY_MS + 1, 2],
])('values measured %i ms ago have %i stale marks', async (measurementAgeMs, expectedCount) => {
  await openConditions({ measurementAgeMs });
  await screen.findByText('18.4');

  expect(screen.queryAllByText(/^Stale/)).toHaveLength(expectedCount);
});

test.each([
  [433.44, 'Level below the normal range', /level 1 of 5/],
  [433.45, 'Level within the normal range', /level 1 of 5/],
  [434, 'Level above the normal range', /level 2 of 5: moderate/],
  [434.75, 'Level above the normal range', /level 5 of 5: very high/],
])('a level of %f m reads "%s" and %s', async (levelM, expectedBand, expectedDanger) => {
  await openConditions({ levelM });

  expect(await screen.findByText(expectedBand)).toBeVisible();
  expect(screen.getByText(expectedDanger)).toBeVisible();
});

test('the values are refreshed after 30 minutes', async () => {
  const { advanceTime, source } = await openLoadedConditions();
  source.tempC = 19.1;
  await advanceTime(29 * MINUTE_MS);
  expect(source.requestCount).toBe(1);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('19.1')).toBeVisible();
});

test('the refresh waits while the app is in the background', async () => {
  const { advanceTime, device, source } = await openLoadedConditions();
  source.tempC = 19.1;
  await act(async () => device.appLifecycle.setState({ isForeground: false }));
  await advanceTime(60 * MINUTE_MS);
  expect(source.requestCount).toBe(1);

  await act(async () => device.appLifecycle.setState({ isForeground: true }));

  expect(await screen.findByText('19.1')).toBeVisible();
});

test('a failed refresh keeps the values', async () => {
  const { advanceTime, source } = await openLoadedConditions();
  source.behaviour = 'fail';

  await advanceTime(30 * MINUTE_MS);

  expect(await screen.findByText('No newer values could be loaded.')).toBeVisible();
  expect(screen.getByText('18.4')).toBeVisible();
});

test('a build without a backend says that it has no measurements', async () => {
  const app = await launchApp({ device: { ...createTestDevice(), network: { backend: null } } });

  await app.openDrawerScreen('Conditions');

  expect(await screen.findByText(/cannot load measurements/)).toBeVisible();
});

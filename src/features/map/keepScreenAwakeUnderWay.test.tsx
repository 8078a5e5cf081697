import { launchApp } from '../../../test/support/launchApp';

const CRUISE = { from: { lat: 46.98, lon: 8.51 }, speedKmh: 12, durationS: 3 };
const STOP = { from: CRUISE.from, durationS: 1 };

test('the screen may lock while the vessel is at rest', async () => {
  const { device, simulateLeg } = await launchApp();
  await simulateLeg({ ...STOP, durationS: 5 });
  expect(device.screenWakeLock.isEnabled).toBe(false);
});

test('the screen stays awake under way while another screen is shown', async () => {
  const { device, openStackScreen, simulateLeg } = await launchApp();
  await openStackScreen('About');
  await simulateLeg(CRUISE);
  expect(device.screenWakeLock.isEnabled).toBe(true);
});

test.each([
  [59_999, true],
  [60_000, false],
])('%d ms after stopping, the wake lock is %s', async (elapsedMs, expectedIsEnabled) => {
  const { advanceTime, device, simulateLeg } = await launchApp();
  await simulateLeg(CRUISE);
  await simulateLeg(STOP);
  await advanceTime(elapsedMs);
  expect(device.screenWakeLock.isEnabled).toBe(expectedIsEnabled);
});

test('getting under way again cancels the release', async () => {
  const { device, simulateLeg } = await launchApp();
  await simulateLeg(CRUISE);
  await simulateLeg(STOP);
  await simulateLeg({ ...CRUISE, durationS: 70 });
  expect(device.screenWakeLock.isEnabled).toBe(true);
});

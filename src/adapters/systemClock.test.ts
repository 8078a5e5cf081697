import { systemClock } from './systemClock';

/** Timers with the same delay fire in the order in which they were started. */
function waitForEarlierTimers(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

afterEach(() => jest.restoreAllMocks());

test('the wall time is the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  expect(systemClock.getWallTimeMs()).toBe(1_800_000_000_000);
});

test('the monotonic time comes from the performance timer, not from the system time', () => {
  jest.spyOn(performance, 'now').mockReturnValue(1_234);
  expect(systemClock.getMonotonicTimeMs()).toBe(1_234);
});

describe.each([
  ['startTimeout', 'setTimeout'],
  ['startInterval', 'setInterval'],
] as const)('%s', (methodName, globalName) => {
  test('passes its callback and delay to the system timer', () => {
    const callback = jest.fn();
    const startTimer = jest.spyOn(globalThis, globalName);
    const cancelTimer = systemClock[methodName](callback, 5_000);
    cancelTimer();
    expect(startTimer).toHaveBeenCalledWith(callback, 5_000);
  });

  test('does not fire after it is cancelled', async () => {
    const callback = jest.fn();
    const cancelTimer = systemClock[methodName](callback, 0);
    cancelTimer();
    await waitForEarlierTimers();
    expect(callback).not.toHaveBeenCalled();
  });
});

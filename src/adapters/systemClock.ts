import type { Clock } from '../services/Clock';

declare const performance: { now(): number };

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
};

export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. It can jump in either direction. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin. Use it for every age and timeout. */
  getMonotonicTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
  startInterval(callback: () => void, intervalMs: number): CancelTimer;
}

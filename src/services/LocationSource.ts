import type { Unsubscribe } from './ReadableStore';

/** A fix as the platform reports it, without validation. */
export interface RawFix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps: number;
  headingDeg: number;
}

export interface LocationSource {
  /** How the platform reports a missing speed or heading: iOS as negative, Android as 0. */
  readonly missingValueConvention: 'negative' | 'zero';
  /** Supports one subscription at a time. It recovers by itself when location is re-enabled. */
  subscribe(options: { isBackgroundEnabled: boolean }, onFix: (fix: RawFix) => void): Unsubscribe;
}

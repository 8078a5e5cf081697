import type { LocationSource, RawFix } from '../../src/services/LocationSource';
import type { Unsubscribe } from '../../src/services/ReadableStore';

export class FakeLocationSource implements LocationSource {
  missingValueConvention: LocationSource['missingValueConvention'] = 'negative';
  subscription: { isBackgroundEnabled: boolean; onFix(fix: RawFix): void } | null = null;

  subscribe(options: { isBackgroundEnabled: boolean }, onFix: (fix: RawFix) => void): Unsubscribe {
    if (this.subscription !== null) {
      throw new Error('LocationSource supports one subscription at a time');
    }
    this.subscription = { ...options, onFix };
    return () => {
      this.subscription = null;
    };
  }

  emitFix(fix: RawFix): void {
    this.subscription?.onFix(fix);
  }
}

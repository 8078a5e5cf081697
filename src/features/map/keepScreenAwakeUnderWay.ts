import type { CancelTimer } from '../../services/Clock';
import type { Unsubscribe } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';
import type { PositionTracker } from '../position/positionTracker';

/** A tack or a gap between fixes must not lock the screen. */
const RELEASE_DELAY_MS = 60_000;

export function keepScreenAwakeUnderWay(
  positionTracker: PositionTracker,
  { clock, screenWakeLock }: Pick<Services, 'clock' | 'screenWakeLock'>,
): Unsubscribe {
  let cancelRelease: CancelTimer | undefined;

  function releaseLock(): void {
    cancelRelease?.();
    screenWakeLock.setEnabled(false);
  }

  function acquireLock(): void {
    cancelRelease?.();
    screenWakeLock.setEnabled(true);
  }

  if (positionTracker.getState().isUnderWay) {
    acquireLock();
  }
  const unsubscribe = positionTracker.subscribe(({ isUnderWay }, previous) => {
    if (isUnderWay && !previous.isUnderWay) {
      acquireLock();
    } else if (!isUnderWay && previous.isUnderWay) {
      cancelRelease = clock.startTimeout(releaseLock, RELEASE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    releaseLock();
  };
}

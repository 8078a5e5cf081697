import type { CoreRuntime } from '../../app/coreRuntime';
import type { Warnings } from './warnings';

const MIN_SIGNAL_INTERVAL_MS = 60_000;

/** Returns a function that sounds and vibrates for a change of the warnings. */
export function createWarningSignaller({
  services: { clock, warningFeedback },
  settingsStore,
}: Pick<CoreRuntime, 'services' | 'settingsStore'>) {
  const signalTimesMs = { speeding: -Infinity, closedArea: -Infinity };

  /** Returns true, and starts a new interval, if `cause` has been silent for a minute. */
  function claimSignal(cause: keyof typeof signalTimesMs): boolean {
    const timeMs = clock.getMonotonicTimeMs();
    const isDue = timeMs - signalTimesMs[cause] >= MIN_SIGNAL_INTERVAL_MS;
    if (isDue) {
      signalTimesMs[cause] = timeMs;
    }
    return isDue;
  }

  return function signalWarnings(warnings: Warnings, previousWarnings: Warnings): void {
    const { warnSound, warnVibrate } = settingsStore.getState().settings;
    const { speed, closedAreas } = warnings;
    // While the warning waits to clear, the vessel is no longer too fast.
    const isSpeeding = speed.zone !== null && speed.pendingSinceMs === null;
    const hasEntered = closedAreas.length > 0 && previousWarnings.closedAreas.length === 0;
    const isSpeedingDue = isSpeeding && claimSignal('speeding');
    const isEntryDue = hasEntered && claimSignal('closedArea');
    if (warnVibrate && (isSpeedingDue || isEntryDue)) {
      warningFeedback.vibrateOnce();
    }
    if (warnSound && isSpeedingDue) {
      warningFeedback.playSound();
    }
  };
}

import { triggerPattern } from 'react-native-haptic-feedback';

import type { CrashReporter } from '../services/CrashReporter';
import type { WarningFeedback } from '../services/WarningFeedback';
import { loadSound } from './loadSound';

const PULSE_START_TIMES_MS = [0, 350, 700];
const PULSE_DURATION_MS = 250;

export function createWarningFeedback(crashReporter: CrashReporter): WarningFeedback {
  return {
    vibrateOnce() {
      triggerPattern(
        PULSE_START_TIMES_MS.map((time) => ({
          time,
          type: 'continuous',
          duration: PULSE_DURATION_MS,
          intensity: 1,
        })),
        // The app's own setting decides, not the system's setting for touch feedback.
        { enableVibrateFallback: true, ignoreAndroidSystemSettings: true },
      );
    },
    playSound() {
      loadSound('speed_warning.wav')
        .then((sound) => sound.play(() => sound.release()))
        .catch(() => crashReporter.reportError('warning_sound_failed'));
    },
  };
}

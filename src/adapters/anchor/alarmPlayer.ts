import { Platform, Vibration } from 'react-native';
import type Sound from 'react-native-sound';

import type { AlarmPlayer } from '../../services/AnchorServices';
import type { CancelTimer, Clock } from '../../services/Clock';
import { loadSound } from '../loadSound';

const CHECK_INTERVAL_MS = 2_000;
const VIBRATION_DURATION_MS = 1_200;

/** The library implements this method, but its type declarations omit it. */
type SoundWithSystemVolume = Sound & { getSystemVolume(callback: (volume: number) => void): void };

function checkIsPlaying(sound: Sound): Promise<boolean> {
  // `isPlaying()` and the callback of `play` both report success after a failure.
  return new Promise((resolve) => sound.getCurrentTime((_timeS, isPlaying) => resolve(isPlaying)));
}

export function createAlarmPlayer(clock: Clock): AlarmPlayer {
  let soundPromise: Promise<Sound> | null = null;
  let cancelChecks: CancelTimer | null = null;

  /** A failed load is not cached, so the next call tries again. */
  function getSound(): Promise<Sound> {
    soundPromise ??= loadSound('anchor_alarm.wav').catch((error: unknown) => {
      soundPromise = null;
      throw error;
    });
    return soundPromise;
  }

  function releaseSound(): void {
    void soundPromise?.then(
      (sound) => sound.release(),
      () => undefined,
    );
    soundPromise = null;
  }

  function startAlarm(onFailure: () => void): void {
    let hasFailed = false;
    const isActive = () => cancelChecks === cancelOwnChecks;

    function reportFailureOnce(): void {
      if (!hasFailed) {
        hasFailed = true;
        onFailure();
      }
    }

    async function playSound(): Promise<void> {
      const sound = await getSound();
      if (isActive()) {
        sound.setNumberOfLoops(-1).play();
      }
    }

    async function restartIfSilent(): Promise<void> {
      const isPlaying = await checkIsPlaying(await getSound());
      if (!isPlaying && isActive()) {
        reportFailureOnce();
        // After an error, Android's player accepts no further command.
        releaseSound();
        await playSound();
      }
    }

    cancelChecks?.();
    const cancelOwnChecks = clock.startInterval(() => {
      // Turning the screen off can cancel a repeating pattern, so each pulse is issued anew.
      Vibration.vibrate(VIBRATION_DURATION_MS);
      restartIfSilent().catch(reportFailureOnce);
    }, CHECK_INTERVAL_MS);
    cancelChecks = cancelOwnChecks;
    Vibration.vibrate(VIBRATION_DURATION_MS);
    playSound().catch(reportFailureOnce);
  }

  return {
    startAlarm,
    async loadSound() {
      await getSound();
    },
    stopAlarm() {
      cancelChecks?.();
      cancelChecks = null;
      Vibration.cancel();
      releaseSound();
    },
    async getVolume() {
      // On Android the library reads the music volume, which does not affect the alarm.
      if (Platform.OS === 'android') {
        return null;
      }
      const sound = (await getSound()) as SoundWithSystemVolume;
      return new Promise((resolve) => sound.getSystemVolume(resolve));
    },
  };
}

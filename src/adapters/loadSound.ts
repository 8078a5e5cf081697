import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/**
 * Loads a file of `assets/sounds`. The library has one category for the whole app, so every sound
 * uses the alarm's: Android's alarm stream, and on iOS playback past the mute switch. Mixing keeps
 * another app's audio from pausing the alarm, and lets iOS start it in the background.
 *
 * Release a sound when it has played. On iOS the library restarts the last player, even a stopped
 * one, whenever a call ends or the audio route changes.
 */
export function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    Sound.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);
    Sound.setActive(true);
    const sound: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error) =>
      error ? reject(new Error(`Sound "${fileName}" could not be loaded`)) : resolve(sound),
    );
  });
}

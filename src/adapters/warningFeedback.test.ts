import { triggerPattern } from 'react-native-haptic-feedback';

import { CrashRecorder } from '../../dev/standIns/recorders';
import FakeSound from '../../test/support/FakeSound';
import { flushTasks } from '../../test/support/flushTasks';
import { createWarningFeedback } from './warningFeedback';

jest.mock('react-native-sound', () => require('../../test/support/FakeSound'));
jest.mock('react-native-haptic-feedback', () => ({ triggerPattern: jest.fn() }));

beforeEach(() => FakeSound.resetState());

async function playSound() {
  const crashReporter = new CrashRecorder();
  createWarningFeedback(crashReporter).playSound();
  await flushTasks();
  return crashReporter;
}

test('the sound leaves the shared category as the alarm needs it', async () => {
  await playSound();
  expect(FakeSound.category).toEqual({ name: 'Playback', isMixing: true });
});

test('the sound plays once and is then released', async () => {
  await playSound();
  const [sound] = FakeSound.getPlaying();
  sound.onEnd(true);
  expect(sound).toMatchObject({ fileName: 'speed_warning.wav', loopCount: 0, isLoaded: false });
});

test('a missing sound is reported', async () => {
  FakeSound.isFileMissing = true;
  expect((await playSound()).errorCodes).toEqual(['warning_sound_failed']);
});

test("the vibration ignores Android's setting for touch feedback", () => {
  createWarningFeedback(new CrashRecorder()).vibrateOnce();
  expect(triggerPattern.mock.lastCall[1]).toMatchObject({ ignoreAndroidSystemSettings: true });
});

import { Platform, Vibration } from 'react-native';

import { ManualClock } from '../../../dev/standIns/ManualClock';
import FakeSound from '../../../test/support/FakeSound';
import { flushTasks } from '../../../test/support/flushTasks';
import { createAlarmPlayer } from './alarmPlayer';

jest.mock('react-native-sound', () => require('../../../test/support/FakeSound'));

beforeEach(() => {
  FakeSound.resetState();
  jest.spyOn(Vibration, 'vibrate').mockImplementation().mockClear();
});
afterEach(() => jest.restoreAllMocks());

async function startAlarm() {
  const clock = new ManualClock(0);
  const player = createAlarmPlayer(clock);
  const onFailure = jest.fn();
  player.startAlarm(onFailure);
  await flushTasks();
  async function runCheck() {
    clock.advanceTime(2_000);
    await flushTasks();
  }
  return { player, onFailure, runCheck };
}

test.each([
  ['android', 'Alarm'],
  ['ios', 'Playback'],
])('on %s the alarm loops in the mixing category %s', async (platform, name) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await startAlarm();
  expect(FakeSound.getPlaying()).toMatchObject([
    { loopCount: -1, category: { name, isMixing: true } },
  ]);
});

test('playback that has paused restarts on a new player, and is reported', async () => {
  const { onFailure, runCheck } = await startAlarm();
  FakeSound.instances[0].isAudible = false;
  await runCheck();
  expect(FakeSound.getPlaying()).toEqual([FakeSound.instances[1]]);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('playback that continues is not restarted', async () => {
  const { runCheck } = await startAlarm();
  await runCheck();
  expect(FakeSound.instances).toHaveLength(1);
});

test('a sound that failed to load is loaded again', async () => {
  FakeSound.isFileMissing = true;
  const { runCheck } = await startAlarm();
  FakeSound.isFileMissing = false;
  await runCheck();
  expect(FakeSound.getPlaying()).toHaveLength(1);
});

test('the vibration is reissued every 2 s, even without a sound', async () => {
  FakeSound.isFileMissing = true;
  const { runCheck } = await startAlarm();
  await runCheck();
  await runCheck();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(3);
});

test('stopping releases the player, so that iOS cannot restart it', async () => {
  const { player, runCheck } = await startAlarm();
  player.stopAlarm();
  await runCheck();
  expect(FakeSound.instances).toMatchObject([{ isLoaded: false }]);
});

test('an alarm that is stopped while loading never plays', async () => {
  const player = createAlarmPlayer(new ManualClock(0));
  const play = jest.spyOn(FakeSound.prototype, 'play');
  player.startAlarm(jest.fn());
  player.stopAlarm();
  await flushTasks();
  expect(play).not.toHaveBeenCalled();
});

test.each([
  ['ios', 0.7],
  ['android', null],
])('on %s the volume reads as %s', async (platform, expectedVolume) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await createAlarmPlayer(new ManualClock(0)).getVolume()).toBe(expectedVolume);
});

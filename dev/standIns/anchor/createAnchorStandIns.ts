import type { AnchorServices } from '../../../src/services/AnchorServices';
import type { ManualClock } from '../ManualClock';
import { FakeAlarmPlayer } from './FakeAlarmPlayer';
import { FakeBackgroundService } from './FakeBackgroundService';
import { FakeBattery } from './FakeBattery';
import { FakeNotifier } from './FakeNotifier';
import { FakeSystemSettings } from './FakeSystemSettings';

/** Returns a device that is ready to arm: charging, at full volume, with every setting granted. */
export function createAnchorStandIns(clock: ManualClock) {
  return {
    alarmPlayer: new FakeAlarmPlayer(),
    backgroundService: new FakeBackgroundService(),
    battery: new FakeBattery(),
    notifier: new FakeNotifier(clock),
    systemSettings: new FakeSystemSettings(),
  } satisfies AnchorServices;
}

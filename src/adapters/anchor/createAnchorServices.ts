import type { AnchorServices } from '../../services/AnchorServices';
import { systemClock } from '../systemClock';
import { createAlarmPlayer } from './alarmPlayer';
import { createBackgroundService } from './backgroundService';
import { battery } from './battery';
import { createNotifier } from './notifier';
import { systemSettings } from './systemSettings';

export function createAnchorServices(): AnchorServices {
  return {
    alarmPlayer: createAlarmPlayer(systemClock),
    backgroundService: createBackgroundService(systemClock),
    battery,
    notifier: createNotifier(systemClock),
    systemSettings,
  };
}

import type { ReadableStore } from '../../services/ReadableStore';
import { connectAlarmOutput } from './watch/alarmOutput';
import { requestWatchPermissions } from './watch/arming';
import { createBackgroundWork } from './watch/backgroundWork';
import { refreshDeviceStatus } from './watch/deviceMonitor';
import { startFixTracker } from './watch/fixTracker';
import { openSavedState } from './watch/savedState';
import type { WatchDependencies } from './watch/WatchContext';
import { createWatchController, type WatchController } from './watch/watchController';
import { type AnchorWatchView, createViewStore } from './watch/watchView';

export interface AnchorWatch extends ReadableStore<AnchorWatchView>, WatchController {
  /** Shows the system's prompts. Resolves to false if background location is refused. */
  requestPermissions(): Promise<boolean>;
  refreshDeviceStatus(): Promise<void>;
  startAlarmTest(): void;
  endAlarmTest(result: { wasHeard: boolean }): void;
}

/** Restores a saved watch. It waits for the database only, never for a device service. */
export async function openAnchorWatch(dependencies: WatchDependencies): Promise<AnchorWatch> {
  const view = createViewStore();
  const context = { ...dependencies, view };
  const savedState = await openSavedState(context);
  // Registered first, so that the view holds a fix before the rule receives it.
  const stopFixTracker = startFixTracker(context);
  const disconnectAlarmOutput = connectAlarmOutput(context);
  const backgroundWork = createBackgroundWork(context);
  const controller = createWatchController({ ...context, backgroundWork, savedState });

  return {
    ...view,
    ...controller,
    requestPermissions: () => requestWatchPermissions(context),
    refreshDeviceStatus: () => refreshDeviceStatus(context),
    startAlarmTest: () => view.setState({ isTestingAlarm: view.getState().state !== 'alarm' }),
    endAlarmTest({ wasHeard }) {
      view.setState({ isTestingAlarm: false });
      if (wasHeard) {
        view.setState({ hasConfirmedAlarmTest: true });
        savedState.savePreferences();
      }
    },
    dispose() {
      controller.dispose();
      savedState.dispose();
      disconnectAlarmOutput();
      stopFixTracker();
    },
  };
}

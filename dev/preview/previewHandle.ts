import type { LatLon } from '../../contracts/common';
import type { App } from '../../src/app/createApp';
import type { Runtime } from '../../src/app/runtime';
import type { Leg } from '../simulation/simulateLeg';
import type { StandIns } from '../standIns/createStandIns';

/** How the simulator, the browser tests and the screenshots control the app's page. */
export interface PreviewHandle {
  app: App;
  standIns: StandIns;
  /** Throws unless the app has started. */
  getRuntime(): Runtime;
  simulateLeg(leg: Leg): LatLon;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

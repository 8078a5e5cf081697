import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../app/coreRuntime';
import { isInBounds } from '../../geo/bounds';
import type { ReadableStore } from '../../services/ReadableStore';
import type { PositionTracker } from '../position/positionTracker';
import { createLakeContextCache } from './lakeContextCache';
import { applyPosition, INITIAL_MONITOR_STATE, type Situation } from './monitorRules';
import { type AlertSelection, selectAlert } from './selectAlert';
import { createWarningSignaller } from './warningSignaller';

interface ZoneStatus extends AlertSelection {
  situation: Situation;
  /** The latest fix, whatever its quality, lies more than 2 km outside the lake's bounds. */
  isOutsideCoverage: boolean;
  /** Is not stored, so that a forgotten switch cannot silence the next trip's warnings. */
  isEngineOff: boolean;
}

export interface ZoneMonitor extends ReadableStore<ZoneStatus> {
  setEngineOff(isEngineOff: boolean): void;
  dispose(): void;
}

export function createZoneMonitor(
  core: CoreRuntime,
  positionTracker: PositionTracker,
): ZoneMonitor {
  const { services, settingsStore, packStore } = core;
  const getLakeContext = createLakeContextCache();
  const signalWarnings = createWarningSignaller(core);
  let state = INITIAL_MONITOR_STATE;
  const store = createStore<ZoneStatus>(() => ({
    alert: null,
    alertDistanceM: 0,
    situation: state.situation,
    isOutsideCoverage: false,
    isEngineOff: false,
  }));

  function evaluatePosition(baseState = state): void {
    const position = positionTracker.getState();
    const { activity } = settingsStore.getState().settings;
    const { isEngineOff, alert: previousAlert } = store.getState();
    const { content } = packStore.getState().pack;
    const lake = getLakeContext(content, services.clock.getWallTimeMs());
    const previousWarnings = state.warnings;
    state = applyPosition(baseState, position, { ...lake, craft: { activity, isEngineOff } });

    const { alert, alertDistanceM } = selectAlert(state.warnings, activity);
    const isSameAlert = alert?.kind === previousAlert?.kind && alert?.zone === previousAlert?.zone;
    store.setState({
      // An unchanged alert keeps its identity, so that its subscribers do not render at each fix.
      alert: isSameAlert ? previousAlert : alert,
      alertDistanceM,
      situation: state.situation,
      isOutsideCoverage: position.fix !== null && !isInBounds(position.fix, lake.lakeArea),
    });
    signalWarnings(state.warnings, previousWarnings);
  }

  /** The running warnings belong to the previous craft or pack. */
  function restartWarnings(): void {
    evaluatePosition({ ...state, warnings: INITIAL_MONITOR_STATE.warnings });
  }

  const subscriptions = [
    positionTracker.subscribe(() => evaluatePosition()),
    packStore.subscribe(restartWarnings),
    settingsStore.subscribe(({ settings }, previous) => {
      if (settings.activity !== previous.settings.activity) {
        restartWarnings();
      }
    }),
  ];

  return {
    ...store,
    setEngineOff(isEngineOff) {
      store.setState({ isEngineOff });
      restartWarnings();
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

import type { LatLon } from '../../../../contracts/common';
import type { Ring } from '../rules/anchorRule';
import { clampRadius } from '../rules/radius';
import { type ArmingFailure, prepareWatch } from './arming';
import { clearNotifications } from './notifications';
import {
  restoreSession,
  type SessionContext,
  startSession,
  type WatchSession,
} from './watchSession';
import { OFF_VIEW } from './watchView';

/** The commands that change the watch's state. None rejects. */
export interface WatchController {
  /** Resolves to the cause if the watch could not be armed. It shows no prompt. */
  armWatch(ring: Ring): Promise<ArmingFailure | null>;
  /** Corrects the anchor of a running watch. */
  moveAnchor(center: LatLon): void;
  /** Applies to the running watch and to the next one. */
  setRadius(radiusM: number): void;
  silenceAlarm(): void;
  /** Takes effect at once, also during arming. Resolves when the write has settled. */
  stopWatch(): Promise<void>;
  acknowledgeReport(): void;
  /** Ends this process's part in the watch, as termination would. The saved state stays. */
  dispose(): void;
}

/** Drops other fields of `center`, such as those of a fix, and keeps the radius in range. */
function normalizeRing({ center: { lat, lon }, radiusM }: Ring): Ring {
  return { center: { lat, lon }, radiusM: clampRadius(radiusM) };
}

export function createWatchController(context: SessionContext): WatchController {
  const { backgroundWork, savedState, services, view } = context;
  let session: WatchSession | null = null;
  let isArmingCancelled = false;

  function endSession(): void {
    isArmingCancelled = true;
    session?.dispose();
    session = null;
    backgroundWork.stopWork();
  }

  function resetWatch(): Promise<boolean> {
    endSession();
    view.setState(OFF_VIEW);
    clearNotifications(context);
    return savedState.saveWatch(null);
  }

  async function stopWatch(): Promise<void> {
    if (!(await resetWatch())) {
      view.setState({ report: { kind: 'stopNotSaved' } });
    }
  }

  async function armWatch(ring: Ring): Promise<ArmingFailure | null> {
    if (session !== null || view.getState().isArming) {
      return null;
    }
    isArmingCancelled = false;
    view.setState({ isArming: true });
    const result = await prepareWatch(context, normalizeRing(ring));
    if (isArmingCancelled) {
      await stopWatch();
    } else if (result.failure !== null) {
      await resetWatch();
    } else {
      view.setState({ armedAtMs: result.armedAtMs, report: null });
      session = startSession(context, result.state);
    }
    view.setState({ isArming: false });
    return result.failure;
  }

  function changeRing(changes: Partial<Ring>): void {
    const { ring } = view.getState();
    if (ring !== null) {
      session?.dispatchEvent({
        type: 'ring_changed',
        ring: normalizeRing({ ...ring, ...changes }),
      });
    }
  }

  if (savedState.initialWatch === 'unreadable') {
    // The previous process's watchdog stays scheduled until the user has seen the report.
    services.crashReporter.reportError('stored_state_unreadable');
    view.setState({ report: { kind: 'unreadable' } });
  } else if (savedState.initialWatch === null) {
    clearNotifications(context);
  } else {
    session = restoreSession(context, savedState.initialWatch);
  }

  return {
    armWatch,
    stopWatch,
    moveAnchor: (center) => changeRing({ center }),
    setRadius(radiusM) {
      view.setState({ lastRadiusM: clampRadius(radiusM) });
      changeRing({ radiusM });
    },
    silenceAlarm: () => session?.dispatchEvent({ type: 'silenced' }),
    acknowledgeReport() {
      if (view.getState().report?.kind === 'unreadable') {
        void resetWatch();
      }
      view.setState({ report: null });
    },
    dispose: endSession,
  };
}

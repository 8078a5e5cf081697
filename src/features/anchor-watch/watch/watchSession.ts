import { createWatchState, type WatchEvent, type WatchState } from '../rules/anchorRule';
import { startAutosave } from './autosave';
import type { BackgroundWork } from './backgroundWork';
import { startDeviceMonitor } from './deviceMonitor';
import { startRuleRunner } from './ruleRunner';
import type { SavedState, SavedWatch } from './savedState';
import { startSupervisor } from './supervisor';
import type { WatchContext } from './WatchContext';
import { startWatchdog } from './watchdog';

export interface SessionContext extends WatchContext {
  backgroundWork: BackgroundWork;
  savedState: SavedState;
}

/** Everything that runs between arming and stopping. */
export interface WatchSession {
  dispatchEvent(event: WatchEvent): void;
  /** Reports that nothing was watched since the wall-clock time `startMs`, and resumes. */
  recoverFromGap(startMs: number): void;
  dispose(): void;
}

export function startSession(context: SessionContext, initialState: WatchState): WatchSession {
  const { backgroundWork, savedState, services, view } = context;
  const { dispatchEvent, dispose: stopRuleRunner } = startRuleRunner(context, initialState);
  dispatchEvent({ type: 'timeout' });
  const supervisor = startSupervisor(context, backgroundWork, dispatchEvent);

  function recoverFromGap(gapStartMs: number): void {
    const { report } = view.getState();
    const startMs = report?.kind === 'gap' ? report.startMs : gapStartMs;
    view.setState({ report: { kind: 'gap', startMs, endMs: services.clock.getWallTimeMs() } });
    supervisor.interruptWatch();
  }

  const cleanups = [
    stopRuleRunner,
    supervisor.dispose,
    startAutosave(context, savedState),
    startDeviceMonitor(context),
    startWatchdog(context, recoverFromGap),
  ];
  return { dispatchEvent, recoverFromGap, dispose: () => cleanups.forEach((cleanup) => cleanup()) };
}

/** Continues the watch of a terminated process. It waits for no device service. */
export function restoreSession(context: SessionContext, watch: SavedWatch): WatchSession {
  const { ring, alarmReason, armedAtMs, lastDistanceM, watchedUntilMs } = watch;
  context.view.setState({ armedAtMs, lastDistanceM });
  const nowMs = context.services.clock.getMonotonicTimeMs();
  const session = startSession(context, {
    ...createWatchState(ring, nowMs),
    interruptedAtMs: nowMs,
    // That alarm returns by itself if this launch cannot resume either.
    alarmReason: alarmReason === 'interrupted' ? null : alarmReason,
  });
  session.recoverFromGap(watchedUntilMs);
  return session;
}

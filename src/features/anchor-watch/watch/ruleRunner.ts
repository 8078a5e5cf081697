import { calculateDistanceM } from '../../../geo/sphere';
import type { CancelTimer } from '../../../services/Clock';
import {
  getNextTimeoutMs,
  reduceWatch,
  type WatchEvent,
  type WatchState,
} from '../rules/anchorRule';
import { extendTrack } from '../rules/swingTrack';
import type { WatchContext } from './WatchContext';
import type { AnchorWatchView } from './watchView';

export interface RuleRunner {
  dispatchEvent(event: WatchEvent): void;
  dispose(): void;
}

function deriveView(view: AnchorWatchView, state: WatchState, event: WatchEvent): AnchorWatchView {
  const { ring, alarmReason } = state;
  const { usableFix, track } = view;
  const silenceEndsMs = Object.values(state.silencedUntilMs);
  const hasNewPoint = event.type === 'fix' && event.fix.isUsable;
  return {
    ...view,
    state: alarmReason === null ? 'armed' : 'alarm',
    ring,
    alarmReason,
    lastDistanceM: usableFix ? calculateDistanceM(ring.center, usableFix) : view.lastDistanceM,
    silencedUntilMs: silenceEndsMs.length > 0 ? Math.max(...silenceEndsMs) : null,
    isInterrupted: state.interruptedAtMs !== null,
    // A real alarm ends a test, so that silencing it leaves no sound playing.
    isTestingAlarm: view.isTestingAlarm && alarmReason === null,
    track: hasNewPoint ? extendTrack(track, event.fix, state.outsideFixCount) : track,
  };
}

/** Feeds fixes and timeouts to the anchor rule, and publishes each result in the view. */
export function startRuleRunner(context: WatchContext, initialState: WatchState): RuleRunner {
  const { locationFeed, services, view } = context;
  let state = initialState;
  let cancelTimeout: CancelTimer | null = null;

  function dispatchEvent(event: WatchEvent): void {
    const nowMs = services.clock.getMonotonicTimeMs();
    state = reduceWatch(state, event, nowMs);
    const delayMs = getNextTimeoutMs(state, nowMs) - nowMs;
    cancelTimeout?.();
    cancelTimeout = Number.isFinite(delayMs)
      ? services.clock.startTimeout(() => dispatchEvent({ type: 'timeout' }), delayMs)
      : null;
    // This comes last, because a subscriber may dispatch again.
    view.setState(deriveView(view.getState(), state, event), true);
  }

  const removeFixListener = locationFeed.addListener((fix) => dispatchEvent({ type: 'fix', fix }));
  return {
    dispatchEvent,
    dispose() {
      removeFixListener();
      cancelTimeout?.();
    },
  };
}

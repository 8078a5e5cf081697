import { setImmediate } from 'node:timers/promises';

import type { AlarmReason, Ring } from '../../src/features/anchor-watch/rules/anchorRule';
import type { RawFix } from '../../src/services/LocationSource';
import { startReplayWatch } from './startReplayWatch';

const MAX_DURATION_DAYS = 14;
const DAY_MS = 86_400_000;

interface ReplayAlarm {
  reason: AlarmReason;
  /** The zero-based data row that was delivered last. */
  fixIndex: number;
}

/** One corrupt timestamp could otherwise make the replay simulate years. */
function assertDurationInLimit(fixes: RawFix[]): void {
  let durationMs = 0;
  for (const [fixIndex, { timestampMs }] of fixes.entries()) {
    durationMs += Math.max(0, timestampMs - (fixes[fixIndex - 1]?.timestampMs ?? timestampMs));
    if (durationMs > MAX_DURATION_DAYS * DAY_MS) {
      throw new Error(
        `The track exceeds ${MAX_DURATION_DAYS} days at fix index ${fixIndex} (timestamp_ms ${timestampMs})`,
      );
    }
  }
}

/** Replays `fixes` through an armed anchor watch, and silences each alarm at once. */
export async function replayTrack(fixes: RawFix[], ring: Ring): Promise<ReplayAlarm[]> {
  assertDurationInLimit(fixes);
  const replay = await startReplayWatch(ring, fixes[0]?.timestampMs ?? 0);
  const alarms: ReplayAlarm[] = [];
  let fixIndex = -1;
  replay.watch.subscribe(({ alarmReason }) => {
    if (alarmReason !== null) {
      alarms.push({ reason: alarmReason, fixIndex });
      replay.watch.silenceAlarm();
    }
  });

  for (const fix of fixes) {
    replay.advanceToFix(fix);
    fixIndex += 1;
    replay.services.locationSource.emitFix(fix);
    // Database writes settle between fixes, as on a phone.
    await setImmediate();
  }
  await replay.closeWatch();
  return alarms;
}

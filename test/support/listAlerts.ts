import { applyFix, INITIAL_TRACKING_STATE } from '../../src/features/position/positionRules';
import { createLakeContextCache } from '../../src/features/zones/lakeContextCache';
import { applyPosition, INITIAL_MONITOR_STATE } from '../../src/features/zones/monitorRules';
import { selectAlert } from '../../src/features/zones/selectAlert';

const SUMMER_NOON_MS = Date.parse('2026-07-06T10:00:00Z');
const MOTOR_BOAT = { activity: 'motor', isEngineOff: false };

/** Runs one fix a second through the position and zone rules, and returns the alert at each. */
export function listAlerts(content, rawFixes) {
  const context = { ...createLakeContextCache()(content, SUMMER_NOON_MS), craft: MOTOR_BOAT };
  let tracking = INITIAL_TRACKING_STATE;
  let monitor = INITIAL_MONITOR_STATE;
  return rawFixes.map((rawFix, elapsedS) => {
    const timeMs = elapsedS * 1_000;
    const fix = { ...rawFix, timestampMs: timeMs, receivedAtMs: timeMs, isUsable: true };
    tracking = applyFix(tracking, fix, 'negative');
    monitor = applyPosition(monitor, tracking.position, context);
    return selectAlert(monitor.warnings, MOTOR_BOAT.activity).alert;
  });
}

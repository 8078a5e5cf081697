import fc from 'fast-check';

import { startReplayWatch } from '../../../../dev/replay/startReplayWatch';
import { getPositionAt, RING } from '../../../../test/support/anchorWatch';

const LIMIT_MS = 60_000;
const SAMPLE_INTERVAL_MS = 500;

const eventArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('fixes'),
      fixCount: fc.integer({ min: 1, max: 4 }),
      distanceM: fc.constantFrom(0.5, 34.5, 35.5, 70.5, 9_000.5),
      accuracyM: fc.constantFrom(5, 5, 50, 51, 500),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('wait'), stepCount: fc.nat(150) }) },
  { weight: 3, arbitrary: fc.constant({ type: 'silence' }) },
  fc.record({ type: fc.constant('radius'), radiusM: fc.constantFrom(10, 30, 200) }),
  fc.record({ type: fc.constant('jump'), jumpMs: fc.constantFrom(-3_600_000, 3_600_000) }),
  fc.record({
    type: fc.constantFrom('foreground', 'permission', 'disk', 'test'),
    isOn: fc.boolean(),
  }),
);

/** Runs `events` on the whole watch, beside a model that knows only the requirement. */
async function checkEvents(events) {
  const { watch, services, closeWatch } = await startReplayWatch(RING, Date.UTC(2026, 6, 6));
  const { clock, locationSource } = services;
  const silencedAtMs = { dragging: -Infinity, gps_lost: -Infinity };
  let [radiusM, outsideFixCount, usableFixAtMs, timestampMs] = [RING.radiusM, 0, 0, 0];

  function expectSoundWhenDue() {
    const nowMs = clock.getMonotonicTimeMs();
    const isDue = (reason) => nowMs - silencedAtMs[reason] >= LIMIT_MS;
    const isGpsLost = nowMs - usableFixAtMs >= LIMIT_MS && isDue('gps_lost');
    const isDragging = outsideFixCount >= 3 && isDue('dragging');
    if (isGpsLost || isDragging) {
      expect([watch.getState().state, services.anchor.alarmPlayer.isSounding]).toEqual([
        'alarm',
        true,
      ]);
    }
  }

  function repeatStep(stepCount, runStep = () => {}) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      clock.advanceTime(SAMPLE_INTERVAL_MS);
      runStep();
      expectSoundWhenDue();
    }
  }

  function deliverFix({ distanceM, accuracyM }) {
    timestampMs += 1;
    locationSource.emitFix({ ...getPositionAt(distanceM), timestampMs, accuracyM });
    // A resubscription drops its first fix, so the model counts only what reached the watch.
    if (accuracyM <= 50 && watch.getState().latestFix.timestampMs === timestampMs) {
      usableFixAtMs = clock.getMonotonicTimeMs();
      outsideFixCount = distanceM > radiusM + accuracyM ? outsideFixCount + 1 : 0;
    }
  }

  const handlers = {
    fixes: (event) => repeatStep(event.fixCount, () => deliverFix(event)),
    wait: ({ stepCount }) => repeatStep(stepCount),
    silence() {
      silencedAtMs[watch.getState().alarmReason] = clock.getMonotonicTimeMs();
      watch.silenceAlarm();
    },
    radius(event) {
      [radiusM, outsideFixCount] = [event.radiusM, 0];
      watch.setRadius(radiusM);
    },
    jump: ({ jumpMs }) => clock.setWallTime(clock.getWallTimeMs() + jumpMs),
    foreground: ({ isOn }) => services.appLifecycle.setState({ isForeground: isOn }),
    permission: ({ isOn }) => (services.locationPermissions.status.isBackgroundGranted = isOn),
    disk: ({ isOn }) => (services.databaseStorage.isDiskFull = isOn),
    test: ({ isOn }) => (isOn ? watch.startAlarmTest() : watch.endAlarmTest({ wasHeard: true })),
  };

  try {
    for (const event of events) {
      handlers[event.type](event);
      expectSoundWhenDue();
      await new Promise((resolve) => setImmediate(resolve));
      expectSoundWhenDue();
    }
  } finally {
    services.databaseStorage.isDiskFull = false;
    await closeWatch();
  }
}

test('no sequence of events leaves the watch silent when an alarm is due', async () => {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(eventsArbitrary, checkEvents), { seed: 30, numRuns: 150 });
});

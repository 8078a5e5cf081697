import { createPosition } from '../../../test/support/createTestZone';
import { applyFix, INITIAL_TRACKING_STATE } from './positionRules';

/** Applies one fix a second, unless `timeS` is given. `eastM` is the position. */
function trackFixes(samples, convention = 'negative') {
  const fixes = samples.map(({ eastM = 0, timeS, accuracyM = 5, ...fields }, index) => ({
    ...createPosition(eastM, 0),
    timestampMs: (timeS ?? index) * 1_000,
    receivedAtMs: (timeS ?? index) * 1_000,
    accuracyM,
    isUsable: accuracyM <= 50,
    speedMps: -1,
    headingDeg: -1,
    ...fields,
  }));
  return fixes.reduce((state, fix) => applyFix(state, fix, convention), INITIAL_TRACKING_STATE)
    .position;
}

function createZeroSpeedRun(stepM, fixCount) {
  return Array.from({ length: fixCount }, (_, index) => ({
    eastM: index * stepM,
    speedMps: 0,
    headingDeg: 0,
  }));
}

describe('smoothing', () => {
  test.each([
    [[5], 5],
    [[2, 51], 2],
    [[2, 51, 3], 3],
    [[9, 9, 9, 2, 2], 2],
  ])('reported speeds of %j m/s give %d m/s', (speedsMps, expectedMps) => {
    expect(trackFixes(speedsMps.map((speedMps) => ({ speedMps }))).speedMps).toBe(expectedMps);
  });

  test('a poor fix hides the speed', () => {
    const position = trackFixes([{ speedMps: 5 }, { speedMps: 5, accuracyM: 51 }]);
    expect(position).toMatchObject({ quality: 'poor', speedMps: null, isUnderWay: false });
  });

  test('the speed of a poor fix is not a sample', () => {
    const poorFix = { speedMps: 1, accuracyM: 51 };
    expect(trackFixes([poorFix, poorFix, { speedMps: 5 }]).speedMps).toBe(5);
  });

  test.each([
    [10, 1],
    [10.001, 5],
  ])('after a gap of %d s the speed is %d m/s', (gapS, expectedMps) => {
    expect(trackFixes([{ speedMps: 1 }, { speedMps: 5, timeS: gapS }]).speedMps).toBe(expectedMps);
  });
});

describe('a missing speed', () => {
  test('is unknown at the first fix', () => {
    expect(trackFixes([{}]).speedMps).toBeNull();
  });

  test.each([-1, NaN])('of %d is derived from the last two fixes', (speedMps) => {
    const position = trackFixes([{ speedMps }, { speedMps, eastM: 8, timeS: 2 }]);
    expect(position.speedMps).toBeCloseTo(4);
  });

  test.each([
    [41, expect.closeTo(41)],
    [42, null],
  ])('is discarded above 150 km/h: a step of %d m', (eastM, expectedMps) => {
    expect(trackFixes([{}, { eastM }]).speedMps).toEqual(expectedMps);
  });

  test('is not derived across a timestamp that steps backwards', () => {
    expect(trackFixes([{}, { eastM: 4, timestampMs: -1_000 }]).speedMps).toBeNull();
  });
});

describe('a reported speed of 0', () => {
  test.each([
    [2.1, 2.1],
    [1.9, 0],
  ])('on Android, moving at %d m/s with 5 m accuracy, gives %d m/s', (stepM, expectedMps) => {
    expect(trackFixes(createZeroSpeedRun(stepM, 8), 'zero').speedMps).toBeCloseTo(expectedMps);
  });

  test('on Android is accepted until a fix is 5 s old', () => {
    expect(trackFixes(createZeroSpeedRun(10, 5), 'zero').speedMps).toBe(0);
  });

  test('on iOS is always accepted', () => {
    expect(trackFixes(createZeroSpeedRun(10, 8), 'negative').speedMps).toBe(0);
  });
});

describe('the heading', () => {
  test.each([
    [1.9, 90],
    [2.1, 200],
  ])('at %d km/h is %d°', (speedKmh, expectedDeg) => {
    const slowFix = { speedMps: speedKmh / 3.6, headingDeg: 200 };
    const position = trackFixes([{ speedMps: 5, headingDeg: 90 }, slowFix, slowFix]);
    expect(position.headingDeg).toBe(expectedDeg);
  });

  test('ignores the first fix at rest, while the smoothed speed still lags', () => {
    const movingFix = { speedMps: 5, headingDeg: 90 };
    expect(trackFixes([movingFix, movingFix, { speedMps: 0, headingDeg: 200 }]).headingDeg).toBe(
      90,
    );
  });

  test('is unknown until the vessel has moved', () => {
    expect(trackFixes([{ speedMps: 0, headingDeg: 200 }]).headingDeg).toBeNull();
  });

  test('is derived when Android reports 0', () => {
    expect(trackFixes(createZeroSpeedRun(10, 8), 'zero').headingDeg).toBeCloseTo(90, 1);
  });
});

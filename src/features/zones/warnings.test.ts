import { simulateLeg } from '../../../dev/simulation/simulateLeg';
import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { readTestPack } from '../../../test/support/readTestPack';
import { describeSeededCourses } from '../../../test/support/seededCourses';
import { startTestMonitor } from '../../../test/support/startTestMonitor';
import { calculateDestination } from '../../geo/sphere';
import { getLakeIndex } from './lakeIndex';

const { breitenacherried, harderband, isletenLawn, openWater } = ZONE_POSITIONS;
const content = readTestPack();

/** Returns the position `distanceM` before the point where the line from `from` enters the zone. */
function findPositionBefore(zoneId, from, headingDeg, distanceM) {
  const lengthM = 3_000;
  const { fraction } = getLakeIndex(content)
    .zones.findCrossings(from, calculateDestination(from, headingDeg, lengthM))
    .find(({ item }) => item.id === zoneId);
  return calculateDestination(from, headingDeg, fraction * lengthM - distanceM);
}

function approachShore(distanceM, speedKmh, durationS) {
  const from = findPositionBefore('outer-shore-zone', openWater, 180, distanceM);
  return { from, headingDeg: 180, speedKmh, durationS };
}

function approachArea(zoneId, center, headingDeg, distanceM) {
  const offshore = calculateDestination(center, headingDeg, -400);
  const from = findPositionBefore(zoneId, offshore, headingDeg, distanceM);
  return { from, headingDeg, speedKmh: 7.2 };
}

describeSeededCourses(content);

describe('the advance warning', () => {
  test.each([
    [10.5, ['advance_warning']],
    [9.5, []],
  ])('of a speed zone at %d km/h', async (speedKmh, expectedKinds) => {
    const { device, alertKinds } = await startTestMonitor();
    simulateLeg(device, approachShore(30, speedKmh, 2));
    expect(alertKinds).toEqual(expectedKinds);
  });

  test('leads into the speed warning without a gap', async () => {
    const { device, alertKinds } = await startTestMonitor();
    simulateLeg(device, approachShore(100, 18, 30));
    expect(alertKinds).toEqual(['advance_warning', 'speeding']);
  });

  test('does not return after the speed warning', async () => {
    const { device, alertKinds } = await startTestMonitor();
    const from = simulateLeg(device, approachShore(100, 18, 26));
    simulateLeg(device, { from, headingDeg: 180, speedKmh: 8, durationS: 6 });
    expect(alertKinds).toEqual(['advance_warning', 'speeding', null]);
  });

  test('neither sounds nor vibrates', async () => {
    const { device } = await startTestMonitor();
    simulateLeg(device, approachShore(100, 18, 15));
    expect(device.warningFeedback).toEqual({ vibrationCount: 0, soundCount: 0 });
  });

  test.each([
    [3, 'advance_warning'],
    [4, null],
  ])('%d s after the first fix on a new course is %s', async (durationS, expectedKind) => {
    const { device, getAlertKind } = await startTestMonitor();
    const from = simulateLeg(device, approachShore(70, 18, 1));
    simulateLeg(device, { from, headingDeg: 0, speedKmh: 18, durationS });
    expect(getAlertKind()).toBe(expectedKind);
  });

  test('does not flicker when fixes alternate across a boundary', async () => {
    const { device, alertKinds } = await startTestMonitor();
    simulateLeg(device, approachShore(30, 18, 1));
    for (let fixIndex = 0; fixIndex < 60; fixIndex += 1) {
      const leg = approachShore(fixIndex % 4 === 0 ? -5 : 8, 18, 0);
      simulateLeg(device, { ...leg, headingDeg: 0 });
    }
    expect(alertKinds).toEqual(['advance_warning']);
  });

  test('does not report the zone as reached when the boat turns away 15 m before it', async () => {
    const { device, zoneMonitor } = await startTestMonitor();
    const approach = approachShore(15, 18, 0);
    simulateLeg(device, approach);
    simulateLeg(device, { ...approach, headingDeg: 0 });
    expect(zoneMonitor.getState().alertDistanceM).toBeCloseTo(15, 0);
  });

  test('reports the zone as reached once the boat is inside', async () => {
    const { device, zoneMonitor } = await startTestMonitor();
    simulateLeg(device, approachShore(12, 50, 1));
    expect(zoneMonitor.getState()).toMatchObject({
      alert: { kind: 'advance_warning' },
      alertDistanceM: 0,
    });
  });

  test('of a speed zone is not given to a windsurfer', async () => {
    const { device, alertKinds } = await startTestMonitor({ activity: 'windsurf' });
    simulateLeg(device, approachShore(100, 30, 20));
    expect(alertKinds).toEqual([]);
  });

  test.each([
    ['harderband', harderband, 230],
    ['breitenacherried', breitenacherried, 90],
  ])('of the area %s is given at paddling speed', async (zoneId, center, headingDeg) => {
    const { device, zoneMonitor } = await startTestMonitor({ activity: 'paddle' });
    simulateLeg(device, approachArea(zoneId, center, headingDeg, 30));
    expect(zoneMonitor.getState()).toMatchObject({
      alert: { kind: 'advance_warning', zone: { id: zoneId } },
      alertDistanceM: expect.closeTo(30, 0),
    });
  });
});

describe('the closed-area notice', () => {
  test('stays inside the area, and entry vibrates once without sound', async () => {
    const { device, alertKinds } = await startTestMonitor();
    const approach = approachArea('harderband', harderband, 230, 30);
    simulateLeg(device, {
      from: simulateLeg(device, { ...approach, durationS: 30 }),
      durationS: 130,
    });
    expect(alertKinds).toEqual(['advance_warning', 'closed_area']);
    expect(device.warningFeedback).toEqual({ vibrationCount: 1, soundCount: 0 });
  });

  test.each([
    [19, 'closed_area'],
    [40, null],
  ])('%d m outside the area again is %s', async (distanceM, expectedKind) => {
    const { device, getAlertKind } = await startTestMonitor();
    simulateLeg(device, { from: harderband });
    const { from } = approachArea('harderband', harderband, 230, distanceM);
    simulateLeg(device, { from, durationS: 10 });
    expect(getAlertKind()).toBe(expectedKind);
  });

  test('does not vibrate again after a short loss of the fix', async () => {
    const { device, alertKinds } = await startTestMonitor();
    simulateLeg(device, { from: harderband });
    device.clock.advanceTime(20_000);
    simulateLeg(device, { from: harderband });
    expect(alertKinds).toEqual(['closed_area', null, 'closed_area']);
    expect(device.warningFeedback.vibrationCount).toBe(1);
  });

  test.each([
    ['2026-07-06T10:00:00Z', 'closed_area'],
    ['2026-10-06T10:00:00Z', null],
  ])('of a summer closure at %s is %s', async (time, expectedKind) => {
    const { device, getAlertKind } = await startTestMonitor({}, createTestDevice({ time }));
    simulateLeg(device, { from: isletenLawn });
    expect(getAlertKind()).toBe(expectedKind);
  });

  test('is not given on the shore beside the area', async () => {
    const { device, zoneMonitor } = await startTestMonitor();
    const inland = calculateDestination(harderband, 230, 300);
    const [{ fraction }] = getLakeIndex(content).water.findCrossings(harderband, inland);
    simulateLeg(device, { from: calculateDestination(harderband, 230, fraction * 300 + 10) });
    expect(zoneMonitor.getState()).toMatchObject({
      alert: null,
      situation: { rules: expect.arrayContaining([expect.objectContaining({ kind: 'closed' })]) },
    });
  });

  test('is not given to a passenger', async () => {
    const { device, alertKinds } = await startTestMonitor({ activity: 'passenger' });
    simulateLeg(device, { from: harderband });
    expect(alertKinds).toEqual([]);
  });
});

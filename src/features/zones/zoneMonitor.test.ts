import { simulateLeg } from '../../../dev/simulation/simulateLeg';
import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { startTestMonitor } from '../../../test/support/startTestMonitor';
import { calculateDestination } from '../../geo/sphere';
import { DEFAULT_SETTINGS } from '../settings/settings';

const { lucerneBay, openWater, rigi, zurich } = ZONE_POSITIONS;
const SPEEDING = { from: lucerneBay, speedKmh: 15, headingDeg: 290, durationS: 6 };

test.each([
  ['motor', 'speeding'],
  ['sail', 'speeding'],
  ['wakeboard', 'speeding'],
  ['windsurf', null],
  ['kitesurf', null],
  ['paddle', null],
  ['passenger', null],
])('15 km/h in Lucerne bay gives %s the alert %s', async (activity, expectedKind) => {
  const { device, getAlertKind } = await startTestMonitor({ activity });
  simulateLeg(device, SPEEDING);
  expect(getAlertKind()).toBe(expectedKind);
  expect(device.warningFeedback.vibrationCount).toBe(expectedKind === null ? 0 : 1);
});

test('the guide speed never raises an alert', async () => {
  const { device, alertKinds } = await startTestMonitor();
  simulateLeg(device, { from: openWater, speedKmh: 70, headingDeg: 180, durationS: 20 });
  expect(alertKinds).toEqual([]);
});

test('a hidden layer still warns', async () => {
  const layerVisibility = { ...DEFAULT_SETTINGS.layerVisibility, shore_speed: false };
  const { device, getAlertKind } = await startTestMonitor({ layerVisibility });
  simulateLeg(device, SPEEDING);
  expect(getAlertKind()).toBe('speeding');
});

test('an Android device that always reports speed 0 is warned at 15 km/h', async () => {
  const { device, getAlertKind } = await startTestMonitor();
  device.locationSource.missingValueConvention = 'zero';
  for (let elapsedS = 0; elapsedS <= 11; elapsedS += 1) {
    simulateLeg(device, { from: calculateDestination(lucerneBay, 290, (elapsedS * 15) / 3.6) });
  }
  expect(getAlertKind()).toBe('speeding');
});

describe('sound and vibration', () => {
  test.each([
    [64, 1],
    [65, 2],
  ])('speeding for %d s signals %d times', async (durationS, signalCount) => {
    const { device } = await startTestMonitor();
    simulateLeg(device, { ...SPEEDING, durationS });
    expect(device.warningFeedback).toEqual({
      vibrationCount: signalCount,
      soundCount: signalCount,
    });
  });

  test('a second warning within a minute shows the banner without a signal', async () => {
    const { device, alertKinds } = await startTestMonitor();
    [15, 8, 15].forEach((speedKmh) => simulateLeg(device, { ...SPEEDING, speedKmh }));
    expect(alertKinds).toEqual(['speeding', null, 'speeding']);
    expect(device.warningFeedback).toEqual({ vibrationCount: 1, soundCount: 1 });
  });

  test.each([
    [{ warnSound: false }, { vibrationCount: 1, soundCount: 0 }],
    [{ warnVibrate: false }, { vibrationCount: 0, soundCount: 1 }],
  ])('follow the setting %j', async (settings, expectedCounts) => {
    const { device } = await startTestMonitor(settings);
    simulateLeg(device, SPEEDING);
    expect(device.warningFeedback).toEqual(expectedCounts);
  });
});

describe('a change of craft', () => {
  test('to paddle ends the warning at once', async () => {
    const { device, settingsStore, getAlertKind } = await startTestMonitor();
    simulateLeg(device, SPEEDING);
    await settingsStore.updateSettings({ activity: 'paddle' });
    expect(getAlertKind()).toBeNull();
  });

  test.each([
    ['sail', null],
    ['motor', 'speeding'],
  ])('to engine off gives %s the alert %s', async (activity, expectedKind) => {
    const { device, zoneMonitor, getAlertKind } = await startTestMonitor({ activity });
    zoneMonitor.setEngineOff(true);
    simulateLeg(device, SPEEDING);
    expect(getAlertKind()).toBe(expectedKind);
  });

  test('to engine off does not survive a restart', async () => {
    const { device, zoneMonitor, stopRuntime } = await startTestMonitor({ activity: 'sail' });
    zoneMonitor.setEngineOff(true);
    await stopRuntime();
    const restarted = await startTestMonitor({}, device);
    simulateLeg(device, SPEEDING);
    expect(restarted.getAlertKind()).toBe('speeding');
  });
});

describe('without a good fix', () => {
  test.each([
    [4, 'speeding'],
    [5, null],
  ])('%d s of poor fixes leave the alert %s', async (durationS, expectedKind) => {
    const { device, getAlertKind } = await startTestMonitor();
    simulateLeg(device, SPEEDING);
    simulateLeg(device, { ...SPEEDING, accuracyM: 80, durationS });
    expect(getAlertKind()).toBe(expectedKind);
  });

  test('a poor fix every 4 s does not keep the warning from starting', async () => {
    const { device, getAlertKind } = await startTestMonitor();
    for (const accuracyM of [5, 5, 5, 80, 5, 5, 5, 80]) {
      simulateLeg(device, { ...SPEEDING, accuracyM, durationS: 0 });
    }
    expect(getAlertKind()).toBe('speeding');
  });

  test('a stale fix ends the warning and the rules', async () => {
    const { device, zoneMonitor } = await startTestMonitor();
    simulateLeg(device, SPEEDING);
    device.clock.advanceTime(10_001);
    expect(zoneMonitor.getState()).toMatchObject({
      alert: null,
      situation: { kind: 'no_position' },
    });
  });
});

test.each([
  ['on land', rigi],
  ['outside coverage', zurich],
])('one outlier %s does not interrupt the warning of a fast boat', async (_name, outlier) => {
  const { device, alertKinds } = await startTestMonitor();
  const leg = { ...SPEEDING, speedKmh: 35 };
  const from = simulateLeg(device, leg);
  simulateLeg(device, { ...leg, from: outlier, durationS: 0 });
  simulateLeg(device, { ...leg, from });
  expect(alertKinds).toEqual(['speeding']);
});

test('a train on land gets no alert and no rules', async () => {
  const { device, zoneMonitor, alertKinds } = await startTestMonitor();
  simulateLeg(device, { from: rigi, speedKmh: 80, durationS: 10 });
  expect(alertKinds).toEqual([]);
  expect(zoneMonitor.getState().situation.kind).toBe('on_land');
});

test('a car on the Acheregg bridge gets no alert', async () => {
  const { device, alertKinds } = await startTestMonitor();
  const lopper = { lat: 46.9782, lon: 8.3305 };
  simulateLeg(device, { from: lopper, speedKmh: 80, headingDeg: 100, durationS: 25 });
  expect(alertKinds).toEqual([]);
});

test.each([
  ['Zurich', true, zurich],
  ['the Rigi', false, rigi],
])('%s is outside coverage: %s', async (_name, isExpected, from) => {
  const { device, zoneMonitor } = await startTestMonitor();
  simulateLeg(device, { from });
  expect(zoneMonitor.getState().isOutsideCoverage).toBe(isExpected);
});

test("a new pack's zones apply at once", async () => {
  const { device, packStore, zoneMonitor } = await startTestMonitor();
  simulateLeg(device, SPEEDING);
  const { pack } = packStore.getState();
  packStore.setState({ pack: { ...pack, content: { ...pack.content, zones: [] } } });
  expect(zoneMonitor.getState()).toMatchObject({ alert: null, situation: { zones: [] } });
});

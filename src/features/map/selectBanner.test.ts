import { selectBanner } from './selectBanner';

const NORMAL = {
  zoneAlertKind: null,
  hasOverboardMark: false,
  locationAccess: 'precise',
  fixQuality: 'good',
  isOutsideCoverage: false,
};

test('no banner shows in normal conditions', () => {
  expect(selectBanner(NORMAL)).toBeNull();
});

test.each([
  ['speeding outranks overboard', { zoneAlertKind: 'speeding', hasOverboardMark: true }, 'zone'],
  [
    'overboard outranks a closed area',
    { zoneAlertKind: 'closed_area', hasOverboardMark: true },
    'overboard',
  ],
  [
    'an advance warning outranks the permission',
    { zoneAlertKind: 'advance_warning', locationAccess: 'approximate' },
    'zone',
  ],
  [
    'the permission outranks coverage',
    { locationAccess: 'approximate', isOutsideCoverage: true },
    'permission',
  ],
  ['a poor fix outranks coverage', { fixQuality: 'poor', isOutsideCoverage: true }, null],
  ['coverage shows when nothing else does', { isOutsideCoverage: true }, 'coverage'],
])('%s', (_title, conditions, expectedBanner) => {
  expect(selectBanner({ ...NORMAL, ...conditions })).toBe(expectedBanner);
});

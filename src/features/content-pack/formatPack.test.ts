import { formatPackVersion } from './formatPack';

test('a build time is formatted as a date and a time', () => {
  expect(formatPackVersion(20260702143005)).toBe('2026.07.02-1430');
});

test('another version is shown as it is', () => {
  expect(formatPackVersion(3)).toBe('3');
});

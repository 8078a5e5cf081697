import { formatDuration } from './formatDuration';

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [61, '1 h\u00a01 min'],
])('%d minutes read "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});

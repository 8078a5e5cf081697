import { formatSourceDate } from './formatSourceDate';

test.each([
  ['2019', 'en', '2019'],
  ['2021-07', 'en', 'July 2021'],
  ['2021-07', 'de', 'Juli 2021'],
  ['2022-01-01', 'en', '1\u00a0Jan 2022'],
])('formats %s in %s as %s', (date, language, expectedText) => {
  expect(formatSourceDate(date, language)).toBe(expectedText);
});

import fc from 'fast-check';

import { formatDecimalDegrees, formatLv95, formatWgs84 } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';
import { calculateDistanceM } from './sphere';

/** The west end of the Rütli line, which the law gives as LV03 687875/202000. */
const RUETLI = { lat: 46.96326, lon: 8.59327 };

test.each([
  '46.96326, 8.59327',
  '46.96326,8.59327',
  '46.96326 8.59327',
  '(46.96326, 8.59327)',
  '46,96326 8,59327',
  '46,96326, 8,59327',
  '46,96326; 8,59327',
  '8.59327, 46.96326',
  '46.96326° N, 8.59327° E',
  "46°57.796'N 8°35.596'E",
  'N 46° 57,796′ O 008° 35,596′',
  'e 8 35.596 n 46 57.796',
  '46°57’47.7”N 8°35’35.8”E',
  "2'687'875 / 1'202'000",
  '2’687’875.0, 1’202’000.0',
  '2 687 875 1 202 000',
  '2.687.875 / 1.202.000',
  '2687875,1202000',
  'E 2687875 N 1202000',
  '1202000 2687875',
  '687875/202000',
  '687 875 / 202 000',
])('reads %s', (text) => {
  expect(calculateDistanceM(parseCoordinates(text), RUETLI)).toBeLessThan(3);
});

test.each([
  '',
  'Rütli',
  '46.96326',
  '46.96 8.59 12',
  "46°61.0'N 8°35.5'E",
  "46.5°30'N 8.5°30'E",
  '146.9, 95.5',
  '46.96 near 8.59',
])('refuses "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('south and west are negative', () => {
  expect(parseCoordinates('46.5 S 8.5 W')).toEqual({ lat: -46.5, lon: -8.5 });
});

test('LV95 is formatted with spaces between the thousands', () => {
  expect(formatLv95(RUETLI)).toMatch(/^2\u00A0687\u00A087\d \/ 1\u00A020[12]\u00A0\d{3}$/);
});

test.each([formatDecimalDegrees, formatWgs84, formatLv95])(
  'reads back what %p writes, anywhere on the lake',
  (formatPosition) => {
    const positions = fc.record({
      lat: fc.double({ min: 46.85, max: 47.12, noNaN: true }),
      lon: fc.double({ min: 8.2, max: 8.7, noNaN: true }),
    });
    fc.assert(
      fc.property(
        positions,
        (position) => calculateDistanceM(parseCoordinates(formatPosition(position)), position) < 1,
      ),
      { seed: 1 },
    );
  },
);

import { unproject } from 'swissgrid';

import type { LatLon } from '../../contracts/common';

/** Six digits in LV03 or seven in LV95, with optional thousands separators and decimals. */
const SWISS_NUMBER = /(?:[12]['., ]?)?\d{3}[', .]?\d{3}(?:[.,]\d{1,3}(?!\d))?/.source;
const SWISS_PAIR = new RegExp(
  `^[ENXY=: ]*(${SWISS_NUMBER})[ENXYM=:,;/ ]+(${SWISS_NUMBER})[ENM ]*$`,
);
const LV95_FALSE_ORIGIN = { east: 2_000_000, north: 1_000_000 };

const DECIMAL_NUMBER = /-?\d+(?:[.,]\d+)?/g;
/** What may stand between the numbers. `O` is the German letter for east. */
const DEGREE_NOTATION = /^[NSEOW°'",;:/() ]*$/;

function parseSwissNumber(text: string): number {
  const [, whole = '', fraction = '0'] = /^(\d(?:\D?\d){5,6})(?:\D(\d+))?$/.exec(text) ?? [];
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

function parseSwissGrid(text: string): LatLon | null {
  const [, firstText, secondText] = SWISS_PAIR.exec(text) ?? [];
  if (firstText === undefined || secondText === undefined) {
    return null;
  }
  // Everywhere in Switzerland the east value is the larger one.
  const values = [parseSwissNumber(firstText), parseSwissNumber(secondText)];
  const east = Math.max(...values);
  const north = Math.min(...values);
  const isLv03 = east < LV95_FALSE_ORIGIN.north;
  const [lon, lat] = unproject(
    isLv03 ? [east + LV95_FALSE_ORIGIN.east, north + LV95_FALSE_ORIGIN.north] : [east, north],
  );
  return { lat, lon };
}

/** Returns NaN unless `parts` are degrees with optional minutes and seconds. */
function sumDegrees(parts: number[]): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  const isWellFormed =
    parts.length <= 3 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    [minutes, seconds].every((value) => value >= 0 && value < 60);
  const fraction = minutes / 60 + seconds / 3_600;
  return isWellFormed ? degrees + (degrees < 0 ? -fraction : fraction) : NaN;
}

function parseDegrees(text: string): LatLon | null {
  const numbers = (text.match(DECIMAL_NUMBER) ?? []).map((part) => Number(part.replace(',', '.')));
  const notation = text.replace(DECIMAL_NUMBER, '');
  if (!DEGREE_NOTATION.test(notation) || numbers.length % 2 !== 0) {
    return null;
  }
  const first = sumDegrees(numbers.slice(0, numbers.length / 2));
  const second = sumDegrees(numbers.slice(numbers.length / 2));
  // Without letters, the order follows from the values: at the lake the latitude is the larger.
  const isLonFirst = /[NS]/.test(notation) ? /[EOW].*[NS]/.test(notation) : first < second;
  const lat = (isLonFirst ? second : first) * (notation.includes('S') ? -1 : 1);
  const lon = (isLonFirst ? first : second) * (notation.includes('W') ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/**
 * Reads decimal degrees (with point or comma), degrees with minutes and seconds, or Swiss LV95 or
 * LV03 coordinates. Returns null for anything else.
 */
export function parseCoordinates(input: string): LatLon | null {
  const text = input
    .toUpperCase()
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/\s+/g, ' ')
    .trim();
  return parseSwissGrid(text) ?? parseDegrees(text);
}

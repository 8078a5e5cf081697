import { areaPaths } from 'clipper2-ts';

import { createRegion } from '../lake/region';
import { buildArea } from './buildArea';

const toPoint = (xM, yM) => ({ x: xM * 100, y: yM * 100 });
const createSquare = (fromM, toM) => [
  toPoint(fromM, fromM),
  toPoint(toM, fromM),
  toPoint(toM, toM),
  toPoint(fromM, toM),
];
const SQUARE_LAKE = createRegion([createSquare(0, 2_000)]);

function measureAreaHa(definition, { water = SQUARE_LAKE, marginM = 0 } = {}) {
  return areaPaths(buildArea(definition, { water, marginM })) / 1e8;
}

test('a shore band has its width', () => {
  expect(measureAreaHa({ kind: 'shore_band', widthM: 150 })).toBeCloseTo(20 ** 2 - 17 ** 2, 1);
});

test('the margin widens a shore band', () => {
  const areaHa = measureAreaHa({ kind: 'shore_band', widthM: 150 }, { marginM: 50 });
  expect(areaHa).toBeCloseTo(20 ** 2 - 16 ** 2, 1);
});

test('a shore band surrounds an island', () => {
  const water = createRegion([createSquare(0, 2_000), createSquare(950, 1_050)]);
  const islandBandHa = 4 * 1.5 + Math.PI * 1.5 ** 2;
  const areaHa = measureAreaHa({ kind: 'shore_band', widthM: 150 }, { water });
  expect(areaHa).toBeCloseTo(20 ** 2 - 17 ** 2 + islandBandHa, 1);
});

test('a line that stops short of the shore still cuts off a basin', () => {
  const lines = [[toPoint(100, 500), toPoint(1_900, 500)]];
  expect(measureAreaHa({ kind: 'basin', lines, contains: toPoint(50, 50) })).toBeCloseTo(100, 1);
});

test('a basin whose position is on land is refused with its latitude and longitude', () => {
  const lines = [[toPoint(0, 500), toPoint(2_000, 500)]];
  expect(() => measureAreaHa({ kind: 'basin', lines, contains: toPoint(-50, 50) })).toThrow(
    /lat: 46\.98\d*, lon: 8\.4\d* }, which is not on the water/,
  );
});

test('a shore stretch runs clockwise', () => {
  const stretches = [[toPoint(500, 2_000), toPoint(1_500, 2_000)]];
  const areaHa = measureAreaHa({ kind: 'shore_stretches', stretches, widthM: 100 });
  expect(areaHa).toBeCloseTo(10 + Math.PI / 2, 1);
});

test('an inland site is centred on the nearest shore point', () => {
  const definition = { kind: 'shore_sites', positions: [toPoint(1_000, -400)], radiusM: 150 };
  expect(measureAreaHa(definition)).toBeCloseTo((Math.PI * 1.5 ** 2) / 2, 1);
});

test('the area shoreward of a line reaches the shore', () => {
  const line = [toPoint(200, 0), toPoint(0, 200)];
  expect(measureAreaHa({ kind: 'shoreward_of_line', line })).toBeCloseTo(2, 2);
});

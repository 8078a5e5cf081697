import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import fc from 'fast-check';

import { createPolygon, createPosition, createRectangle } from '../../test/support/createTestZone';
import { PolygonIndex } from './PolygonIndex';
import { calculateDestination } from './sphere';

const RUN_OPTIONS = { seed: 7, numRuns: 100 };

// Fractional offsets keep the positions off the boundaries, where either answer is right.
const offsetArbitrary = fc.integer({ min: -2_000, max: 2_000 });
const positionArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([eastM, northM]) => createPosition(eastM + 0.37, northM + 0.61));

/** A jagged star with a square hole. Its ring spans several runs. */
const areaArbitrary = fc
  .tuple(
    offsetArbitrary,
    offsetArbitrary,
    fc.array(fc.integer({ min: 400, max: 2_000 }), { minLength: 5, maxLength: 60, size: 'max' }),
  )
  .map(([eastM, northM, radiiM]) => {
    const center = createPosition(eastM, northM);
    const vertices = radiiM
      .map((radiusM, i) => calculateDestination(center, (360 * i) / radiiM.length, radiusM))
      .map(({ lat, lon }) => [lon, lat]);
    const hole = createRectangle(eastM - 200, northM - 200, eastM + 200, northM + 200);
    return { polygon: createPolygon([...vertices, vertices[0]], hole) };
  });
const areasArbitrary = fc.array(areaArbitrary, { minLength: 1, maxLength: 4 });

function containsPosition({ polygon }, { lat, lon }) {
  return booleanPointInPolygon([lon, lat], polygon);
}

function calculateTurfDistanceM({ polygon }, { lat, lon }) {
  const distancesM = polygon.coordinates[0].map((coordinates) =>
    pointToLineDistance([lon, lat], { type: 'LineString', coordinates }, { units: 'meters' }),
  );
  return Math.min(...distancesM);
}

/** Intersects the line with every edge, by solving for both parameters. */
function findCrossingFractions({ polygon }, from, to) {
  const [lineX, lineY] = [to.lon - from.lon, to.lat - from.lat];
  return polygon.coordinates[0].flatMap((ring) =>
    ring.slice(1).flatMap(([endLon, endLat], i) => {
      const [edgeX, edgeY] = [endLon - ring[i][0], endLat - ring[i][1]];
      const [offsetX, offsetY] = [ring[i][0] - from.lon, ring[i][1] - from.lat];
      const determinant = lineX * edgeY - lineY * edgeX;
      const onLine = (offsetX * edgeY - offsetY * edgeX) / determinant;
      const onEdge = (offsetX * lineY - offsetY * lineX) / determinant;
      return [onLine, onEdge].every((fraction) => fraction >= 0 && fraction <= 1) ? [onLine] : [];
    }),
  );
}

test('findContaining agrees with turf', () => {
  const property = fc.property(areasArbitrary, positionArbitrary, (areas, position) => {
    const expectedAreas = areas.filter((area) => containsPosition(area, position));
    expect(new Set(new PolygonIndex(areas).findContaining(position))).toEqual(
      new Set(expectedAreas),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('calculateBoundaryDistanceM agrees with turf, whose sphere is off by up to 0.3%', () => {
  const property = fc.property(areasArbitrary, positionArbitrary, (areas, position) => {
    const expectedM = Math.min(...areas.map((area) => calculateTurfDistanceM(area, position)));
    const distanceM = new PolygonIndex(areas).calculateBoundaryDistanceM(position);
    expect(Math.abs(distanceM - expectedM)).toBeLessThan(0.5 + 0.0035 * expectedM);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('findCrossings agrees with a check of every edge', () => {
  const property = fc.property(
    areasArbitrary,
    positionArbitrary,
    positionArbitrary,
    (areas, from, to) => {
      const expectedFractions = areas
        .flatMap((area) => findCrossingFractions(area, from, to))
        .sort((first, second) => first - second);
      const fractions = new PolygonIndex(areas).findCrossings(from, to).map((c) => c.fraction);
      expect(fractions).toEqual(expectedFractions.map((fraction) => expect.closeTo(fraction, 6)));
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['inside', 50, 1],
  ['19 m outside', 119, 1],
  ['21 m outside', 121, 0],
])('findNear with a radius of 20 m, %s', (_name, eastM, expectedCount) => {
  const index = new PolygonIndex([{ polygon: createPolygon(createRectangle(0, 0, 100, 100)) }]);
  expect(index.findNear(createPosition(eastM, 50), 20)).toHaveLength(expectedCount);
});

test('a ray through a vertex counts one crossing', () => {
  const diamond = [
    [8, 47],
    [8.1, 46.9],
    [8.2, 47],
    [8.1, 47.1],
    [8, 47],
  ];
  const index = new PolygonIndex([{ polygon: createPolygon(diamond) }]);
  expect(index.findContaining({ lat: 47, lon: 8.1 })).toHaveLength(1);
  expect(index.findContaining({ lat: 47, lon: 7.9 })).toHaveLength(0);
});

test('an index without items finds nothing', () => {
  const index = new PolygonIndex([]);
  const position = createPosition(0, 0);
  expect(index.findNear(position, 100)).toEqual([]);
  expect(index.findCrossings(position, createPosition(100, 0))).toEqual([]);
  expect(index.calculateBoundaryDistanceM(position)).toBe(Infinity);
});

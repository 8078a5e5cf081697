import { calculateLakeArea, isInBounds } from '../../src/geo/bounds';
import { findPositionsOutside } from '../../test/support/packGeometry';
import { readTestPack } from '../../test/support/readTestPack';
import { ROUTES } from './routes';

const { lake } = readTestPack();
const { outsideCoverage, ...lakeRoutes } = ROUTES;

test.each(Object.entries(lakeRoutes))('the route %s stays on the water', (_id, route) => {
  expect(findPositionsOutside(route, lake.shoreline)).toEqual([]);
});

test('the route outside coverage stays outside the lake area', () => {
  const lakeArea = calculateLakeArea(lake.bounds);
  expect(outsideCoverage.waypoints.filter((point) => isInBounds(point, lakeArea))).toEqual([]);
});

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { projectToMercator } from '../../../geo/mercator';
import { calculateHatchWindow, createHatchLines, projectArea } from './hatching';

const VIEW = [8.3, 47, 8.34, 47.04];
const ZOOM = 13;

function createRing([west, south, east, north]) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function createArea(...boxes) {
  return { type: 'MultiPolygon', coordinates: [boxes.map(createRing)] };
}

function hatchAreas(areas, zoom = ZOOM, view = VIEW) {
  return createHatchLines(areas.map(projectArea), calculateHatchWindow(view, zoom));
}

test('lines stay inside an area and outside its hole', () => {
  const area = createArea(VIEW, [8.31, 47.01, 8.33, 47.03]);

  const samples = hatchAreas([area]).flatMap(([from, to]) =>
    [0.05, 0.5, 0.95].map((fraction) => [
      from.lon + (to.lon - from.lon) * fraction,
      from.lat + (to.lat - from.lat) * fraction,
    ]),
  );

  expect(samples.length).toBeGreaterThan(100);
  expect(samples.filter((sample) => !booleanPointInPolygon(sample, area))).toEqual([]);
});

test('an area inside another adds no lines', () => {
  const outer = createArea(VIEW);
  const inner = createArea([8.31, 47.01, 8.33, 47.03]);

  expect(hatchAreas([outer, inner])).toEqual(hatchAreas([outer]));
});

test.each([11, 13, 15])('lines are 10 dp apart at zoom %i', (zoom) => {
  const [first, second] = hatchAreas([createArea(VIEW)], zoom)
    .map(([start]) => projectToMercator(start))
    .map(({ x, y }) => ((x + y) / Math.SQRT2) * 512 * 2 ** zoom)
    .sort((a, b) => a - b);

  expect(second - first).toBeCloseTo(10, 0);
});

test('a close view of a large area needs few lines', () => {
  const harbourView = [8.32, 47.02, 8.3205, 47.0207];

  const lines = hatchAreas([createArea([8, 46.5, 9, 47.5])], 19, harbourView);

  expect(lines.length).toBeGreaterThan(50);
  expect(lines.length).toBeLessThan(250);
});

test('an area outside the window has no lines', () => {
  expect(hatchAreas([createArea([8.6, 46.9, 8.62, 46.92])])).toEqual([]);
});

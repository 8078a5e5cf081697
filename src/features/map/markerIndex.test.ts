import fc from 'fast-check';

import { calculateDestination } from '../../geo/sphere';
import { createMarkerIndex } from './markerIndex';

const ORIGIN = { lat: 47, lon: 8.4 };
const BOUNDS = [8, 46.8, 8.8, 47.2];

function createPoints(positions) {
  return positions.map((position, index) => ({
    kind: 'point',
    icon: 'other',
    id: `${index}`,
    name: `Point ${index}`,
    ...position,
  }));
}

test('every place is in exactly one marker at every zoom', () => {
  const position = fc.record({
    lat: fc.double({ min: 46.99, max: 47.01, noNaN: true }),
    lon: fc.double({ min: 8.39, max: 8.41, noNaN: true }),
  });
  fc.assert(
    fc.property(
      fc.array(position, { maxLength: 60 }),
      fc.integer({ min: 7, max: 19 }),
      (positions, zoomLevel) => {
        const places = createPoints(positions);
        const index = createMarkerIndex(places);
        const listedPlaces = index
          .listMarkers({ bounds: BOUNDS, zoomLevel })
          .flatMap((marker) => marker.place ?? index.listClusterPlaces(marker.clusterId));
        expect(listedPlaces.map(({ id }) => id).sort()).toEqual(places.map(({ id }) => id).sort());
      },
    ),
    { seed: 1 },
  );
});

test('a cluster is labelled with its count', () => {
  const index = createMarkerIndex(createPoints([ORIGIN, ORIGIN, ORIGIN]));
  expect(index.listMarkers({ bounds: BOUNDS, zoomLevel: 10 })).toMatchObject([
    { icon: 'cluster', label: '3' },
  ]);
});

test.each([
  [1_000, 14],
  [100, 15],
  [25, 17],
  [0, 14],
])('a place whose neighbour is %d m away is focused at zoom %d', (distanceM, expectedZoom) => {
  const places = createPoints([ORIGIN, calculateDestination(ORIGIN, 0, distanceM)]);
  expect(createMarkerIndex(places).getFocusZoom(ORIGIN)).toBe(expectedZoom);
});

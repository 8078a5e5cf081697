import fc from 'fast-check';

import { calculateDestination } from '../../geo/sphere';
import { findFocusZoom, listMarkers } from './markers';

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
        const markers = listMarkers(places, { bounds: BOUNDS, zoomLevel });
        const listedPlaces = markers.flatMap((marker) => marker.places);
        expect(listedPlaces.map(({ id }) => id).sort()).toEqual(places.map(({ id }) => id).sort());
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [2, 10, { icon: 'cluster', label: '2', hiddenCount: 0 }],
  [2, 11, { icon: 'other', label: 'Point 0', hiddenCount: 1 }],
  [5, 11, { icon: 'other', label: 'Point 0', hiddenCount: 4 }],
  [6, 11, { icon: 'cluster', label: '6', hiddenCount: 0 }],
])('a cluster of %d places at zoom %d is drawn as %o', (placeCount, zoomLevel, expectedMarker) => {
  const places = createPoints(Array(placeCount).fill(ORIGIN));
  expect(listMarkers(places, { bounds: BOUNDS, zoomLevel })).toMatchObject([expectedMarker]);
});

test('a cluster stands on its first place', () => {
  const places = createPoints([ORIGIN, calculateDestination(ORIGIN, 0, 200)]);
  expect(listMarkers(places, { bounds: BOUNDS, zoomLevel: 10 })).toMatchObject([ORIGIN]);
});

test('a place outside the window has no marker', () => {
  const places = createPoints([{ lat: 47.3, lon: 8.4 }]);
  expect(listMarkers(places, { bounds: BOUNDS, zoomLevel: 10 })).toEqual([]);
});

test.each([
  [1_000, 14],
  [100, 15],
  [25, 17],
  [0, 14],
])('a place whose neighbour is %d m away is focused at zoom %d', (distanceM, expectedZoom) => {
  const places = createPoints([ORIGIN, calculateDestination(ORIGIN, 0, distanceM)]);
  expect(findFocusZoom(places, ORIGIN)).toBe(expectedZoom);
});

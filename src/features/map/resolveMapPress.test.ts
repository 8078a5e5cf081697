import { calculateDestination } from '../../geo/sphere';
import { calculateMetresPerDp } from './mapScale';
import { listMarkers } from './markers';
import { resolveMapPress } from './resolveMapPress';

const ORIGIN = { lat: 47, lon: 8.4 };
const BOUNDS = [8, 46.8, 8.8, 47.2];

function createPort(id, eastM = 0) {
  return { kind: 'port', icon: 'port', id, name: id, ...calculateDestination(ORIGIN, 90, eastM) };
}

function pressEastOfOrigin(places, zoom, eastDp) {
  const markers = listMarkers(places, { bounds: BOUNDS, zoomLevel: zoom });
  const eastM = eastDp * calculateMetresPerDp({ center: ORIGIN, zoom });
  return resolveMapPress(calculateDestination(ORIGIN, 90, eastM), zoom, markers);
}

test.each([10, 16])('at zoom %d a tap 27 dp from a marker opens its place', (zoom) => {
  const port = createPort('port');
  expect(pressEastOfOrigin([port], zoom, 27)).toEqual({ kind: 'open_place', place: port });
});

test.each([10, 16])('at zoom %d a tap 29 dp from a marker shows the zones', (zoom) => {
  expect(pressEastOfOrigin([createPort('port')], zoom, 29)).toEqual({ kind: 'show_zones' });
});

test('where two hit areas overlap, the nearer marker opens', () => {
  const eastM = 50 * calculateMetresPerDp({ center: ORIGIN, zoom: 14 });
  const action = pressEastOfOrigin([createPort('west'), createPort('east', eastM)], 14, 26);
  expect(action.place.id).toBe('east');
});

test('a tap on a cluster zooms in until it separates', () => {
  const places = [createPort('west'), createPort('east', 200)];
  const { camera } = pressEastOfOrigin(places, 10, 0);
  const markers = listMarkers(places, { bounds: BOUNDS, zoomLevel: camera.zoom });
  expect(markers.map(({ icon }) => icon)).toEqual(['port', 'port']);
});

test('a tap on a named cluster lists its places', () => {
  const places = [createPort('west'), createPort('east', 200)];
  expect(pressEastOfOrigin(places, 12, 0)).toEqual({ kind: 'list_places', places });
});

test.each([10, 19])('at zoom %d a tap on places at one position lists them', (zoom) => {
  const places = [createPort('first'), createPort('second')];
  expect(pressEastOfOrigin(places, zoom, 0)).toEqual({ kind: 'list_places', places });
});

import { NO_OVERLAYS, TEST_VESSEL } from '../../../../test/support/createTestAppearance';
import { toLatLon } from '../../../geo/coordinates';
import { calculateDistanceM } from '../../../geo/sphere';
import { createOverlayFeatures } from './overlayFeatures';

function findFeature(kind, overlays) {
  const { features } = createOverlayFeatures({ ...NO_OVERLAYS, ...overlays });
  return features.find(({ properties }) => properties.kind === kind);
}

test.each([
  ['vessel-arrow', {}],
  ['vessel-dot', { headingDeg: null }],
  ['vessel-arrow-hollow', { isStale: true }],
  ['vessel-dot-hollow', { headingDeg: null, isStale: true }],
])('draws %s for a vessel with %j', (icon, changes) => {
  const feature = findFeature('vessel', { vessel: { ...TEST_VESSEL, ...changes } });

  expect(feature.properties.icon).toBe(icon);
});

test('the course line ends two minutes ahead', () => {
  const [, end] = findFeature('course', { vessel: TEST_VESSEL }).geometry.coordinates;

  expect(calculateDistanceM(TEST_VESSEL, toLatLon(end))).toBeCloseTo(600);
});

test.each([{ headingDeg: null }, { speedMps: null }, { isStale: true }])(
  'a vessel with %j has no course line',
  (changes) => {
    expect(findFeature('course', { vessel: { ...TEST_VESSEL, ...changes } })).toBeUndefined();
  },
);

test('the anchor ring lies at its radius', () => {
  const anchorRing = { center: TEST_VESSEL, radiusM: 30 };
  const [ring] = findFeature('anchor_ring', { anchorRing }).geometry.coordinates;

  for (const vertex of ring) {
    expect(calculateDistanceM(anchorRing.center, toLatLon(vertex))).toBeCloseTo(30);
  }
});

test('a flag marks the end of the go-to line', () => {
  const goToLine = { from: TEST_VESSEL, to: { lat: 47, lon: 8.4 } };

  expect(findFeature('mark', { goToLine })).toMatchObject({
    geometry: { coordinates: [8.4, 47] },
    properties: { icon: 'destination' },
  });
});

test('the overboard mark shows without a vessel', () => {
  const feature = findFeature('mark', { overboardMark: { lat: 47, lon: 8.4 } });

  expect(feature).toMatchObject({
    geometry: { coordinates: [8.4, 47] },
    properties: { icon: 'overboard' },
  });
});

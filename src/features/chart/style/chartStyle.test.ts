import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import reference from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';

import { CHART_PATHS, SPORT_SELECTIONS } from '../../../../contracts/chart';
import { ZONE_TYPES } from '../../../../contracts/zone';
import {
  createTestAppearance,
  TEST_PACK_URL,
  testPackFiles,
} from '../../../../test/support/createTestAppearance';
import { THEME_NAMES } from '../../../ui/theme/colors';
import { BADGE_STYLES, VESSEL_SHAPES } from '../symbolStyles';
import { createChartStyle } from './chartStyle';
import { createLabelSource } from './labelSource';
import { createMarkerFeatures, createMarkerLayers } from './markerSource';
import { createOverlayLayers } from './overlayLayers';
import { createSearchedBanSource } from './searchedBanSource';
import { createWaterSource } from './waterSource';

/** The MapLibre Native versions that @maplibre/maplibre-react-native pins. */
const NATIVE_VERSIONS = { android: '13.6.1', ios: '6.31.0' };

function composeStyle(overrides = {}) {
  const appearance = createTestAppearance(overrides);
  const { pack, themeName } = appearance;
  const style = createChartStyle(pack, themeName);
  const noFeatures = createMarkerFeatures([]);
  for (const { id, data, layers } of [
    createWaterSource(appearance),
    createSearchedBanSource(appearance),
    createLabelSource(appearance),
    { id: 'markers', data: noFeatures, layers: createMarkerLayers(themeName) },
    { id: 'overlays', data: noFeatures, layers: createOverlayLayers(themeName) },
  ]) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }
  return style;
}

function readPackJson(path) {
  return JSON.parse(Buffer.from(testPackFiles[path]).toString());
}

/** Returns the pack's features that a layer draws at the highest zoom. */
function listDrawnFeatures(style, layer) {
  const { data } = style.sources[layer.source];
  const { filter } = featureFilter(layer.filter, layer.id);
  return readPackJson(data.slice(TEST_PACK_URL.length)).features.filter(({ properties }) =>
    filter({ zoom: 19 }, { properties }),
  );
}

function listOperators(value) {
  if (!Array.isArray(value)) {
    return [];
  }
  const operators = value[0] in reference.expression_name.values ? [value[0]] : [];
  return [...operators, ...value.flatMap(listOperators)];
}

/** Returns each `sdk-support` entry on which a layer depends. */
function listRequirements(layer) {
  const properties = ['layout', 'paint'].flatMap((group) =>
    Object.entries(layer[group] ?? {}).flatMap(([name, value]) => {
      const support = reference[`${group}_${layer.type}`][name]['sdk-support'];
      const isDataDriven = listOperators(value).includes('get');
      return [[name, support[isDataDriven ? 'data-driven styling' : 'basic functionality']]];
    }),
  );
  const values = [layer.filter, ...Object.values({ ...layer.layout, ...layer.paint })];
  const operators = listOperators(values).map((name) => [
    name,
    reference.expression_name.values[name]['sdk-support']['basic functionality'],
  ]);
  return [...properties, ...operators];
}

function isSupportedNatively(support) {
  return Object.entries(NATIVE_VERSIONS).every(([platform, pinnedVersion]) => {
    // An unsupported feature has the URL of its issue in place of a version.
    const version = support?.[platform] ?? '';
    return (
      /^\d/.test(version) && version.localeCompare(pinnedVersion, 'en', { numeric: true }) <= 0
    );
  });
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  test('is a valid style', () => {
    expect(validateStyleMin(composeStyle({ themeName }))).toEqual([]);
  });

  test.each(['', '@2x'])('finds every image in the sprite with suffix "%s"', (suffix) => {
    const sprite = readPackJson(`${CHART_PATHS.getSprite(themeName)}${suffix}.json`);
    const constantNames = composeStyle({ themeName })
      .layers.map(({ layout, paint }) => layout?.['icon-image'] ?? paint?.['fill-pattern'])
      .filter((name) => typeof name === 'string');
    const featureNames = [...Object.keys({ ...BADGE_STYLES, ...VESSEL_SHAPES }), 'course-end'];

    expect([...constantNames, ...featureNames].filter((name) => !(name in sprite))).toEqual([]);
  });
});

test('uses only properties and expressions that the pinned native SDKs support', () => {
  const requirements = composeStyle().layers.flatMap(listRequirements);

  expect(requirements.filter(([, support]) => !isSupportedNatively(support))).toEqual([]);
});

test('refers to no network resource', () => {
  expect(JSON.stringify(composeStyle())).not.toMatch(/https?:/);
});

test('every layer on the water and label files draws a feature', () => {
  const style = composeStyle();
  const emptyLayers = style.layers
    .filter(({ source }) => source === 'water' || source === 'labels')
    .filter((layer) => listDrawnFeatures(style, layer).length === 0);

  expect(emptyLayers).toEqual([]);
});

test.each([
  ['day', true],
  ['dark', true],
  ['night', false],
])('the %s theme has a backdrop = %s', (themeName, hasBackdrop) => {
  expect('backdrop' in composeStyle({ themeName }).sources).toBe(hasBackdrop);
});

test.each(THEME_NAMES)('the pack holds every source of the %s theme', (themeName) => {
  const paths = Object.values(composeStyle({ themeName }).sources)
    .map(({ url, data }) => url ?? data)
    .filter((url) => typeof url === 'string')
    .map((url) => url.slice(TEST_PACK_URL.length));

  expect(Object.keys(testPackFiles)).toEqual(expect.arrayContaining(paths));
});

test('no layer sets icon-padding to a number, which the Android binding reads as an array', () => {
  const { layers } = composeStyle();

  expect(layers.filter(({ layout }) => typeof layout?.['icon-padding'] === 'number')).toEqual([]);
});

test.each(ZONE_TYPES)('hiding %s hides its layers and no others', (type) => {
  const layerVisibility = { ...createTestAppearance().layerVisibility, [type]: false };
  const style = composeStyle({ layerVisibility });
  const expectedKinds = {
    shore_speed: ['lake', 'beyond_inner_zone', 'open_water', 'speed_sign'],
    sport_ban: ['sport_ban', 'sport_ban_boundary'],
  };

  const hiddenKinds = style.layers
    .filter(({ layout }) => layout?.visibility === 'none')
    .flatMap((layer) => listDrawnFeatures(style, layer))
    .map(({ properties }) => properties.kind);

  expect(new Set(hiddenKinds)).toEqual(new Set(expectedKinds[type] ?? [type]));
});

test.each(Object.entries(SPORT_SELECTIONS))(
  '%s hatches one merged area',
  (_name, hatchedSports) => {
    const style = composeStyle({ hatchedSports });
    const layer = style.layers.find(({ id }) => id === 'sport_ban-pattern');

    expect(listDrawnFeatures(style, layer)).toHaveLength(1);
  },
);

import { readTestPack } from '../../../test/support/readTestPack';
import { createI18n } from '../../i18n/createI18n';
import { listSearchEntries } from './searchEntries';
import { createSearchIndex } from './searchIndex';

const content = readTestPack();
const POINT = {
  id: 'point-id',
  name: 'Swim bay',
  note: 'Kingfisher at dusk',
  category: 'favourite',
  lat: 46.98,
  lon: 8.51,
};

let searchIndex;
beforeAll(async () => {
  const localization = { language: 'en', t: createI18n('en').t };
  searchIndex = await createSearchIndex(listSearchEntries(content, localization));
});

const findTargets = (query, points = [POINT]) => searchIndex.findTargets(query, points);

test.each(['Flüelen', 'fluelen', 'Fluelen', 'Flueelen', 'flüe', 'fluelem'])(
  '"%s" finds the town of Flüelen first',
  (query) => {
    expect(findTargets(query)[0]).toMatchObject({ kind: 'town', name: 'Flüelen' });
  },
);

test.each([
  ['port', content.ports, ({ name }) => name],
  ['station', content.stations, ({ name }) => name],
  ['landmark', content.landmarks, ({ name }) => name.en],
  ['landmark', content.landmarks, ({ name }) => name.de],
  ['article', content.articles, ({ title }) => title.en],
])('every %s is found by its name', (kind, items, getName) => {
  expect(items.length).toBeGreaterThan(0);
  for (const item of items) {
    expect(findTargets(getName(item))).toContainEqual(
      expect.objectContaining({ kind, id: item.id }),
    );
  }
});

test('a point is found by its note', () => {
  expect(findTargets('kingfisher')).toMatchObject([{ kind: 'point', name: 'Swim bay' }]);
});

test.each(['fluelen', 'Flueelen'])('"%s" finds a point named after Flüelen', (query) => {
  expect(findTargets(query, [{ ...POINT, name: 'Off Flüelen' }])).toContainEqual(
    expect.objectContaining({ kind: 'point' }),
  );
});

test('a point ranks above entries that only mention the query', () => {
  const targets = findTargets('shore', [{ ...POINT, name: 'Shore' }]);
  const pointIndex = targets.findIndex(({ kind }) => kind === 'point');
  expect(pointIndex).toBe(targets.findLastIndex(({ name }) => /\bshore/i.test(name)));
  expect(targets.length).toBeGreaterThan(pointIndex + 1);
});

test('a facility finds every port that has it', () => {
  const fuelPorts = content.ports.filter(({ facilities }) => facilities.includes('fuel'));
  const foundPorts = findTargets('fuel').filter(({ kind }) => kind === 'port');
  expect(foundPorts.map(({ id }) => id).sort()).toEqual(fuelPorts.map(({ id }) => id).sort());
});

test('the kind of place narrows a query', () => {
  expect(findTargets('weggis boat station')[0]).toMatchObject({ kind: 'station', name: 'Weggis' });
});

test.each(['zzzzzz', '(*)', 'x'.repeat(10_000)])('query %# finds nothing', (query) => {
  expect(findTargets(query)).toEqual([]);
});

test.each(['lock', 'nature', 'water_protection', 'sport_ban'])(
  'a %s zone is found by its name',
  (zoneType) => {
    const { id, name } = content.zones.find(({ type }) => type === zoneType);
    expect(findTargets(name.en)).toContainEqual(expect.objectContaining({ kind: 'zone', id }));
  },
);

test('a shore speed zone is not indexed', () => {
  const { id, name } = content.zones.find(({ type }) => type === 'shore_speed');
  expect(findTargets(name.en)).not.toContainEqual(expect.objectContaining({ kind: 'zone', id }));
});

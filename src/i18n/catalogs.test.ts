import { createI18n } from './createI18n';
import { de } from './de';
import { en } from './en';

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(catalog) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test('each German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test('German follows Swiss spelling', () => {
  expect(flattenCatalog(de).filter(([, text]) => text.includes('ß'))).toEqual([]);
});

test('a name that looks like a placeholder or markup stays text', () => {
  const name = '{{count}} $t(common.back) <b>&';

  expect(createI18n('en').t('points.list.edit', { name })).toBe(`Edit ${name}`);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.replaceProperty(globalThis, 'Intl', {});

  const { t } = createI18n('de');
  const texts = [1, 2].map((count) => t('points.gpx.added', { count }));

  pluralRules.restore();
  expect(texts).toEqual(['1 Punkt hinzugefügt', '2 Punkte hinzugefügt']);
});

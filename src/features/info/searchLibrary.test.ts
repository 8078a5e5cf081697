import { readTestPack } from '../../../test/support/readTestPack';
import { indexLibrary, searchLibrary } from './searchLibrary';

const content = readTestPack();
const ENTRIES = { en: indexLibrary(content, 'en'), de: indexLibrary(content, 'de') };

test.each([
  ['ranks a title first', 'en', 'anchor', 'Anchoring'],
  ['ignores case and umlauts', 'en', 'FOEHN', 'Föhn and thunderstorms'],
  ['matches inside a German compound', 'de', 'weste kinder', 'Rettungsmittel und Ausrüstung'],
  ['finds a sign by its code', 'en', 'A.8', 'Signs'],
  ['finds a contact by its number', 'en', '1414', 'Rega'],
])('%s', (_title, language, query, expectedTitle) => {
  expect(searchLibrary(ENTRIES[language], query)[0].title).toBe(expectedTitle);
});

test('the excerpt is the matching passage, without Markdown', () => {
  const [result] = searchLibrary(ENTRIES.en, 'children under 12');
  expect(result.excerpt).toBe('Children under 12 need a jacket with a collar that fits them.');
});

test.each([
  ['a blank query', '  '],
  ['a query with one unknown word', 'anchor xylophone'],
  ['the target of a link', 'article:'],
])('finds nothing for %s', (_title, query) => {
  expect(searchLibrary(ENTRIES.en, query)).toEqual([]);
});

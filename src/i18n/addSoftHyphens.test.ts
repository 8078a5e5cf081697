import { addSoftHyphens } from './addSoftHyphens';

test('a compound can wrap between its parts', () => {
  expect(addSoftHyphens('Binnenschifffahrtsverordnung')).toBe(
    'Binnen\u00adschifffahrts\u00adverordnung',
  );
});

test('separate words are unchanged', () => {
  expect(addSoftHyphens('Water temperature')).toBe('Water temperature');
});

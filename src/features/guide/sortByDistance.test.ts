import { sortByDistance } from './sortByDistance';

const PLACES = [
  { name: 'Weggis', lat: 47.03, lon: 8.43 },
  { name: 'Ägeri', lat: 47.1, lon: 8.6 },
  { name: 'Brunnen', lat: 46.99, lon: 8.6 },
];

function listNames(origin) {
  return sortByDistance(PLACES, origin).map(({ place }) => place.name);
}

test('sorts the nearest place first', () => {
  expect(listNames({ lat: 46.9, lon: 8.6 })).toEqual(['Brunnen', 'Weggis', 'Ägeri']);
});

test('sorts by name, ignoring accents, without a position', () => {
  expect(listNames(null)).toEqual(['Ägeri', 'Brunnen', 'Weggis']);
});

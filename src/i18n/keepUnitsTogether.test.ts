import { keepUnitsTogether } from './keepUnitsTogether';

test.each(['300 m', '10 km/h', '15 m²', '5 °C', '4 min', 'CHF 50'])('joins %s', (text) => {
  expect(keepUnitsTogether(text)).toBe(text.replace(' ', '\u00a0'));
});

test('leaves the space before an ordinary word', () => {
  expect(keepUnitsTogether('370 moorings')).toBe('370 moorings');
});

import { createPoints } from '../../../test/support/createPoints';
import { filterPoints } from './filterPoints';

const points = createPoints(1, { name: 'Flüelen Café', note: 'Guest berth at the Straße' });

test.each(['', 'flüelen', 'FLUELEN', 'Flueelen', 'cafe', 'est', 'strasse', 'berth  flü'])(
  '"%s" matches',
  (query) => {
    expect(filterPoints(points, query)).toEqual(points);
  },
);

test.each(['brunnen', 'flüelen brunnen', '.*', '('])('"%s" does not match', (query) => {
  expect(filterPoints(points, query)).toEqual([]);
});

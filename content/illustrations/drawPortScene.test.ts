import { FACILITIES } from '../../contracts/port';
import { drawPortScene } from './drawPortScene';
import { drawCrane } from './ports/crane';

const HARBOUR = { id: 'buochs', type: 'harbour' as const, facilities: [] };

test('a port always gets the same scene', () => {
  expect(drawPortScene({ ...HARBOUR })).toBe(drawPortScene(HARBOUR));
});

test('ports with different ids get different scenes', () => {
  expect(drawPortScene({ ...HARBOUR, id: 'vitznau' })).not.toBe(drawPortScene(HARBOUR));
});

test('a guest jetty differs from a harbour with the same id', () => {
  expect(drawPortScene({ ...HARBOUR, type: 'guest_jetty' })).not.toBe(drawPortScene(HARBOUR));
});

describe.each(['harbour', 'guest_jetty'] as const)('a port of type %s', (type) => {
  test('shows a crane if it lists one', () => {
    expect(drawPortScene({ ...HARBOUR, type, facilities: ['crane'] })).toContain(drawCrane());
  });

  test('shows no crane if it lists every other facility', () => {
    const facilities = FACILITIES.filter((facility) => facility !== 'crane');

    expect(drawPortScene({ ...HARBOUR, type, facilities })).not.toContain(drawCrane());
  });
});

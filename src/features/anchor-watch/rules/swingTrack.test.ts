import { extendTrack } from './swingTrack';

const createFix = (receivedAtMs) => ({ lat: 47, lon: 8.4, receivedAtMs });

test('the track keeps one point per 10 s of the last 2 h', () => {
  let track = [];
  for (let timeS = 0; timeS <= 3 * 3_600; timeS += 1) {
    track = extendTrack(track, createFix(timeS * 1_000), 0);
  }
  expect(track).toHaveLength(720);
  expect(track[0].receivedAtMs).toBe(3_610_000);
});

test.each([
  [0, 1],
  [2, 0],
  [3, 1],
])('a fix with an outside count of %i adds %i points', (outsideFixCount, expectedCount) => {
  expect(extendTrack([], createFix(0), outsideFixCount)).toHaveLength(expectedCount);
});

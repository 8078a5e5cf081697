import { calculateDestination } from '../../geo/sphere';
import { calculateCourse } from './calculateCourse';

const ORIGIN = { lat: 47, lon: 8.4 };

test('3 km at 5 m/s take 10 minutes', () => {
  expect(calculateCourse(ORIGIN, calculateDestination(ORIGIN, 135, 3_000), 5)).toEqual({
    distanceM: expect.closeTo(3_000),
    bearingDeg: 135,
    durationMin: 10,
  });
});

test('a bearing that rounds to 360 is 0', () => {
  const destination = calculateDestination(ORIGIN, 359.8, 1_000);
  expect(calculateCourse(ORIGIN, destination, 5).bearingDeg).toBe(0);
});

test.each([null, 0])('a speed of %s gives no duration', (speedMps) => {
  const destination = calculateDestination(ORIGIN, 0, 1_000);
  expect(calculateCourse(ORIGIN, destination, speedMps).durationMin).toBeNull();
});

test('a few seconds count as one minute', () => {
  expect(calculateCourse(ORIGIN, calculateDestination(ORIGIN, 0, 60), 10).durationMin).toBe(1);
});

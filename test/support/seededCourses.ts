import { createRandom, pickNoise, pickPosition } from '../../dev/simulation/random';
import { getLakeIndex } from '../../src/features/zones/lakeIndex';
import { calculateDestination } from '../../src/geo/sphere';
import { PolygonIndex } from '../../src/geo/PolygonIndex';
import { listAlerts } from './listAlerts';

const COURSE_COUNT = 200;
const RUN_DURATION_S = 40;
const MIN_LEAD_TIME_S = 10;
const CLEARANCE_M = 100;
/** A clear run's course line stays clear for this long beyond its last fix. */
const CLEAR_EXTENSION_S = 20;
const CLEARANCE_STEP_M = 10;
const MAX_APPROACH_M = 5_000;

const NO_NOISE = { positionM: 0, headingDeg: 0 };
const GPS_NOISE = { positionM: 5, headingDeg: 5 };

/** Returns a fix for each second of `course`. The noise values are standard deviations. */
function createFixes({ from, headingDeg, speedMps }, noise, random) {
  return Array.from({ length: RUN_DURATION_S + 1 }, (_, elapsedS) => {
    const exact = calculateDestination(from, headingDeg, speedMps * elapsedS);
    const shiftedNorth = calculateDestination(exact, 0, pickNoise(random, noise.positionM));
    return {
      ...calculateDestination(shiftedNorth, 90, pickNoise(random, noise.positionM)),
      headingDeg: (headingDeg + pickNoise(random, noise.headingDeg) + 360) % 360,
      speedMps,
      accuracyM: 5,
    };
  });
}

/** Declares the tests of the advance warning on random straight courses at 15 to 50 km/h. */
export function describeSeededCourses(content) {
  const { water } = getLakeIndex(content);
  const zones = new PolygonIndex(content.zones.filter(({ type }) => type !== 'sport_ban'));
  const isOpenWater = (position) =>
    water.findContaining(position).length > 0 && zones.findContaining(position).length === 0;

  /** Draws courses from open water until `adjustCourse` has returned 200 that are not null. */
  function createCourses(random, adjustCourse) {
    const courses = [];
    while (courses.length < COURSE_COUNT) {
      const course = adjustCourse({
        from: pickPosition(random, content.lake.bounds, isOpenWater),
        headingDeg: random() * 360,
        speedMps: (15 + random() * 35) / 3.6,
      });
      courses.push(...(course === null ? [] : [course]));
    }
    return courses;
  }

  /** Moves the start, so that the course reaches its first zone at the last fix. */
  function toApproach({ from, headingDeg, speedMps }) {
    const [entry] = zones.findCrossings(
      from,
      calculateDestination(from, headingDeg, MAX_APPROACH_M),
    );
    const startM = (entry?.fraction ?? 0) * MAX_APPROACH_M - speedMps * RUN_DURATION_S;
    const start = calculateDestination(from, headingDeg, startM);
    return startM > 0 ? { from: start, headingDeg, speedMps } : null;
  }

  /** Keeps the courses that pass narrowly, since the others prove little. */
  function toClearRun(course) {
    const lengthM = course.speedMps * (RUN_DURATION_S + CLEAR_EXTENSION_S);
    let clearanceM = Infinity;
    for (let distanceM = 0; distanceM <= lengthM; distanceM += CLEARANCE_STEP_M) {
      const position = calculateDestination(course.from, course.headingDeg, distanceM);
      clearanceM = Math.min(clearanceM, zones.calculateBoundaryDistanceM(position));
      if (clearanceM < CLEARANCE_M) {
        return null;
      }
    }
    return clearanceM < 1.5 * CLEARANCE_M ? course : null;
  }

  describe('on 200 seeded courses', () => {
    test.each([
      ['exact fixes', NO_NOISE],
      ['noisy fixes', GPS_NOISE],
    ])('an alert stands for the last 10 s before the zone, with %s', (_name, noise) => {
      const random = createRandom(2026);
      const lateCourses = createCourses(random, toApproach).filter((course) =>
        listAlerts(content, createFixes(course, noise, random))
          .slice(-MIN_LEAD_TIME_S - 1)
          .includes(null),
      );
      expect(lateCourses).toEqual([]);
    });

    test('no alert appears on a run 100 m clear of every zone, with noisy fixes', () => {
      const random = createRandom(2027);
      const alertedCourses = createCourses(random, toClearRun).filter((course) =>
        listAlerts(content, createFixes(course, GPS_NOISE, random)).some(Boolean),
      );
      expect(alertedCourses).toEqual([]);
    });
  });
}

import { calculateDestination } from '../../src/geo/sphere';

const ORIGIN = { lat: 47, lon: 8.5 };

/** Returns the position `eastM` and `northM` metres from a fixed origin. */
export function createPosition(eastM, northM) {
  return calculateDestination(calculateDestination(ORIGIN, 0, northM), 90, eastM);
}

/** Returns a closed ring. The bounds are metres from the origin of `createPosition`. */
export function createRectangle(westM, southM, eastM, northM) {
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
    [westM, southM],
  ];
  return corners.map((corner) => createPosition(...corner)).map(({ lat, lon }) => [lon, lat]);
}

export function createPolygon(...rings) {
  return { type: 'MultiPolygon', coordinates: [rings] };
}

/** Returns a closed area, unless `fields` say otherwise. */
export function createTestZone(fields) {
  return {
    type: 'lock',
    restriction: 'no_entry',
    speedLimitKmh: null,
    bannedSports: [],
    ...fields,
  };
}

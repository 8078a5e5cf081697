import type { LatLon } from '../../contracts/common';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
} from '../../src/geo/sphere';
import type { Route } from './routes';

interface Pose extends LatLon {
  headingDeg: number;
}

function listLegs({ waypoints }: Route) {
  return waypoints.map((from, index) => {
    const to = waypoints[index + 1] ?? waypoints[0];
    return {
      from,
      headingDeg: calculateBearingDeg(from, to),
      lengthM: calculateDistanceM(from, to),
    };
  });
}

export function calculateRouteLengthM(route: Route): number {
  return listLegs(route).reduce((totalM, leg) => totalM + leg.lengthM, 0);
}

/** Returns the boat's pose after it has travelled `distanceM` from the first waypoint. */
export function followRoute(route: Route, distanceM: number): Pose {
  let remainingM = distanceM % calculateRouteLengthM(route);
  for (const { from, headingDeg, lengthM } of listLegs(route)) {
    if (remainingM <= lengthM) {
      return { ...calculateDestination(from, headingDeg, remainingM), headingDeg };
    }
    remainingM -= lengthM;
  }
  return followRoute(route, 0);
}

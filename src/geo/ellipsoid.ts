import { toRadians } from './sphere';

const WGS84_EQUATORIAL_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/**
 * Returns the length of a degree of latitude at `lat`, and that of a degree of longitude relative
 * to it. At the lake, a sphere would make east-west distances 0.3% too short.
 */
export function calculateLocalScale(lat: number): { metresPerDegree: number; lonScale: number } {
  const radians = toRadians(lat);
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const normalRadiusM = WGS84_EQUATORIAL_RADIUS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  return {
    metresPerDegree: meridianRadiusM * toRadians(1),
    lonScale: (normalRadiusM * Math.cos(radians)) / meridianRadiusM,
  };
}

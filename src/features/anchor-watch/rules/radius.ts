export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 200;
export const DEFAULT_RADIUS_M = 30;
const RADIUS_STEP_M = 5;

export function clampRadius(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, Math.round(radiusM)));
}

/** Returns the next multiple of 5 m in `direction`. */
export function stepRadius(radiusM: number, direction: 1 | -1): number {
  const roundSteps = direction === 1 ? Math.floor : Math.ceil;
  return clampRadius((roundSteps(radiusM / RADIUS_STEP_M) + direction) * RADIUS_STEP_M);
}

/**
 * Returns the farthest that the stern can lie from the anchor, rounded up to 5 m. It has no margin
 * for GPS error, because the alarm threshold adds the accuracy. It can exceed `MAX_RADIUS_M`.
 */
export function suggestRadiusM(rodeLengthM: number, boatLengthM: number): number {
  const swingRadiusM = Math.ceil((rodeLengthM + boatLengthM) / RADIUS_STEP_M) * RADIUS_STEP_M;
  return Math.max(MIN_RADIUS_M, swingRadiusM);
}

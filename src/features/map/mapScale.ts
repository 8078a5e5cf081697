import { toRadians } from '../../geo/sphere';
import type { CameraPosition } from '../../services/MapView';

const EQUATOR_LENGTH_M = 40_075_017;
const WORLD_WIDTH_AT_ZOOM_0_DP = 512;
const MAX_SCALE_BAR_WIDTH_DP = 100;

export function calculateMetresPerDp({ center, zoom }: CameraPosition): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos(toRadians(center.lat));
  return parallelLengthM / (WORLD_WIDTH_AT_ZOOM_0_DP * 2 ** zoom);
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits in 100 dp. */
export function calculateScaleBar(camera: CameraPosition): { lengthM: number; widthDp: number } {
  const metresPerDp = calculateMetresPerDp(camera);
  const maxLengthM = metresPerDp * MAX_SCALE_BAR_WIDTH_DP;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const factor = [5, 2].find((candidate) => candidate * magnitudeM <= maxLengthM) ?? 1;
  const lengthM = factor * magnitudeM;
  return { lengthM, widthDp: Math.round(lengthM / metresPerDp) };
}

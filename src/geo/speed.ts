const KMH_PER_MPS = 3.6;
const KNOTS_PER_MPS = 1.943844;

export function toKmh(speedMps: number): number {
  return speedMps * KMH_PER_MPS;
}

export function toKnots(speedMps: number): number {
  return speedMps * KNOTS_PER_MPS;
}

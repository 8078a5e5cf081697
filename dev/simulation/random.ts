import type { Bounds, LatLon } from '../../contracts/common';

/** Returns a number from 0 up to 1. */
type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator, which repeats its sequence for the same positive integer `seed`. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns normally distributed noise around 0, by the Box-Muller transform. */
export function pickNoise(random: Random, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(random()));
  return standardDeviation * radius * Math.cos(2 * Math.PI * random());
}

/** Draws positions in the bounds until one passes `isAccepted`. */
export function pickPosition(
  random: Random,
  [west, south, east, north]: Bounds,
  isAccepted: (position: LatLon) => boolean,
): LatLon {
  let position;
  do {
    position = { lat: south + random() * (north - south), lon: west + random() * (east - west) };
  } while (!isAccepted(position));
  return position;
}

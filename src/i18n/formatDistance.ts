export interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/**
 * Rounds to 1 m below `exactBelowM`, to 10 m below 1 km, and to 100 m from there. Swiss German also
 * uses a decimal point.
 */
export function getDistanceParts(distanceM: number, { exactBelowM = 0 } = {}): DistanceParts {
  const stepM = distanceM < exactBelowM ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1_000) {
    return { value: String(roundedM), unit: 'm' };
  }
  return { value: (distanceM / 1_000).toFixed(distanceM < 100_000 ? 1 : 0), unit: 'km' };
}

export function formatDistance(distanceM: number, { exactBelowM = 0 } = {}): string {
  const { value, unit } = getDistanceParts(distanceM, { exactBelowM });
  return `${value} ${unit}`;
}

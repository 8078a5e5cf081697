export interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/** Rounds to 10 m below 1 km, and to 100 m from there. Swiss German also uses a decimal point. */
export function getDistanceParts(distanceM: number): DistanceParts {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1_000) {
    return { value: String(roundedM), unit: 'm' };
  }
  return { value: (distanceM / 1_000).toFixed(distanceM < 100_000 ? 1 : 0), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = getDistanceParts(distanceM);
  return `${value} ${unit}`;
}

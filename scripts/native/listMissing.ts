/** Returns one problem for each of `expectedValues` that `actualValues` lacks. */
export function listMissing(
  location: string,
  expectedValues: readonly string[],
  actualValues: readonly unknown[] = [],
): string[] {
  return expectedValues
    .filter((value) => !actualValues.includes(value))
    .map((value) => `${location} lacks ${value}`);
}

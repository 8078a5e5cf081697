/** The pack keeps the local names, as on the signs, but visitors search for "Lucerne". */
export function angliciseName(name: string): string {
  return name.replace(/\bLuzern\b/, 'Lucerne');
}

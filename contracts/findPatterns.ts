import type { Pattern, Timetable } from './timetable';

const stationIndexes = new WeakMap<Timetable, Map<string, Pattern[]>>();

/** Returns the patterns that call at a station. Memoised, since a timetable never changes. */
export function findPatterns(timetable: Timetable, station: string): Pattern[] {
  if (!(station in timetable.stationNames)) {
    return [];
  }
  const stationIndex = stationIndexes.get(timetable) ?? new Map<string, Pattern[]>();
  const patterns =
    stationIndex.get(station) ??
    timetable.patterns.filter(({ calls }) => calls.some(([stationKey]) => stationKey === station));
  stationIndexes.set(timetable, stationIndex.set(station, patterns));
  return patterns;
}

/** The symbols are the same in English and German. */
export function formatDuration(minuteCount: number): string {
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h\u00a0${minutes} min`;
}

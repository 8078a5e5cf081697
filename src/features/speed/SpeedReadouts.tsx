export function SpeedReadouts() {
  return null;
}

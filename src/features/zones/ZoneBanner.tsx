export function ZoneBanner() {
  return null;
}

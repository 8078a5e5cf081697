export function OverboardBanner() {
  return null;
}

export function AnchorOverlay() {
  return null;
}

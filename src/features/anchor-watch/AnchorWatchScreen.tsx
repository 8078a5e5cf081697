export default function AnchorWatchScreen() {
  return null;
}

export default function StationsScreen() {
  return null;
}

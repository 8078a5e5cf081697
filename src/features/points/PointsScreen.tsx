export default function PointsScreen() {
  return null;
}

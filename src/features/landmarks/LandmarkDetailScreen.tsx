export default function LandmarkDetailScreen() {
  return null;
}

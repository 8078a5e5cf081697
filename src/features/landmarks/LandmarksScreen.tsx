export default function LandmarksScreen() {
  return null;
}

export default function PointEditorScreen() {
  return null;
}

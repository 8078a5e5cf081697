export default function InfoScreen() {
  return null;
}

export default function InfoSectionScreen() {
  return null;
}

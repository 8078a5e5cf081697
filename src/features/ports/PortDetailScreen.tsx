export default function PortDetailScreen() {
  return null;
}

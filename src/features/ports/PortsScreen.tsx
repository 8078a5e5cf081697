export default function PortsScreen() {
  return null;
}

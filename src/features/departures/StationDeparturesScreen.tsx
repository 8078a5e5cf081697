export default function StationDeparturesScreen() {
  return null;
}

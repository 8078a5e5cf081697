export default function ConditionsScreen() {
  return null;
}

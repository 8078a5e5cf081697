export function BaseMapChoice() {
  return null;
}

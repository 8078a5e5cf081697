export function LakeDataSection() {
  return null;
}

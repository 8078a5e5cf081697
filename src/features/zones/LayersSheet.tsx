export function LayersSheet(_props: { onClose(): void }) {
  return null;
}

import type { LatLon } from '../../../contracts/common';

export function ZoneSheet(_props: { position: LatLon; onClose(): void; onAddPoint(): void }) {
  return null;
}

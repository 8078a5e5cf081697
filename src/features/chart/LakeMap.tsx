import type { MapContentProps } from '../../services/MapView';

export function LakeMap(_props: MapContentProps) {
  return null;
}

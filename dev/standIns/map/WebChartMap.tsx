import type { MapViewProps } from '../../../src/services/MapView';

export function WebChartMap(_props: MapViewProps) {
  return null;
}

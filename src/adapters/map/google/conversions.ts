import type { LatLng } from 'react-native-maps';

import type { LatLon } from '../../../../contracts/common';

/** Google's world is 256 dp wide at zoom 0, and the app's is 512. */
export const GOOGLE_ZOOM_OFFSET = 1;

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** Turns `#RRGGBB` into `#RRGGBBAA`, because Google's shapes have no opacity of their own. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

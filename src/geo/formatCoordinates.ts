import { project } from 'swissgrid';

import type { LatLon } from '../../contracts/common';

/** Keeps a coordinate on one line, so that it is not misread. */
const NO_BREAK_SPACE = '\u00A0';

/** Five decimals resolve about one metre. */
export function formatDecimalDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatWgs84({ lat, lon }: LatLon): string {
  const latText = `${Math.abs(lat).toFixed(5)}°${NO_BREAK_SPACE}${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(5)}°${NO_BREAK_SPACE}${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}

/** Swiss national coordinates, as in `2 688 025 / 1 196 700`. */
export function formatLv95({ lat, lon }: LatLon): string {
  return project([lon, lat])
    .map((metres) => metres.toFixed(0).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE))
    .join(' / ');
}

/** Formats whole degrees with three digits, as in `090°`. */
export function formatBearing(bearingDeg: number): string {
  return `${String(bearingDeg).padStart(3, '0')}°`;
}

import { toKmh, toKnots } from '../../geo/speed';
import type { Settings } from '../settings/settings';

type SpeedUnit = Settings['primarySpeedUnit'];

export const SPEED_UNIT_SYMBOLS: Record<SpeedUnit, string> = { kmh: 'km/h', kn: 'kn' };
export const UNKNOWN_VALUE = '–';

/** Returns the number alone, with one decimal. */
export function formatSpeedValue(speedMps: number | null, unit: SpeedUnit): string {
  if (speedMps === null) {
    return UNKNOWN_VALUE;
  }
  return (unit === 'kmh' ? toKmh(speedMps) : toKnots(speedMps)).toFixed(1);
}

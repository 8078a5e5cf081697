import { GAUGES, type Measurement } from './gauges';

const MAX_CLOCK_SKEW_MS = 15 * 60_000;
const SPIKE_WINDOW_MS = 3_600_000;
const MIN_WINDOW_SIZE = 3;

function isInRange({ quantity, value }: Measurement): boolean {
  return GAUGES[quantity].minValue <= value && value <= GAUGES[quantity].maxValue;
}

function isSpike({ quantity, timeMs, value }: Measurement, measurements: Measurement[]): boolean {
  const values = measurements
    .filter((other) => other.quantity === quantity)
    .filter((other) => Math.abs(other.timeMs - timeMs) <= SPIKE_WINDOW_MS)
    .map((other) => other.value)
    .sort((first, second) => first - second);
  const median = values[Math.floor(values.length / 2)] ?? value;
  return (
    values.length >= MIN_WINDOW_SIZE && Math.abs(value - median) > GAUGES[quantity].maxDeviation
  );
}

/** FOEN's live values are unchecked. Drops those out of range, in the future, or spiking. */
export function selectPlausible(measurements: Measurement[], nowMs: number): Measurement[] {
  const candidates = measurements.filter(
    (measurement) => isInRange(measurement) && measurement.timeMs <= nowMs + MAX_CLOCK_SKEW_MS,
  );
  return candidates.filter((measurement) => !isSpike(measurement, candidates));
}

export interface Sample {
  timeMs: number;
  /** Null is a gap. */
  value: number | null;
}

export interface Point {
  x: number;
  y: number;
}

export interface SparklineGeometry {
  minValue: number;
  maxValue: number;
  /** The runs of consecutive values. Both coordinates run from 0 to 1, with the maximum on top. */
  segments: Point[][];
}

/**
 * Returns null without any value. The vertical axis spans at least `minSpan`, so that the noise of
 * a steady week stays flat.
 */
export function calculateSparkline(samples: Sample[], minSpan: number): SparklineGeometry | null {
  const values = samples.flatMap(({ value }) => value ?? []);
  if (values.length === 0) {
    return null;
  }
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const valueSpan = Math.max(maxValue - minValue, minSpan);
  const middleValue = (minValue + maxValue) / 2;
  const timesMs = samples.map(({ timeMs }) => timeMs);
  const endMs = Math.max(...timesMs);
  const durationMs = Math.max(endMs - Math.min(...timesMs), 1);

  const segments: Point[][] = [[]];
  for (const { timeMs, value } of samples) {
    if (value === null) {
      segments.push([]);
    } else {
      segments[segments.length - 1]?.push({
        x: 1 - (endMs - timeMs) / durationMs,
        y: 0.5 - (value - middleValue) / valueSpan,
      });
    }
  }
  return { minValue, maxValue, segments: segments.filter((segment) => segment.length > 0) };
}

/** Each character is one of 64 levels. The first is the previous close, or `NO_BASELINE`. */
const LEVELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const NO_BASELINE = '.';
const MAX_POINT_COUNT = 40;

/** Values scaled from 0 (lowest) to 1 (highest). */
export interface Sparkline {
  readonly points: readonly number[];
  readonly baseline: number | null;
}

/** Samples `values` evenly, keeping both ends, and scales them together with `baseline`. */
export function buildSparkline(
  values: readonly number[],
  baseline: number | null,
  maxPointCount = MAX_POINT_COUNT,
): Sparkline {
  if (values.length < 2) return { points: [], baseline: null };

  const pointCount = Math.min(values.length, maxPointCount);
  const step = (values.length - 1) / (pointCount - 1);
  const samples = Array.from(
    { length: pointCount },
    (_, index) => values[Math.round(index * step)] ?? 0,
  );
  const min = Math.min(...samples, baseline ?? Infinity);
  const max = Math.max(...samples, baseline ?? -Infinity);
  const scaleValue = (value: number): number => (max === min ? 0.5 : (value - min) / (max - min));
  return {
    points: samples.map(scaleValue),
    baseline: baseline === null ? null : scaleValue(baseline),
  };
}

export function encodeSparkline({ points, baseline }: Sparkline): string {
  if (points.length === 0) return '';
  const prefix = baseline === null ? NO_BASELINE : encodeLevel(baseline);
  return prefix + points.map(encodeLevel).join('');
}

export function decodeSparkline(encoded: string): Sparkline {
  const [prefix = NO_BASELINE, ...levels] = encoded;
  return {
    points: levels.map(decodeLevel),
    baseline: prefix === NO_BASELINE ? null : decodeLevel(prefix),
  };
}

function encodeLevel(value: number): string {
  return LEVELS.charAt(Math.round(value * (LEVELS.length - 1)));
}

function decodeLevel(character: string): number {
  return LEVELS.indexOf(character) / (LEVELS.length - 1);
}

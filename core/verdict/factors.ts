import type { KnownVerdict, Limits, MeasuredFactor } from './types';

/** Absorbs floating-point error, so that 3.6 equals 1.5 × 0.1 × 20 × 1.2. */
const TOLERANCE = 1e-9;

function isPastThreshold(factor: MeasuredFactor, value: number, threshold: number): boolean {
  switch (factor) {
    case 'wave':
      return value > threshold + TOLERANCE;
    case 'wind':
    case 'gust':
      return value >= threshold - TOLERANCE;
    case 'visibility':
      return value < threshold - TOLERANCE;
  }
}

export function rateReading(factor: MeasuredFactor, value: number, limits: Limits): KnownVerdict {
  if (isPastThreshold(factor, value, limits[factor].nogo)) return 'nogo';
  return isPastThreshold(factor, value, limits[factor].caution) ? 'caution' : 'go';
}

/** Positive when `left` is the worse value of `factor`. */
export function compareValues(factor: MeasuredFactor, left: number, right: number): number {
  return factor === 'visibility' ? right - left : left - right;
}

export function mapMeasuredFactors<Value>(
  getValue: (factor: MeasuredFactor) => Value,
): Record<MeasuredFactor, Value> {
  return {
    wave: getValue('wave'),
    gust: getValue('gust'),
    wind: getValue('wind'),
    visibility: getValue('visibility'),
  };
}

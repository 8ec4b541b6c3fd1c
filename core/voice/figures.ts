import { mapMeasuredFactors, rateReading } from '../verdict/factors';
import type { Assessment, Limits, MeasuredFactor } from '../verdict/types';

export type Figures = Record<MeasuredFactor, number | null>;

/** Under this many nautical miles, visibility is shown in tenths. */
const PRECISE_VISIBILITY_NM = 3;

function getStepsPerUnit(factor: MeasuredFactor, value: number): number {
  const isInTenths =
    factor === 'wave' || (factor === 'visibility' && value < PRECISE_VISIBILITY_NM);
  return isInTenths ? 10 : 1;
}

/**
 * Rounds `value` for display to the nearest figure that has the same verdict under `limits`.
 * With a 16 kt limit, 15.6 kt is shown as 15.
 */
export function roundFigure(factor: MeasuredFactor, value: number, limits: Limits): number {
  const stepsPerUnit = getStepsPerUnit(factor, value);
  const stepCount = Math.round(value * stepsPerUnit);
  const nearest = stepCount / stepsPerUnit;
  if (rateReading(factor, nearest, limits) === rateReading(factor, value, limits)) return nearest;
  return (stepCount + Math.sign(value - nearest)) / stepsPerUnit;
}

/** Returns the figures that cards, sentences and the Why sheet all show for `assessment`. */
export function roundFigures({ readings, limits }: Assessment): Figures {
  return mapMeasuredFactors((factor) => {
    const reading = readings[factor];
    return reading && roundFigure(factor, reading.value, limits);
  });
}

export function formatFigure(factor: MeasuredFactor, figure: number | null): string | null {
  if (figure === null) return null;
  return factor === 'wave' ? figure.toFixed(1) : String(figure);
}

/** Returns the highest figure that is still a Go. */
export function findHighestGoFigure(factor: 'wave' | 'wind' | 'gust', limits: Limits): number {
  const threshold = limits[factor].caution;
  const stepsPerUnit = getStepsPerUnit(factor, threshold);
  const stepCount = Math.round(threshold * stepsPerUnit);
  const isGo = rateReading(factor, stepCount / stepsPerUnit, limits) === 'go';
  return (isGo ? stepCount : stepCount - 1) / stepsPerUnit;
}

/**
 * Rounds `threshold` to hundredths in the direction that keeps every figure on its own side:
 * down where the limit is "over" the threshold (waves), and up where it is "at" it.
 */
export function roundThreshold(factor: MeasuredFactor, threshold: number): number {
  // toFixed removes floating-point error, such as the 1.9200000000000004 of 1.5 × 1.28.
  const hundredths = Number((threshold * 100).toFixed(6));
  return (factor === 'wave' ? Math.floor(hundredths) : Math.ceil(hundredths)) / 100;
}

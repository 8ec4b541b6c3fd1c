import type { FactorExplanation, WaterwayReport } from './types';
import type { Instant } from '../schemas/primitives';
import { formatAge } from '../time/formatAge';
import type { CurrentAssessment, MeasuredFactor, Reading, Thresholds } from '../verdict/types';
import { getLocalWavePeriodSec } from '../voice/classifyWeather';
import { roundThreshold } from '../voice/figures';
import { describeDirection } from '../voice/quantities';

const FACTOR_TERMS: Record<MeasuredFactor, { label: string; unit: string; comparison: string }> = {
  wave: { label: 'Waves', unit: 'ft', comparison: 'over' },
  gust: { label: 'Gusts', unit: 'kt', comparison: 'at' },
  wind: { label: 'Wind', unit: 'kt', comparison: 'at' },
  visibility: { label: 'Visibility', unit: 'nm', comparison: 'under' },
};

function describeThresholds(factor: MeasuredFactor, { caution, nogo }: Thresholds): string {
  const { unit, comparison } = FACTOR_TERMS[factor];
  const describeThreshold = (threshold: number): string =>
    `${comparison} ${roundThreshold(factor, threshold)} ${unit}`;
  return `Caution ${describeThreshold(caution)} · No-go ${describeThreshold(nogo)}`;
}

function describeSource({ observation }: Reading, now: Instant): string {
  if (!observation) return 'Weather service forecast';
  const { station, observedAt } = observation;
  const distance = station.distanceMi < 1 ? 'under 1' : Math.round(station.distanceMi);
  return `${station.name}, ${distance} mi · ${formatAge(now - observedAt)}`;
}

function describeShelter({ waterway }: CurrentAssessment, reading: Reading): string[] {
  if (reading.sourceValue === reading.value) return [];
  const source = reading.observation ? 'at the station' : 'forecast for open water';
  const percent = Math.round(waterway.shelterFactor * 100);
  return [
    `${reading.sourceValue.toFixed(1)} ft ${source}; shelter leaves about ${percent}% of that here`,
  ];
}

function describeQualifier(
  current: CurrentAssessment,
  factor: MeasuredFactor,
  reading: Reading,
): string {
  if (factor === 'wave') {
    const periodSec = getLocalWavePeriodSec(current);
    return periodSec === null ? '' : `, ${periodSec} s apart`;
  }
  const hasDirection = factor === 'wind' && reading.value > 0;
  return hasDirection && reading.directionDeg !== null
    ? ` from the ${describeDirection(reading.directionDeg)}`
    : '';
}

export function explainReading(
  { current, figures }: WaterwayReport,
  factor: MeasuredFactor,
  now: Instant,
): FactorExplanation {
  const { label, unit } = FACTOR_TERMS[factor];
  const reading = current.readings[factor];
  const thresholds = describeThresholds(factor, current.limits[factor]);
  if (!reading) {
    const details = [thresholds, 'Nothing recent from a station or the forecast'];
    return { factor, verdict: null, title: `No ${factor} data`, details };
  }
  return {
    factor,
    verdict: current.factorVerdicts[factor],
    title: `${label} ${figures[factor]} ${unit}${describeQualifier(current, factor, reading)}`,
    details: [thresholds, ...describeShelter(current, reading), describeSource(reading, now)],
  };
}

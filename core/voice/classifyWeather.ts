import type { Figures } from './figures';
import type { Margin, ReadingSource, ReasonTraits, Topic } from './reasonTraits';
import type { Warning } from '../schemas/conditions';
import type { Verdict } from '../schemas/status';
import { findMax } from '../verdict/ranking';
import type { Assessment, Factor, MeasuredFactor, Reading } from '../verdict/types';
import { rateWarning } from '../verdict/warnings';

const MEASURED_FACTORS: readonly MeasuredFactor[] = ['wave', 'gust', 'wind', 'visibility'];

/** A Go at this fraction of a Caution threshold is described as close to the limit. */
const NEAR_LIMIT_RATIO = 0.87;

// Margins are fractions of the distance from the Caution threshold to the No-go threshold.
const SLIGHT_MARGIN = 0.25;
const WIDE_CAUTION_MARGIN = 0.8;
const WIDE_NOGO_MARGINS: Record<MeasuredFactor, number> = {
  wave: 3,
  gust: 1,
  wind: 1,
  visibility: 0.3,
};

const GUSTY_SPREAD_KT = 10;
const MAX_SHORT_PERIOD_SEC = 5;
const MIN_LONG_PERIOD_SEC = 9;

function isMeasuredFactor(topic: Topic): topic is MeasuredFactor {
  return MEASURED_FACTORS.some((factor) => factor === topic);
}

function findFactorNearLimit({ readings, limits }: Assessment): MeasuredFactor | undefined {
  const getLimitRatio = (factor: MeasuredFactor): number => {
    const reading = readings[factor];
    if (!reading) return 0;
    const ratio = reading.value / limits[factor].caution;
    return factor === 'visibility' ? 1 / ratio : ratio;
  };
  return findMax(
    MEASURED_FACTORS.filter((factor) => getLimitRatio(factor) >= NEAR_LIMIT_RATIO),
    (left, right) => getLimitRatio(left) - getLimitRatio(right),
  );
}

export function isUsableVerdict(verdict: Verdict): boolean {
  return verdict === 'go' || verdict === 'caution';
}

export function getTopic(assessment: Assessment): Topic {
  if (assessment.verdict === 'go') return findFactorNearLimit(assessment) ?? 'none';
  return assessment.dataGap ?? assessment.limitingFactor;
}

function classifyFactorMargin({ verdict, readings, limits }: Assessment, factor: Factor): Margin {
  if (!isMeasuredFactor(factor) || !readings[factor]) return 'slight';

  const { caution, nogo } = limits[factor];
  const isNogo = verdict === 'nogo';
  const margin = (readings[factor].value - (isNogo ? nogo : caution)) / (nogo - caution);
  if (margin < SLIGHT_MARGIN) return 'slight';
  return margin < (isNogo ? WIDE_NOGO_MARGINS[factor] : WIDE_CAUTION_MARGIN) ? 'moderate' : 'wide';
}

/** Returns the wider margin of the two factors that a reason names. */
export function classifyMargin(assessment: Assessment): Margin {
  const margins = assessment.adverseFactors
    .slice(0, 2)
    .map((factor) => classifyFactorMargin(assessment, factor));
  if (margins.includes('wide')) return 'wide';
  return margins.includes('moderate') ? 'moderate' : 'slight';
}

export function getReadingSource(reading: Reading | null): ReadingSource {
  if (!reading) return 'missing';
  return reading.observation ? 'observed' : 'forecast';
}

export function isForecastTopic({ readings }: Assessment, topic: Topic): boolean {
  if (!isMeasuredFactor(topic)) return topic === 'thunder';
  return getReadingSource(readings[topic]) === 'forecast';
}

export function classifyWind(windKt: number): ReasonTraits['windStrength'] {
  if (windKt <= 2) return 'calm';
  if (windKt <= 6) return 'light';
  return windKt <= 11 ? 'gentle' : 'fresh';
}

export function isGusty({ wind, gust }: Figures): boolean {
  return wind !== null && gust !== null && gust - wind >= GUSTY_SPREAD_KT;
}

export function classifySea(figureFt: number): ReasonTraits['seaState'] {
  if (figureFt <= 0.3) return 'smooth';
  return figureFt <= 0.7 ? 'light_chop' : 'waves';
}

/** Returns null on sheltered water, whose chop does not have the period of the wave source. */
export function getLocalWavePeriodSec({ waterway, readings }: Assessment): number | null {
  const hasSourceSea = waterway.type === 'nearshore' || waterway.shelterFactor === 1;
  const periodSec = Math.round(readings.wave?.periodSec ?? 0);
  return hasSourceSea && periodSec >= 2 ? periodSec : null;
}

export function classifyWavePeriod(periodSec: number | null): ReasonTraits['wavePeriod'] {
  if (periodSec === null) return 'unremarkable';
  if (periodSec <= MAX_SHORT_PERIOD_SEC) return 'short';
  return periodSec >= MIN_LONG_PERIOD_SEC ? 'long' : 'unremarkable';
}

export function classifyWarning(warning: Warning | null): ReasonTraits['warningKind'] {
  if (!warning) return 'other';
  if (rateWarning(warning, 'river') === 'nogo') return 'severe';
  if (rateWarning(warning, 'bay') === 'nogo') return 'open_water';
  if (/fog|smoke|dust/i.test(warning.event)) return 'visibility';
  if (/low water/i.test(warning.event)) return 'low_water';
  return /flood/i.test(warning.event) ? 'flood' : 'other';
}

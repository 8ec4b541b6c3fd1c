import { mapMeasuredFactors, rateReading } from './factors';
import { FACTORS_BY_RANK, findMax } from './ranking';
import { findDataGap, rateThunder } from './safetyFloor';
import type { Assessment, Limits, WeatherSample } from './types';
import { compareWarnings, rateWarning } from './warnings';

/** The verdict rule: the worst factor determines the verdict, and a Go requires sufficient data. */
export function assessSample(sample: WeatherSample, limits: Limits): Assessment {
  const { waterway, readings, thunderPercent, warnings } = sample;
  const worstWarning = findMax(
    warnings,
    (left, right) => compareWarnings(left, right) || left.expires - right.expires,
  );
  const warningFreeVerdict = sample.warningCoverage === 'checked' ? 'go' : null;
  const factorVerdicts: Assessment['factorVerdicts'] = {
    warning: worstWarning ? rateWarning(worstWarning, waterway.type) : warningFreeVerdict,
    thunder: thunderPercent === null ? null : rateThunder(thunderPercent),
    ...mapMeasuredFactors((factor) => {
      const reading = readings[factor];
      return reading && rateReading(factor, reading.value, limits);
    }),
  };

  const nogoFactors = FACTORS_BY_RANK.filter((factor) => factorVerdicts[factor] === 'nogo');
  const cautionFactors = FACTORS_BY_RANK.filter((factor) => factorVerdicts[factor] === 'caution');
  const adverseFactors = [...nogoFactors, ...cautionFactors];
  const [limitingFactor] = adverseFactors;
  const outcome: Pick<Assessment, 'verdict' | 'dataGap'> = limitingFactor
    ? { verdict: nogoFactors.length > 0 ? 'nogo' : 'caution', dataGap: null }
    : (findDataGap(sample) ?? { verdict: 'go', dataGap: null });

  // Lists each field, because adding properties after a spread is slow and this runs for every hour.
  return {
    waterway,
    time: sample.time,
    readings,
    thunderPercent,
    warnings,
    warningCoverage: sample.warningCoverage,
    verdict: outcome.verdict,
    dataGap: outcome.dataGap,
    limitingFactor: limitingFactor ?? 'none',
    factorVerdicts,
    adverseFactors,
    limitingWarning: worstWarning ?? null,
    limits,
  };
}

import { isExpired, isStale } from './age';
import { assessSample } from './assessSample';
import { mapMeasuredFactors } from './factors';
import { getLimits } from './limits';
import { compareVerdicts } from './ranking';
import {
  findWorstReading,
  getForecastReading,
  getForecastValue,
  getWaterwayData,
  listHourStarts,
  listSelectedReadings,
  type WaterwayData,
} from './readings';
import type {
  Assessment,
  AssessmentRequest,
  CurrentAssessment,
  Reading,
  Readings,
  WeatherSample,
} from './types';
import { findWarningsInForce } from './warnings';
import type { Waterway } from '../schemas/launch';
import type { Instant } from '../schemas/primitives';

/** The factors whose age is the age of the verdict. */
const PRIMARY_FACTORS = ['wind', 'wave'] as const;

const EXPIRED_OUTCOME = { verdict: 'unknown', limitingFactor: 'none', dataGap: 'expired' } as const;

function buildCurrentSample(
  { conditions, now }: AssessmentRequest,
  data: WaterwayData,
  readings: Readings,
): WeatherSample {
  const thunderPercents = listHourStarts(conditions.checkedAt, now)
    .map((time) => getForecastValue(data, 'thunderPercent', time))
    .filter((percent) => percent !== null);
  const sinceCheck = { start: conditions.checkedAt, end: Math.max(conditions.checkedAt, now) + 1 };
  const warningsSinceCheck = findWarningsInForce(conditions, data.waterwayId, sinceCheck);
  const warnings = warningsSinceCheck.filter((warning) => warning.expires > now);
  // A warning that ended after the check may have been extended; only a new check can tell.
  const hasWarningEnded = warnings.length < warningsSinceCheck.length;
  return {
    waterway: data.waterway,
    time: now,
    readings,
    thunderPercent: thunderPercents.length > 0 ? Math.max(...thunderPercents) : null,
    warnings,
    warningCoverage: hasWarningEnded ? 'unchecked' : data.warningCoverage,
  };
}

function isUsable({ observation }: Reading, now: Instant): boolean {
  return !observation || !isExpired(observation.observedAt, now);
}

/**
 * Assesses the worst readings since the check, so that aging never improves a verdict.
 * The verdict is unknown when it depended on a reading that has since expired.
 */
function assessSinceCheck(request: AssessmentRequest, data: WaterwayData): Assessment {
  const { conditions, boat, now } = request;
  const limits = getLimits(boat, data.waterway.type);
  const history = mapMeasuredFactors((factor) =>
    listSelectedReadings(data, factor, conditions.checkedAt, now),
  );
  const usableReadings = mapMeasuredFactors((factor) =>
    findWorstReading(
      factor,
      history[factor].filter((reading) => isUsable(reading, now)),
    ),
  );
  const sample = buildCurrentSample(request, data, usableReadings);
  const assessment = assessSample(sample, limits);

  const allReadings = mapMeasuredFactors((factor) => findWorstReading(factor, history[factor]));
  const verdictBeforeExpiry = assessSample({ ...sample, readings: allReadings }, limits).verdict;
  const hasImproved = compareVerdicts(assessment.verdict, verdictBeforeExpiry) < 0;
  return hasImproved ? { ...assessment, ...EXPIRED_OUTCOME } : assessment;
}

/** The assessment at any time of conditions that are too old to use. */
export function assessExpired({ boat, now }: AssessmentRequest, waterway: Waterway): Assessment {
  const emptySample: WeatherSample = {
    waterway,
    time: now,
    readings: mapMeasuredFactors(() => null),
    thunderPercent: null,
    warnings: [],
    warningCoverage: 'unchecked',
  };
  return { ...assessSample(emptySample, getLimits(boat, waterway.type)), ...EXPIRED_OUTCOME };
}

export function assessCurrent(request: AssessmentRequest, waterway: Waterway): CurrentAssessment {
  const { conditions, now, hasRefreshFailed = false } = request;
  const data = getWaterwayData(conditions, waterway);
  const assessment = isExpired(conditions.checkedAt, now)
    ? assessExpired(request, waterway)
    : assessSinceCheck(request, data);

  const observed = PRIMARY_FACTORS.flatMap((factor) => {
    const observation = assessment.readings[factor]?.observation;
    return observation ? [{ factor, observedAt: observation.observedAt }] : [];
  });
  const isForecastOnly = observed.length === 0;
  const hasStaleReading = observed.some(
    ({ factor, observedAt }) => isStale(observedAt, now) && !getForecastReading(data, factor, now),
  );
  return {
    observedAt: isForecastOnly
      ? conditions.checkedAt
      : Math.min(...observed.map(({ observedAt }) => observedAt)),
    isForecastOnly,
    isStale: hasRefreshFailed || isStale(conditions.checkedAt, now) || hasStaleReading,
    // Last, because adding properties after a spread is slow.
    ...assessment,
  };
}

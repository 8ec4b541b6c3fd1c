import type { WaterwayAlertState } from './types';
import { MINUTE_MS } from '../time/durations';
import { assessSample } from '../verdict/assessSample';
import { mapMeasuredFactors } from '../verdict/factors';
import { compareVerdicts } from '../verdict/ranking';
import type { Assessment, KnownVerdict } from '../verdict/types';

// Hysteresis: a reading that oscillates around a threshold must alert only once.
const REARM_MARGIN = 0.1;
const REARM_DELAY_MS = 45 * MINUTE_MS;

/** The verdict without data gaps: a Caution for missing data must not mask one for weather. */
export function getWeatherVerdict({ verdict, dataGap }: Assessment): KnownVerdict {
  return dataGap !== null || verdict === 'unknown' ? 'go' : verdict;
}

function getVerdictWithMargin(assessment: Assessment): KnownVerdict {
  const stricterLimits = mapMeasuredFactors((factor) => {
    const { caution, nogo } = assessment.limits[factor];
    const scale = factor === 'visibility' ? 1 + REARM_MARGIN : 1 - REARM_MARGIN;
    return { caution: caution * scale, nogo: nogo * scale };
  });
  return getWeatherVerdict(assessSample(assessment, stricterLimits));
}

export function updateWaterwayAlertState(
  state: WaterwayAlertState,
  assessment: Assessment,
): WaterwayAlertState {
  const verdict = getWeatherVerdict(assessment);
  if (compareVerdicts(verdict, state.baseline) >= 0) return { baseline: verdict, improvedAt: null };
  // A missing wind reading is not an improvement.
  if (!assessment.readings.wind) return { baseline: state.baseline, improvedAt: null };

  const verdictWithMargin = getVerdictWithMargin(assessment);
  if (compareVerdicts(verdictWithMargin, state.baseline) < 0) {
    return { baseline: verdictWithMargin, improvedAt: null };
  }

  const improvedAt = state.improvedAt ?? assessment.time;
  return assessment.time - improvedAt >= REARM_DELAY_MS
    ? { baseline: verdict, improvedAt: null }
    : { baseline: state.baseline, improvedAt };
}

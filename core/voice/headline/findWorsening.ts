import type { ChangeTime } from './traits';
import type { Waterway } from '../../schemas/launch';
import type { Instant } from '../../schemas/primitives';
import { HOUR_MS } from '../../time/durations';
import { getWeatherVerdict } from '../../trips/waterwayAlertState';
import { assessHours } from '../../verdict/assessHours';
import { MIN_WINDOW_MS } from '../../verdict/findBestWindow';
import { compareVerdicts } from '../../verdict/ranking';
import type { Assessment, AssessmentRequest, WaterwayAssessment } from '../../verdict/types';
import { isUsableVerdict } from '../classifyWeather';

/** An outing that starts near or after sunset still needs to know what follows. */
const MIN_LOOKAHEAD_MS = 3 * HOUR_MS;

export interface Worsening {
  waterway: Waterway;
  time: Instant;
  assessment: Assessment;
}

export interface WaterwayTrend extends WaterwayAssessment {
  worsening: Worsening | undefined;
}

/** Returns the first forecast hour in which a Go or Caution waterway is worse than it is now. */
export function findWorsening(
  request: AssessmentRequest,
  { waterway, current, today }: WaterwayAssessment,
): Worsening | undefined {
  if (!isUsableVerdict(current.verdict)) return undefined;

  const { now } = request;
  const end = Math.max(today.daylight?.end ?? now, now + MIN_LOOKAHEAD_MS);
  const currentVerdict = getWeatherVerdict(current);
  const hour = assessHours(request, current, { start: now, end }).find(
    ({ assessment }) => compareVerdicts(getWeatherVerdict(assessment), currentVerdict) > 0,
  );
  return hour && { waterway, time: hour.start, assessment: hour.assessment };
}

export function classifyChange(worsening: Worsening | undefined, now: Instant): ChangeTime {
  if (!worsening) return 'none';
  if (worsening.time <= now) return 'now';
  return worsening.time - now < MIN_WINDOW_MS ? 'soon' : 'later';
}

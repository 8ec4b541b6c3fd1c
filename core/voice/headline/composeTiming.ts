import { classifyChange, type WaterwayTrend, type Worsening } from './findWorsening';
import type { TimingTraits } from './traits';
import { requireDefined } from '../../requireDefined';
import type { Warning } from '../../schemas/conditions';
import type { Instant } from '../../schemas/primitives';
import { HOUR_MS } from '../../time/durations';
import type { DayAssessment, WaterwayAssessment } from '../../verdict/types';
import { listWarnings } from '../../verdict/warnings';
import { type PhraseValues, renderPhrase } from '../phrasebook';
import { TIMING_PHRASES } from '../phrases/timing';
import { describeInterval, describeTime } from '../times';
import type { VoiceRequest } from '../types';
import { listUpcomingWarnings } from '../upcomingWarnings';
import { describeWaterways } from '../waterwayNames';

const MAX_CLAUSE_COUNT = 2;

interface Timeline {
  home: WaterwayAssessment;
  isUniform: boolean;
  homeChange: Worsening | undefined;
  /** The other waterways that worsen before the home waterway, earliest first. */
  earlierChanges: readonly Worsening[];
  warning: Warning | undefined;
  windowDay: DayAssessment;
}

interface Timing {
  /** Empty when there is nothing to say. */
  text: string;
  /** True when `text` gives a deadline or a warning. */
  isUrgent: boolean;
}

/** Returns tomorrow when today is lost or over, else today. */
function selectWindowDay({ today, tomorrow }: WaterwayAssessment): DayAssessment {
  return today.windowStatus === 'none' || today.windowStatus === 'daylight_over' ? tomorrow : today;
}

function hasSameTiming(left: WaterwayAssessment, right: WaterwayAssessment): boolean {
  const leftWindow = selectWindowDay(left).window;
  const rightWindow = selectWindowDay(right).window;
  return (
    left.current.verdict === right.current.verdict &&
    leftWindow?.verdict === rightWindow?.verdict &&
    leftWindow?.start === rightWindow?.start &&
    leftWindow?.end === rightWindow?.end
  );
}

function buildTimeline(request: VoiceRequest, assessments: readonly WaterwayTrend[]): Timeline {
  const home = requireDefined(assessments[0], 'home waterway');
  const [homeChange, ...otherChanges] = assessments.map(({ worsening }) => worsening);
  // An unknown card does not name the warnings in force, so the headline does.
  const [warning] =
    home.current.verdict === 'unknown'
      ? listWarnings(request.conditions, request.now)
      : listUpcomingWarnings(request);
  return {
    home,
    isUniform: assessments.every((assessment) => hasSameTiming(assessment, home)),
    homeChange,
    earlierChanges: otherChanges
      .filter((change) => change !== undefined)
      .filter(({ time }) => time < (homeChange?.time ?? Infinity))
      .sort((left, right) => left.time - right.time),
    warning,
    windowDay: selectWindowDay(home),
  };
}

function classifyWarningRole(
  { warning, homeChange }: Timeline,
  now: Instant,
): TimingTraits['warning'] {
  if (!warning) return 'none';
  if (warning.onset <= now) return 'in_force';
  // With a second adverse factor, the hour is already worse before the warning's onset.
  const isSoleCause =
    homeChange?.assessment.limitingWarning === warning &&
    homeChange.assessment.adverseFactors.length === 1;
  return isSoleCause || warning.onset === homeChange?.time ? 'deadline' : 'upcoming';
}

function classifyNextWindow({ home, homeChange, windowDay }: Timeline): TimingTraits['nextWindow'] {
  const { window, windowStatus } = windowDay;
  if (!window)
    return windowStatus === 'none' || windowStatus === 'no_forecast' ? windowStatus : 'no_daylight';
  if (windowDay === home.tomorrow) return 'tomorrow';
  const isAfterChange = homeChange !== undefined && window.start >= homeChange.time;
  return isAfterChange || window.verdict !== home.current.verdict ? 'today' : 'steady';
}

function classifyWindowSpan({ window, daylight }: DayAssessment): TimingTraits['windowSpan'] {
  if (!window || window.end !== daylight?.end) return 'partial';
  return window.start === daylight.start ? 'all_day' : 'until_sunset';
}

function classifyDaylight({ windowStatus, hours }: DayAssessment): TimingTraits['daylight'] {
  if (windowStatus !== 'daylight_over') return 'remaining';
  return hours.length > 0 ? 'ending' : 'over';
}

function buildTraits({ now }: VoiceRequest, timeline: Timeline): TimingTraits {
  const { home, homeChange, earlierChanges, windowDay } = timeline;
  const { current, today } = home;
  return {
    tense: 'future',
    homeVerdict: current.verdict,
    homeTopic: current.dataGap ?? current.limitingFactor,
    isUniform: timeline.isUniform,
    homeChange: classifyChange(homeChange, now),
    earlierChange: classifyChange(earlierChanges[0], now),
    changeTopic: (homeChange ?? earlierChanges[0])?.assessment.limitingFactor ?? 'none',
    warning: classifyWarningRole(timeline, now),
    nextWindow: classifyNextWindow(timeline),
    windowVerdict: windowDay.window?.verdict ?? 'none',
    windowSpan: classifyWindowSpan(windowDay),
    isWindowImminent: (windowDay.window?.start ?? Infinity) - now <= HOUR_MS,
    isForecastComplete: today.hours.every(
      ({ assessment, hasForecast }) => hasForecast && assessment.readings.wind !== null,
    ),
    daylight: classifyDaylight(today),
  };
}

function buildValues(request: VoiceRequest, timeline: Timeline): PhraseValues {
  const { home, homeChange, earlierChanges, warning, windowDay } = timeline;
  const [earliestChange] = earlierChanges;
  return {
    homeWaterway: describeWaterways([home], request),
    changeTime: homeChange && describeTime(homeChange.time, request),
    earlierWaterways: describeWaterways(earlierChanges, request),
    earlierTime: earliestChange && describeTime(earliestChange.time, request),
    warningName: warning?.event,
    warningStart: warning && describeTime(warning.onset, request),
    warningEnd: warning && describeTime(warning.expires, request),
    windowStart: windowDay.window ? describeTime(windowDay.window.start, request) : undefined,
    window: windowDay.window
      ? describeInterval(windowDay.window, windowDay.daylight, request)
      : undefined,
  };
}

/** Describes what changes: the deadline, an upcoming warning and the next window. */
export function composeTiming(
  request: VoiceRequest,
  assessments: readonly WaterwayTrend[],
): Timing {
  const timeline = buildTimeline(request, assessments);
  const context = {
    traits: buildTraits(request, timeline),
    values: buildValues(request, timeline),
  };
  const renderClauses = (...names: string[]): string[] =>
    names
      .map((name) => renderPhrase(TIMING_PHRASES, name, context))
      .filter((clause) => clause !== '');

  const urgentClauses = renderClauses('deadline', 'warningNotice');
  const clauses = [...urgentClauses, ...renderClauses('nextWindow')].slice(0, MAX_CLAUSE_COUNT);
  return {
    text: (clauses.length > 0 ? clauses : renderClauses('steady')).join('; '),
    isUrgent: urgentClauses.length > 0,
  };
}

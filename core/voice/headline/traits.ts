import type { Verdict } from '../../schemas/status';
import type { Tense } from '../phrasebook';
import type { DayPart, Topic } from '../reasonTraits';

/** Select the sentence that says where the boat can and cannot go now. */
export interface OverviewTraits {
  tense: Tense;
  homeVerdict: Verdict;
  /**
   * The waterways that the sentence describes: `all` when the verdicts agree, `others` when some
   * are worse than the home waterway, else `home` and those that share its verdict.
   */
  subject: 'all' | 'others' | 'home';
  /** The verdict of the subject. */
  verdict: Verdict;
  /** The limiting factor or data gap of the subject, or `none` when its waterways differ. */
  topic: Topic;
  isPlural: boolean;
  /** True when the subject is the open sea and the home waterway is not. */
  isOutside: boolean;
  /** True when the other sentence gives a deadline or a warning. */
  hasDeadline: boolean;
  /** What qualifies a Go on every waterway. */
  goCaveat: 'none' | 'near_limit' | 'no_waves';
  /** True when no waterway has a Go or Caution window left today. */
  isDayLost: boolean;
  /** Whether a Caution or an unknown waterway besides the subject needs a mention. */
  hasCautionElsewhere: boolean;
  hasUnknownElsewhere: boolean;
  /** The verdict of the waterway to suggest instead of the home waterway. */
  alternativeVerdict: Verdict | 'none';
  /** On how many of the waterways closed to this boat another boat is a Go. */
  otherBoatCoverage: 'none' | 'some' | 'all';
  dayPart: DayPart;
}

/** `soon` leaves too little time for an outing. */
export type ChangeTime = 'none' | 'now' | 'soon' | 'later';

/** Select the sentence that says what changes and when. */
export interface TimingTraits {
  tense: Tense;
  homeVerdict: Verdict;
  homeTopic: Topic;
  /** True when all waterways share the home waterway's verdict and window, so it needs no name. */
  isUniform: boolean;
  /** When the home waterway worsens. */
  homeChange: ChangeTime;
  /** When another usable waterway worsens, if that is before the home waterway does. */
  earlierChange: ChangeTime;
  /** The limiting factor after the change. */
  changeTopic: Topic;
  /** `deadline` is an upcoming warning whose onset is the home waterway's change. */
  warning: 'none' | 'in_force' | 'upcoming' | 'deadline';
  /** `steady`: the best window has already begun, or begins at sunrise with the same verdict. */
  nextWindow: 'steady' | 'today' | 'tomorrow' | 'none' | 'no_forecast' | 'no_daylight';
  windowVerdict: Verdict | 'none';
  windowSpan: 'all_day' | 'until_sunset' | 'partial';
  /** True when the window begins at the next clock hour, as when the forecast missed the weather. */
  isWindowImminent: boolean;
  /** True when the forecast covers the rest of today's daylight. */
  isForecastComplete: boolean;
  daylight: 'remaining' | 'ending' | 'over';
}

import type { Tense } from './phrasebook';
import type { Hull } from '../schemas/boat';
import type { LaunchKind, WaterwayType } from '../schemas/launch';
import type { LimitingFactor, Verdict } from '../schemas/status';
import type { DataGap } from '../verdict/types';

export type Topic = LimitingFactor | DataGap;
export type Margin = 'slight' | 'moderate' | 'wide';
export type ReadingSource = 'observed' | 'forecast' | 'missing';
export type DayPart = 'dawn' | 'morning' | 'afternoon' | 'evening' | 'night';

/** The facts about one waterway that select the phrases of its reason. */
export interface ReasonTraits {
  tense: Tense;
  verdict: Verdict;
  /** The limiting factor or data gap. For a Go, the factor that is near its limit, if any. */
  topic: Topic;
  /** How far the readings are past the threshold of `verdict`. */
  margin: Margin;
  /** True when the topic's reading is a forecast. */
  isForecast: boolean;
  secondFactor: LimitingFactor;
  isSecondForecast: boolean;
  windSource: ReadingSource;
  waveSource: ReadingSource;
  windStrength: 'calm' | 'light' | 'gentle' | 'fresh';
  isGusty: boolean;
  seaState: 'smooth' | 'light_chop' | 'waves';
  /** `unremarkable` also covers a period that is missing or does not apply to the waterway. */
  wavePeriod: 'short' | 'long' | 'unremarkable';
  /** `severe` is No-go on every waterway; `open_water` is No-go on bay and nearshore only. */
  warningKind: 'severe' | 'open_water' | 'visibility' | 'low_water' | 'flood' | 'other';
  /** A warning that starts later today. `repeat` has the same name as the limiting warning. */
  upcomingWarning: 'none' | 'new' | 'repeat';
  isClearingForecast: boolean;
  /** True when any waterway of the launch is a Go or a Caution. */
  hasUsableWaterway: boolean;
  hull: Hull;
  waterwayType: WaterwayType;
  launchKind: LaunchKind;
  dayPart: DayPart;
  /**
   * `brief` shortens the consequence, `compact` also omits the second factor, and `minimal` also
   * omits the waterway.
   */
  detail: 'full' | 'brief' | 'compact' | 'minimal';
}

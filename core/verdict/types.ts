import type { BoatProfile } from '../schemas/boat';
import type {
  Conditions,
  Interval,
  Observation,
  Warning,
  WarningCoverage,
} from '../schemas/conditions';
import type { Waterway } from '../schemas/launch';
import type { Instant } from '../schemas/primitives';
import type { LimitingFactor, Verdict } from '../schemas/status';

export type KnownVerdict = Exclude<Verdict, 'unknown'>;
export type Factor = Exclude<LimitingFactor, 'none'>;
export type MeasuredFactor = 'wave' | 'gust' | 'wind' | 'visibility';

export interface AssessmentRequest {
  conditions: Conditions;
  boat: BoatProfile;
  now: Instant;
  /** True when the device is offline or its last refresh failed. Default: false. */
  hasRefreshFailed?: boolean;
}

export interface Reading {
  /** Knots, feet or nautical miles. For waves, the local height after `shelterFactor`. */
  value: number;
  /** The value at the source. Differs from `value` only for waves. */
  sourceValue: number;
  /** Null when the value is a forecast. */
  observation: Observation | null;
  directionDeg: number | null;
  periodSec: number | null;
}

export type Readings = Record<MeasuredFactor, Reading | null>;

/** The weather on one waterway at one time, independent of any boat. */
export interface WeatherSample {
  waterway: Waterway;
  time: Instant;
  readings: Readings;
  thunderPercent: number | null;
  /** The relevant warnings in force on this waterway. */
  warnings: readonly Warning[];
  warningCoverage: WarningCoverage;
}

export interface Thresholds {
  caution: number;
  nogo: number;
}

/** Waves are limited above their thresholds, wind and gusts at or above, visibility below. */
export type Limits = Record<MeasuredFactor, Thresholds>;

/** Why the data is insufficient for a Go. */
export type DataGap = 'no_wind' | 'no_readings' | 'warnings_unchecked' | 'retired_zone' | 'expired';

export interface Assessment extends WeatherSample {
  verdict: Verdict;
  /** `none` for Go, for unknown, and for a Caution that `dataGap` caused. */
  limitingFactor: LimitingFactor;
  /** Null for a factor without data. */
  factorVerdicts: Record<Factor, KnownVerdict | null>;
  /** The factors at Caution or No-go, worst first, with ties in the specified rank order. */
  adverseFactors: readonly Factor[];
  /** The warning behind `factorVerdicts.warning`, when that is Caution or No-go. */
  limitingWarning: Warning | null;
  /** Set only when missing data, not weather, determined `verdict`. */
  dataGap: DataGap | null;
  limits: Limits;
}

export interface CurrentAssessment extends Assessment {
  /** Time of the oldest station wind or wave used, else `Conditions.checkedAt`. */
  observedAt: Instant;
  /** True when neither wind nor wave comes from a station. */
  isForecastOnly: boolean;
  isStale: boolean;
}

/** At most one clock hour, clipped to the current time and to daylight. */
export interface HourAssessment extends Interval {
  assessment: Assessment;
  /** False when the hour has neither a wind nor a wave forecast. */
  hasForecast: boolean;
}

export interface LaunchWindow extends Interval {
  verdict: 'go' | 'caution';
}

/** One waterway over the remaining daylight of one local day. */
export interface DayAssessment {
  date: string;
  daylight: Interval | null;
  hours: readonly HourAssessment[];
  /**
   * `none`: the forecast has no Go or Caution run of an hour.
   * `daylight_over`: under an hour of daylight remains. `no_daylight`: polar night.
   */
  windowStatus: 'found' | 'none' | 'no_forecast' | 'daylight_over' | 'no_daylight';
  /** Set exactly when `windowStatus` is `found`. */
  window: LaunchWindow | null;
}

export interface WaterwayAssessment {
  waterway: Waterway;
  current: CurrentAssessment;
  today: DayAssessment;
  tomorrow: DayAssessment;
}

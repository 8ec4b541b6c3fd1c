import type { Boat } from '../schemas/boat';
import type { Verdict } from '../schemas/status';
import type { Factor, KnownVerdict, MeasuredFactor, WaterwayAssessment } from '../verdict/types';
import type { VoiceRequest } from '../voice/types';

export interface ReportRequest extends VoiceRequest {
  boat: Boat;
}

export interface Headline {
  verdict: Verdict;
  /** For example "Go on the Intracoastal". */
  title: string;
  /** At most two sentences. */
  summary: string;
  isStale: boolean;
}

export interface WindowSummary {
  /** For example "Now to 1 pm" or "No good window today." */
  title: string;
  /** For example "On the Intracoastal". */
  subtitle: string;
  /** The `DayAssessment` that the text describes and the band draws. */
  day: 'today' | 'tomorrow';
}

export interface WaterwayReport extends WaterwayAssessment {
  /** For example "Intracoastal". Distinct among a launch's waterways. */
  title: string;
  /** For example "Tolomato River". */
  subtitle: string;
  reason: string;
  /** Unitless figures, rounded so that none contradicts the verdict. Null without a reading. */
  figures: Record<MeasuredFactor, string | null>;
  windowSummary: WindowSummary;
}

export interface TodayReport {
  headline: Headline;
  /** In the launch's order, home waterway first. */
  waterways: readonly WaterwayReport[];
  /** Set when the water is under 60°F. */
  coldWaterAdvice: string | null;
  /** True when any waterway is stale. */
  isStale: boolean;
}

export interface FactorExplanation {
  factor: Factor;
  /** Null without data. */
  verdict: KnownVerdict | null;
  /** For example "Waves 2.3 ft, 7 s apart". */
  title: string;
  /** Limits, shelter arithmetic and source, one line each. */
  details: readonly string[];
}

/** The content of the Why sheet. */
export interface WaterwayExplanation {
  summary: string;
  factors: readonly FactorExplanation[];
  otherBoats: readonly { boat: Boat; verdict: Verdict }[];
}

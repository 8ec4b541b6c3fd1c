/**
 * Five rules for hazards that the boat formulas do not cover. Each can only make a verdict
 * stricter. docs/verdict.md gives the reason for each.
 */
import type { DataGap, KnownVerdict, WeatherSample } from './types';
import { MINUTE_MS } from '../time/durations';

// Rule 1: shelter does not protect against these events.
const NOGO_EVERYWHERE_EVENTS: ReadonlySet<string> = new Set([
  'special marine warning',
  'storm warning',
  'tropical storm warning',
  'hurricane warning',
  'typhoon warning',
  'hurricane force wind warning',
  'extreme wind warning',
  'storm surge warning',
  'tsunami warning',
  'tornado warning',
  'severe thunderstorm warning',
]);

/** `eventName` is in lower case. */
export function isNogoEverywhere(eventName: string): boolean {
  return NOGO_EVERYWHERE_EVENTS.has(eventName);
}

// Rule 2: gusts have a No-go limit as well as a Caution limit.
const NOGO_GUST_MARGIN_KT = 8;

export function getNogoGustKt(nogoWindKt: number): number {
  return nogoWindKt + NOGO_GUST_MARGIN_KT;
}

// Rule 3: forecast thunderstorms count for their hour.
export const THUNDER_PERCENT_THRESHOLDS = { caution: 25, nogo: 55 } as const;

export function rateThunder(thunderPercent: number): KnownVerdict {
  if (thunderPercent >= THUNDER_PERCENT_THRESHOLDS.nogo) return 'nogo';
  return thunderPercent >= THUNDER_PERCENT_THRESHOLDS.caution ? 'caution' : 'go';
}

// Rules 4 and 5: a Go requires a wind reading and a successful check for warnings.
/** A warnings response older than this makes `warningCoverage` `unchecked`. */
export const MAX_WARNINGS_AGE_MS = 30 * MINUTE_MS;

interface DataGapResult {
  verdict: 'caution' | 'unknown';
  dataGap: DataGap;
}

/** Returns what replaces a Go for `sample`, or null when its data supports a Go. */
export function findDataGap({ readings, warningCoverage }: WeatherSample): DataGapResult | null {
  if (!readings.wind && !readings.wave) return { verdict: 'unknown', dataGap: 'no_readings' };
  if (warningCoverage === 'unchecked') return { verdict: 'caution', dataGap: 'warnings_unchecked' };
  if (warningCoverage === 'retired_zone') return { verdict: 'caution', dataGap: 'retired_zone' };
  if (!readings.wind) return { verdict: 'caution', dataGap: 'no_wind' };
  return null;
}

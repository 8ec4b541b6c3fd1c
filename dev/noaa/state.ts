import { getTypicalWeather, type Weather } from './weather';
import type { Coordinates, Instant } from '../../core/schemas/primitives';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';

/** Exact values that replace the typical weather: constant, or by time and position. */
export type WeatherOverride =
  Partial<Weather> | ((time: Instant, position: Coordinates) => Partial<Weather>);

export interface AlertInput {
  /** The weather service's event name, such as "Small Craft Advisory". */
  event: string;
  /** Default: `marine`. */
  scope?: 'marine' | 'land';
  /** Default: every zone of `scope` in the catalog. */
  zoneIds?: string[];
  /** Default: one hour ago. */
  onset?: Instant;
  /** Default: 12 hours after `onset`. */
  ends?: Instant;
  description?: string;
}

export interface Alert extends AlertInput {
  /** The VTEC event number, which is the same for every issue of the alert. */
  eventNumber: number;
  onset: Instant;
  ends: Instant;
  /** The send time of each issue, oldest first. */
  issueTimes: Instant[];
}

/** Everything that the fake's responses are derived from, except the catalog and the time. */
export interface NoaaState {
  weekStart: Instant;
  observations: WeatherOverride;
  forecast: WeatherOverride;
  /** The minimum age of a station's newest row. */
  observationAgeMs: number;
  /** The time of one high tide at every station. Null gives each station its own phase. */
  highTideAt: Instant | null;
  alerts: Alert[];
  retiredZoneIds: string[];
}

export function createDefaultState(now: Instant): NoaaState {
  return {
    weekStart: now,
    observations: {},
    forecast: {},
    observationAgeMs: 5 * MINUTE_MS,
    highTideAt: null,
    alerts: [],
    retiredZoneIds: [],
  };
}

export function floorTime(time: Instant, stepMs: number): Instant {
  return Math.floor(time / stepMs) * stepMs;
}

export function createAlert(input: AlertInput, eventNumber: number, now: Instant): Alert {
  const onset = input.onset ?? floorTime(now, HOUR_MS) - HOUR_MS;
  const ends = input.ends ?? onset + 12 * HOUR_MS;
  return { ...input, eventNumber, onset, ends, issueTimes: [Math.min(onset, now)] };
}

function resolveOverride(
  override: WeatherOverride,
  position: Coordinates,
  time: Instant,
): Partial<Weather> {
  return typeof override === 'function' ? override(time, position) : override;
}

export function getObservedWeather(
  state: NoaaState,
  position: Coordinates,
  time: Instant,
): Weather {
  return {
    ...getTypicalWeather(position, time, state.weekStart),
    ...resolveOverride(state.observations, position, time),
  };
}

/** Forecasters work in whole knots and feet. Overrides are not rounded. */
export function getForecastWeather(
  state: NoaaState,
  position: Coordinates,
  time: Instant,
): Weather {
  const typical = getTypicalWeather(position, time, state.weekStart);
  return {
    ...typical,
    windKt: Math.round(typical.windKt),
    gustKt: Math.round(typical.gustKt),
    waveFt: Math.round(typical.waveFt),
    ...resolveOverride(state.forecast, position, time),
  };
}

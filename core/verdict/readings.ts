import { isExpired, isStale, listAgeTransitions } from './age';
import { compareValues } from './factors';
import { findMax } from './ranking';
import type { MeasuredFactor, Reading } from './types';
import { requireDefined } from '../requireDefined';
import type {
  Conditions,
  HourlyForecast,
  Observation,
  WaterwayConditions,
} from '../schemas/conditions';
import type { Waterway } from '../schemas/launch';
import type { Instant } from '../schemas/primitives';
import { HOUR_MS } from '../time/durations';
import { splitByHour } from '../time/intervals';

/** A buoy's visibility sensor reports this value for any visibility at or above it. */
const BUOY_VISIBILITY_CEILING_NM = 1.6;

const FIELD_BY_FACTOR = {
  wave: 'waveFt',
  gust: 'gustKt',
  wind: 'windKt',
  visibility: 'visibilityNm',
} as const;

export interface WaterwayData extends WaterwayConditions {
  waterway: Waterway;
}

export function getWaterwayData(conditions: Conditions, waterway: Waterway): WaterwayData {
  const data = conditions.waterways.find(({ waterwayId }) => waterwayId === waterway.id);
  // The spread comes last, because adding properties after one is slow.
  return { waterway, ...requireDefined(data, `conditions of waterway ${waterway.id}`) };
}

export function getForecastValue(
  { forecast }: WaterwayData,
  series: Exclude<keyof HourlyForecast, 'startsAt'>,
  time: Instant,
): number | null {
  return forecast?.[series][Math.floor((time - forecast.startsAt) / HOUR_MS)] ?? null;
}

function toLocalValue(data: WaterwayData, factor: MeasuredFactor, sourceValue: number): number {
  return factor === 'wave' ? sourceValue * data.waterway.shelterFactor : sourceValue;
}

export function getForecastReading(
  data: WaterwayData,
  factor: MeasuredFactor,
  time: Instant,
): Reading | null {
  const sourceValue = getForecastValue(data, FIELD_BY_FACTOR[factor], time);
  if (sourceValue === null) return null;
  return {
    value: toLocalValue(data, factor, sourceValue),
    sourceValue,
    observation: null,
    directionDeg: factor === 'wind' ? getForecastValue(data, 'windDirectionDeg', time) : null,
    periodSec: factor === 'wave' ? getForecastValue(data, 'wavePeriodSec', time) : null,
  };
}

function toReading(data: WaterwayData, factor: MeasuredFactor, observation: Observation): Reading {
  return {
    value: toLocalValue(data, factor, observation.value),
    sourceValue: observation.value,
    observation,
    directionDeg: observation.directionDeg ?? null,
    periodSec: observation.periodSec ?? null,
  };
}

function isSensorCeiling(factor: MeasuredFactor, { value, station }: Observation): boolean {
  return factor === 'visibility' && station.kind === 'buoy' && value === BUOY_VISIBILITY_CEILING_NM;
}

export function findWorstReading(
  factor: MeasuredFactor,
  readings: readonly Reading[],
): Reading | null {
  return findMax(readings, (left, right) => compareValues(factor, left.value, right.value)) ?? null;
}

/** The first fresh observation, else the worse of the first stale observation and the forecast. */
function selectReading(data: WaterwayData, factor: MeasuredFactor, time: Instant): Reading | null {
  const observations = data.observations[FIELD_BY_FACTOR[factor]].filter(
    (observation) =>
      !isExpired(observation.observedAt, time) && !isSensorCeiling(factor, observation),
  );
  const freshObservation = observations.find(({ observedAt }) => !isStale(observedAt, time));
  if (freshObservation) return toReading(data, factor, freshObservation);

  const forecastReading = getForecastReading(data, factor, time);
  const [staleObservation] = observations;
  if (!staleObservation) return forecastReading;
  const staleReading = toReading(data, factor, staleObservation);
  return forecastReading ? findWorstReading(factor, [staleReading, forecastReading]) : staleReading;
}

/** Returns `start` and the start of each later clock hour up to and including `end`. */
export function listHourStarts(start: Instant, end: Instant): Instant[] {
  return splitByHour({ start, end: Math.max(start, end) + 1 }).map((hour) => hour.start);
}

/** Returns every reading that was the selected one at some time from `checkedAt` to `now`. */
export function listSelectedReadings(
  data: WaterwayData,
  factor: MeasuredFactor,
  checkedAt: Instant,
  now: Instant,
): Reading[] {
  // The selection changes only when the forecast hour or an observation's age class changes.
  const ageTransitions = data.observations[FIELD_BY_FACTOR[factor]]
    .filter(({ observedAt }) => isStale(observedAt, now))
    .flatMap(({ observedAt }) => listAgeTransitions(observedAt))
    .filter((time) => time > checkedAt && time <= now);
  return [...listHourStarts(checkedAt, now), ...ageTransitions]
    .map((time) => selectReading(data, factor, time))
    .filter((reading) => reading !== null);
}

import * as z from 'zod';

import type { Feed } from './feed';
import { type LayerValue, parseNumericLayer, parseWeatherLayer } from './nwsGridLayers';
import { parseJsonBody } from './parsing';
import type { HourlyForecast } from '../../../core/schemas/conditions';
import { type Instant, instantSchema } from '../../../core/schemas/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { floorToHour } from '../../../core/time/intervals';

export interface GridForecast extends HourlyForecast {
  updatedAt: Instant;
}

/** No layer reaches further than 8 days. */
const HOUR_COUNT = 8 * 24;
const MAX_UPDATE_AGE_MS = DAY_MS;

const bodySchema = z.object({ properties: z.looseObject({ updateTime: instantSchema }) });

/** The provider can answer 200 with a grid that its office stopped updating days ago. */
export function isGridExpired(updatedAt: Instant, now: Instant): boolean {
  return now - updatedAt > MAX_UPDATE_AGE_MS;
}

/** Gives each hour the worst of the values that overlap it, or null when none does. */
function buildHourlySeries(
  values: readonly LayerValue[],
  startsAt: Instant,
  pickWorse: (first: number, second: number) => number = Math.max,
): (number | null)[] {
  const series = new Array<number | null>(HOUR_COUNT).fill(null);
  for (const { start, end, value } of values) {
    const startIndex = Math.max(0, Math.floor((start - startsAt) / HOUR_MS));
    const endIndex = Math.min(HOUR_COUNT, Math.ceil((end - startsAt) / HOUR_MS));
    for (let index = startIndex; index < endIndex; index += 1) {
      series[index] = pickWorse(series[index] ?? value, value);
    }
  }
  return series;
}

/** Cells without a wave forecast carry a height of 0 for the whole week. */
function dropFillerWaves(heights: LayerValue[]): LayerValue[] {
  return heights.every(({ value }) => value === 0) ? [] : heights;
}

/** Parses a raw forecast grid into hourly series that start with the hour containing `now`. */
export function parseGridForecast(body: string, now: Instant): GridForecast {
  const { updateTime, ...layers } = parseJsonBody(body, bodySchema).properties;
  if (isGridExpired(updateTime, now)) {
    throw new Error(`Grid updateTime ${new Date(updateTime).toISOString()} is over 24 hours old`);
  }

  const winds = parseNumericLayer(layers.windSpeed, 'speedKt');
  const gusts = parseNumericLayer(layers.windGust, 'speedKt');
  const directions = parseNumericLayer(layers.windDirection, 'directionDeg');
  const waves = dropFillerWaves(parseNumericLayer(layers.waveHeight, 'heightFt'));
  const periods = parseNumericLayer(layers.wavePeriod, 'periodSec');
  const visibilities = parseNumericLayer(layers.visibility, 'distanceNm');
  const thunderPercents = parseNumericLayer(layers.probabilityOfThunder, 'percent');
  const weather = parseWeatherLayer(layers.weather);
  if (winds.length === 0 && waves.length === 0) throw new Error('Grid has no wind or wave value');

  const startsAt = floorToHour(now);
  return {
    updatedAt: updateTime,
    startsAt,
    windKt: buildHourlySeries(winds, startsAt),
    windDirectionDeg: buildHourlySeries(directions, startsAt),
    gustKt: buildHourlySeries(gusts, startsAt),
    waveFt: buildHourlySeries(waves, startsAt),
    wavePeriodSec: buildHourlySeries(periods, startsAt),
    visibilityNm: buildHourlySeries([...visibilities, ...weather.visibilityNm], startsAt, Math.min),
    thunderPercent: buildHourlySeries([...thunderPercents, ...weather.thunderPercent], startsAt),
  };
}

/** Keyed by `PointMetadata.gridCell`. */
export const gridsFeed: Feed<GridForecast> = {
  name: 'grids',
  provider: 'nws',
  kind: 'live',
  maxAgeMs: 15 * MINUTE_MS,
  retentionMs: MAX_UPDATE_AGE_MS,
  buildRequest: (gridCell) => ({ path: `/gridpoints/${gridCell}`, maxBodyBytes: 2_000_000 }),
  parse: (body, { now }) => parseGridForecast(body, now),
};

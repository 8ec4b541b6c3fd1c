import type { NoaaContext } from './context';
import { floorTime, getForecastWeather } from './state';
import type { Weather } from './weather';
import {
  formatNwsTime,
  METERS_PER_FOOT,
  METERS_PER_NAUTICAL_MILE,
  NWS_OFFICE_ID,
} from './wireFormat';
import type { Coordinates, Instant } from '../../core/schemas/primitives';
import { HOUR_MS } from '../../core/time/durations';

export interface GridCell {
  gridX: number;
  gridY: number;
}

interface LayerValue<Value> {
  validTime: string;
  value: Value;
}

/** About 2.5 km. One grid spans the globe, so a cell's position follows from its indexes. */
const CELL_SIZE_DEG = 0.025;
const HOURS_BEFORE_UPDATE = 6;
const FORECAST_HOUR_COUNT = HOURS_BEFORE_UPDATE + 180;
const VISIBILITY_HOUR_COUNT = HOURS_BEFORE_UPDATE + 36;
const KILOMETERS_PER_NAUTICAL_MILE = METERS_PER_NAUTICAL_MILE / 1000;

export function getGridCell({ lat, lon }: Coordinates): GridCell {
  return {
    gridX: Math.round((lon + 180) / CELL_SIZE_DEG),
    gridY: Math.round((lat + 90) / CELL_SIZE_DEG),
  };
}

function formatValidTime(start: Instant, hourCount: number): string {
  const dayPart = hourCount >= 24 ? `${Math.floor(hourCount / 24)}D` : '';
  const hourPart = hourCount % 24 > 0 ? `T${hourCount % 24}H` : '';
  return `${formatNwsTime(start)}/P${dayPart}${hourPart}`;
}

/** Merges each run of equal hourly values into one interval, as the real service does. */
function mergeHours<Value>(start: Instant, hourlyValues: Value[]): LayerValue<Value>[] {
  const intervals: LayerValue<Value>[] = [];
  let runStartIndex = 0;
  hourlyValues.forEach((value, index) => {
    if (value === hourlyValues[index + 1]) return;
    const validTime = formatValidTime(start + runStartIndex * HOUR_MS, index + 1 - runStartIndex);
    intervals.push({ validTime, value });
    runStartIndex = index + 1;
  });
  return intervals;
}

function getThunderCoverage({ thunderPercent }: Weather): string | null {
  if (thunderPercent === null || thunderPercent < 15) return null;
  if (thunderPercent < 25) return 'slight_chance';
  return thunderPercent < 55 ? 'chance' : 'likely';
}

function buildWeatherLayer(start: Instant, hours: Weather[]): object {
  const values = mergeHours(start, hours.map(getThunderCoverage)).map(
    ({ validTime, value: coverage }) => ({
      validTime,
      value: [
        {
          coverage,
          weather: coverage === null ? null : 'thunderstorms',
          intensity: null,
          visibility: { unitCode: 'wmoUnit:km', value: null },
          attributes: [],
        },
      ],
    }),
  );
  return { values };
}

export function buildGridProperties({ clock, state }: NoaaContext, cell: GridCell): object {
  const position = { lat: cell.gridY * CELL_SIZE_DEG - 90, lon: cell.gridX * CELL_SIZE_DEG - 180 };
  const updateTime = floorTime(clock.now(), HOUR_MS);
  const start = updateTime - HOURS_BEFORE_UPDATE * HOUR_MS;
  const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
    getForecastWeather(state, position, start + hourIndex * HOUR_MS),
  );

  function buildLayer(field: keyof Weather, uom?: string, unitFactor = 1): object {
    const hourlyValues = hours
      .slice(0, field === 'visibilityNm' ? VISIBILITY_HOUR_COUNT : FORECAST_HOUR_COUNT)
      .map(({ [field]: value }) => (value === null ? null : value * unitFactor));
    if (hourlyValues.every((value) => value === null)) return { values: [] };
    return { uom, values: mergeHours(start, hourlyValues) };
  }

  return {
    updateTime: formatNwsTime(updateTime),
    validTimes: formatValidTime(start, FORECAST_HOUR_COUNT),
    gridId: NWS_OFFICE_ID,
    ...cell,
    windDirection: buildLayer('windDirectionDeg', 'wmoUnit:degree_(angle)'),
    windSpeed: buildLayer('windKt', 'wmoUnit:km_h-1', KILOMETERS_PER_NAUTICAL_MILE),
    windGust: buildLayer('gustKt', 'wmoUnit:km_h-1', KILOMETERS_PER_NAUTICAL_MILE),
    weather: buildWeatherLayer(start, hours),
    hazards: { values: [] },
    visibility: buildLayer('visibilityNm', 'wmoUnit:m', METERS_PER_NAUTICAL_MILE),
    waveHeight: buildLayer('waveFt', 'wmoUnit:m', METERS_PER_FOOT),
    wavePeriod: buildLayer('wavePeriodSec', 'nwsUnit:s'),
    probabilityOfThunder: buildLayer('thunderPercent'),
  };
}

import { requireDefined } from '../../core/requireDefined';
import type { Coordinates, Instant } from '../../core/schemas/primitives';
import { DAY_MS, HOUR_MS } from '../../core/time/durations';

/** A null field is a reading that the provider lacks. */
export interface Weather {
  windKt: number | null;
  gustKt: number | null;
  windDirectionDeg: number | null;
  waveFt: number | null;
  wavePeriodSec: number | null;
  visibilityNm: number | null;
  waterTemperatureF: number | null;
  thunderPercent: number | null;
}

/** 10 statute miles, the weather service's value for clear air. */
const CLEAR_VISIBILITY_NM = 8.69;

/** Go for every boat of 12 ft or more, on every waterway. */
export const CALM_WEATHER: Weather = {
  windKt: 6,
  gustKt: 8,
  windDirectionDeg: 90,
  waveFt: 0.7,
  wavePeriodSec: 8,
  visibilityNm: CLEAR_VISIBILITY_NM,
  waterTemperatureF: 75,
  thunderPercent: 0,
};

/** A repeating week: sea breezes, a front on the third and fourth days, then high pressure. */
const WEEK_PATTERN = [
  { morningWindKt: 5, peakWindKt: 17, windDirectionDeg: 110, peakThunderPercent: 10 },
  { morningWindKt: 4, peakWindKt: 8, windDirectionDeg: 140, peakThunderPercent: 5 },
  { morningWindKt: 7, peakWindKt: 15, windDirectionDeg: 210, peakThunderPercent: 60 },
  { morningWindKt: 18, peakWindKt: 26, windDirectionDeg: 330, peakThunderPercent: 0 },
  { morningWindKt: 8, peakWindKt: 13, windDirectionDeg: 20, peakThunderPercent: 0 },
  { morningWindKt: 3, peakWindKt: 7, windDirectionDeg: 70, peakThunderPercent: 0 },
  { morningWindKt: 4, peakWindKt: 8, windDirectionDeg: 100, peakThunderPercent: 35 },
];

const BREEZE_START_HOUR = 9;
const BREEZE_DURATION_HOURS = 13;

/** Mean solar time at `position`, as milliseconds since the epoch's local midnight. */
function getSolarTime(time: Instant, position: Coordinates): number {
  return time + (position.lon / 15) * HOUR_MS;
}

/** 0 overnight and in the morning, rising to 1 in mid-afternoon. */
function getBreezeFraction(solarHour: number): number {
  const progress = (solarHour - BREEZE_START_HOUR) / BREEZE_DURATION_HOURS;
  return progress > 0 && progress < 1 ? Math.sin(progress * Math.PI) ** 2 : 0;
}

/** The weather without overrides. The week pattern begins on the local day of `weekStart`. */
export function getTypicalWeather(
  position: Coordinates,
  time: Instant,
  weekStart: Instant,
): Record<keyof Weather, number> {
  const solarTime = getSolarTime(time, position);
  const dayIndex =
    Math.floor(solarTime / DAY_MS) - Math.floor(getSolarTime(weekStart, position) / DAY_MS);
  const day = requireDefined(WEEK_PATTERN.at(dayIndex % WEEK_PATTERN.length), `day ${dayIndex}`);
  const breezeFraction = getBreezeFraction((solarTime % DAY_MS) / HOUR_MS);
  const regionalFactor = 1 + 0.1 * Math.sin(position.lat + position.lon);
  const windKt =
    regionalFactor * (day.morningWindKt + breezeFraction * (day.peakWindKt - day.morningWindKt));

  return {
    windKt,
    gustKt: windKt * 1.25 + 1,
    windDirectionDeg: day.windDirectionDeg,
    waveFt: 0.8 + 0.007 * windKt ** 2,
    wavePeriodSec: Math.round(8 - 3 * breezeFraction),
    visibilityNm: CLEAR_VISIBILITY_NM,
    waterTemperatureF: Math.min(84, 112 - 1.2 * Math.abs(position.lat)),
    thunderPercent: Math.round(day.peakThunderPercent * breezeFraction),
  };
}

import { requireDefined } from '../../core/requireDefined';
import type { Boat } from '../../core/schemas/boat';
import type { Calendar, Conditions, Observation, Warning } from '../../core/schemas/conditions';
import type { LaunchPoint, Waterway } from '../../core/schemas/launch';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { floorToHour } from '../../core/time/intervals';

const UTC_OFFSET_MS = -4 * HOUR_MS;
const FORECAST_HOUR_COUNT = 48;

/** Returns the instant of a local `clockTime` (HH:mm) on Saturday 2027-05-15 plus `dayOffset`. */
export function parseLocalTime(clockTime: string, dayOffset = 0) {
  return Date.parse(`2027-05-15T${clockTime}:00Z`) - UTC_OFFSET_MS + dayOffset * DAY_MS;
}

export const NOW = parseLocalTime('07:10');

export function buildBoat(overrides: Partial<Boat> = {}): Boat {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    userId: '00000000-0000-4000-8000-0000000000aa',
    name: 'Mudminnow',
    lengthFt: 16,
    hull: 'skiff',
    createdAt: NOW - DAY_MS,
    ...overrides,
  };
}

export const SKIFF = buildBoat();
export const CENTER_CONSOLE = buildBoat({
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Second Wind',
  lengthFt: 24,
  hull: 'center_console',
});

export function buildWaterway(overrides: Partial<Waterway> = {}): Waterway {
  return {
    id: 'nearshore',
    name: 'Atlantic, off St. Augustine Inlet',
    type: 'nearshore',
    shelterFactor: 1,
    point: { lat: 29.91, lon: -81.24 },
    waveForecastPoint: { lat: 29.91, lon: -81.24 },
    marineZones: ['AMZ452'],
    windStationIds: ['SAUF1'],
    waveStationIds: ['41117'],
    ...overrides,
  };
}

export const NEARSHORE = buildWaterway();
export const BAY = buildWaterway({
  id: 'bay',
  name: 'Matanzas Bay',
  type: 'bay',
  shelterFactor: 0.7,
});
export const ICW = buildWaterway({
  id: 'icw',
  name: 'Tolomato River',
  type: 'icw',
  shelterFactor: 0.5,
});
export const RIVER = buildWaterway({
  id: 'river',
  name: 'San Sebastian River',
  type: 'river',
  shelterFactor: 0.3,
});

export function buildLaunch(overrides: Partial<LaunchPoint> = {}): LaunchPoint {
  return {
    id: 'fl-vilano-ramp',
    kind: 'ramp',
    name: 'Vilano Ramp',
    town: 'St. Augustine',
    state: 'FL',
    zip: '32084',
    lat: 29.912,
    lon: -81.308,
    timeZone: 'America/New_York',
    tideStationId: '8720554',
    waterways: [ICW, RIVER, BAY, NEARSHORE],
    buoyIds: ['SAUF1', '41117'],
    marineZone: 'AMZ452',
    cameraUrl: null,
    cameraName: null,
    cameraDistanceMi: null,
    ...overrides,
  };
}

/** A Small Craft Advisory from 4 am to 6 pm on the four default waterways. */
export function buildWarning(overrides: Partial<Warning> = {}): Warning {
  const event = overrides.event ?? 'Small Craft Advisory';
  return {
    id: `id:${event}`,
    eventKey: `key:${event}`,
    zone: 'AMZ452',
    scope: 'marine',
    waterwayIds: [ICW.id, RIVER.id, BAY.id, NEARSHORE.id],
    event,
    headline: `${event} issued by NWS Jacksonville FL`,
    severity: 'Minor',
    onset: parseLocalTime('04:00'),
    expires: parseLocalTime('18:00'),
    text: 'Northeast winds 20 to 25 knots and seas 5 to 7 feet.',
    ...overrides,
  };
}

export const PIER = {
  id: 'SAUF1',
  name: 'St. Augustine pier',
  kind: 'shore',
  distanceMi: 5,
} as const;
export const BUOY = {
  id: '41117',
  name: 'St. Augustine buoy',
  kind: 'buoy',
  distanceMi: 15,
} as const;

/** An observation from the pier, `ageMinutes` before `NOW`. */
export function buildObservation(
  value: number,
  ageMinutes: number,
  overrides: Partial<Observation> = {},
): Observation {
  return { value, observedAt: NOW - ageMinutes * MINUTE_MS, station: PIER, ...overrides };
}

/** Ten days from the day before `checkedAt`, in UTC-4, with daylight from 6:30 am to 8:10 pm. */
export function buildCalendar(checkedAt = NOW): Calendar {
  const firstLocalMidnight = (Math.floor((checkedAt + UTC_OFFSET_MS) / DAY_MS) - 1) * DAY_MS;
  const days = Array.from({ length: 10 }, (_, index) => {
    const localMidnight = firstLocalMidnight + index * DAY_MS;
    const start = localMidnight - UTC_OFFSET_MS;
    return {
      date: new Date(localMidnight).toISOString().slice(0, 10),
      start,
      end: start + DAY_MS,
      daylight: { start: start + 6.5 * HOUR_MS, end: start + 20 * HOUR_MS + 10 * MINUTE_MS },
    };
  });
  const offset = {
    start: requireDefined(days[0], 'first day').start,
    minutes: UTC_OFFSET_MS / MINUTE_MS,
    abbreviation: 'EDT',
  };
  return { days, offsets: [offset] };
}

/** A semidiurnal tide with a high at 10:00 on the local day of `checkedAt`. */
function buildTides(checkedAt: number): Conditions['tides'] {
  const highTime =
    requireDefined(buildCalendar(checkedAt).days[1], 'current day').start + 10 * HOUR_MS;
  const events = Array.from({ length: 16 }, (_, index) => ({
    stationId: '8720554',
    time: highTime + (index - 4) * (6 * HOUR_MS + 12 * MINUTE_MS),
    heightFt: index % 2 === 0 ? 4.8 : 0.3,
    type: index % 2 === 0 ? ('H' as const) : ('L' as const),
  }));
  return { status: 'available', events };
}

const CALM_WEATHER = {
  windKt: 8,
  windDirectionDeg: 90,
  gustKt: 11,
  waveFt: 1,
  wavePeriodSec: 7,
  visibilityNm: 9,
  thunderPercent: 0,
  waterTemperatureF: 75,
};

/** Omitted fields are calm. Null is missing data. `waveFt` is before the shelter factor. */
export type Weather = Partial<Record<keyof typeof CALM_WEATHER, number | null>>;

function buildObservations(observed: Weather | null, observedAt: number) {
  const weather = { ...CALM_WEATHER, ...observed };
  const buildList = (value: number | null, overrides = {}) =>
    observed === null || value === null ? [] : [{ value, observedAt, station: PIER, ...overrides }];
  return {
    windKt: buildList(weather.windKt, { directionDeg: weather.windDirectionDeg ?? undefined }),
    gustKt: buildList(weather.gustKt),
    waveFt: buildList(weather.waveFt, {
      station: BUOY,
      periodSec: weather.wavePeriodSec ?? undefined,
    }),
    visibilityNm: buildList(weather.visibilityNm),
    waterTemperatureF: buildList(weather.waterTemperatureF, { station: BUOY }),
  };
}

function buildForecast(getWeather: (time: number) => Weather, startsAt: number, hourCount: number) {
  const hours = Array.from({ length: hourCount }, (_, index) => ({
    ...CALM_WEATHER,
    ...getWeather(startsAt + index * HOUR_MS),
  }));
  return {
    startsAt,
    windKt: hours.map((hour) => hour.windKt),
    windDirectionDeg: hours.map((hour) => hour.windDirectionDeg),
    gustKt: hours.map((hour) => hour.gustKt),
    waveFt: hours.map((hour) => hour.waveFt),
    wavePeriodSec: hours.map((hour) => hour.wavePeriodSec),
    visibilityNm: hours.map((hour) => hour.visibilityNm),
    thunderPercent: hours.map((hour) => hour.thunderPercent),
  };
}

type WaterwayConditions = Conditions['waterways'][number];

export interface ConditionsOptions extends Partial<Omit<Conditions, 'waterways'>> {
  /** Station values. Null: no station reports. */
  observed?: Weather | null;
  observationAgeMinutes?: number;
  /** Replaces the lists that `observed` produces, field by field. */
  observations?: Partial<WaterwayConditions['observations']>;
  /** Constant, or a function of each hour's start. Null: no forecast. */
  forecast?: Weather | ((time: number) => Weather) | null;
  forecastHourCount?: number;
  warningCoverage?: WaterwayConditions['warningCoverage'];
}

/** Calm conditions checked at `NOW`, with the same source data on each of the launch's waterways. */
export function buildConditions(options: ConditionsOptions = {}): Conditions {
  const {
    launch = buildLaunch(),
    checkedAt = NOW,
    calendar = buildCalendar(checkedAt),
    tides = buildTides(checkedAt),
    warnings = [],
    observed = {},
    observationAgeMinutes = 12,
    forecast = {},
    forecastHourCount = FORECAST_HOUR_COUNT,
    warningCoverage = 'checked',
  } = options;
  const getForecastWeather = typeof forecast === 'function' ? forecast : () => forecast ?? {};
  const sourceData = {
    observations: {
      ...buildObservations(observed, checkedAt - observationAgeMinutes * MINUTE_MS),
      ...options.observations,
    },
    forecast:
      forecast && buildForecast(getForecastWeather, floorToHour(checkedAt), forecastHourCount),
    warningCoverage,
  };
  const waterways = launch.waterways.map(({ id }) => ({ waterwayId: id, ...sourceData }));
  return { launch, checkedAt, calendar, waterways, tides, warnings };
}

import { floorTime, type AlertInput, type WeatherOverride } from './state';
import { CALM_WEATHER, type Weather } from './weather';
import type { Instant } from '../../core/schemas/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';

interface ScenarioSetup {
  weather?: WeatherOverride;
  observationAgeMs?: number;
  highTideAt?: Instant;
  alerts?: AlertInput[];
}

export interface Scenario {
  title: string;
  summary: string;
  createSetup: (now: Instant) => ScenarioSetup;
}

/** Calm weather, with `changes` applied from `start` until `end`. */
function createEpisode(start: Instant, end: Instant, changes: Partial<Weather>): WeatherOverride {
  return (time) => (time >= start && time < end ? { ...CALM_WEATHER, ...changes } : CALM_WEATHER);
}

export const SCENARIOS = {
  typical: {
    title: 'Typical day',
    summary: 'A calm morning, a building afternoon, and a front later in the week.',
    createSetup: () => ({}),
  },
  calm: {
    title: 'Calm',
    summary: '6 kt of wind and under a foot of swell, all week.',
    createSetup: () => ({ weather: CALM_WEATHER }),
  },
  twoFootSeas: {
    title: 'Two-foot seas',
    summary: '8 kt and 2 ft: too much outside for a 16 ft skiff, fine for a 24 ft center console.',
    createSetup: () => ({ weather: { ...CALM_WEATHER, windKt: 8, gustKt: 10, waveFt: 2 } }),
  },
  breezy: {
    title: 'Breezy',
    summary: '22 kt over flat water: Caution on every waterway for a 16 ft skiff.',
    createSetup: () => ({ weather: { ...CALM_WEATHER, windKt: 22, gustKt: 23 } }),
  },
  smallCraftAdvisory: {
    title: 'Small Craft Advisory',
    summary: 'An advisory in every marine zone, while the buoys still read calm.',
    createSetup: () => ({
      weather: CALM_WEATHER,
      alerts: [
        {
          event: 'Small Craft Advisory',
          description: 'Northeast winds increasing to 20 to 25 kt and seas\nbuilding to 5 to 7 ft.',
        },
      ],
    }),
  },
  slackTide: {
    title: 'Slack tide',
    summary: 'High tide was 20 minutes ago.',
    createSetup: (now) => ({ weather: CALM_WEATHER, highTideAt: now - 20 * MINUTE_MS }),
  },
  fog: {
    title: 'Fog',
    summary: 'Visibility of 0.2 nm that lifts in three hours.',
    createSetup: (now) => {
      const ends = floorTime(now, HOUR_MS) + 3 * HOUR_MS;
      return {
        weather: createEpisode(now - DAY_MS, ends, { windKt: 2, gustKt: 3, visibilityNm: 0.2 }),
        alerts: [{ event: 'Dense Fog Advisory', ends, description: 'Visibility under 1 nm.' }],
      };
    },
  },
  thunderstorms: {
    title: 'Thunderstorms',
    summary: 'Calm now, with storms likely from two to six hours out.',
    createSetup: (now) => ({
      weather: createEpisode(now + 2 * HOUR_MS, now + 6 * HOUR_MS, {
        windKt: 14,
        gustKt: 22,
        thunderPercent: 70,
      }),
    }),
  },
  hurricane: {
    title: 'Hurricane',
    summary: '70 kt, 18 ft seas and a Hurricane Warning for two days.',
    createSetup: (now) => {
      const ends = floorTime(now, HOUR_MS) + 2 * DAY_MS;
      return {
        weather: createEpisode(now - DAY_MS, ends, { windKt: 70, gustKt: 90, waveFt: 18 }),
        alerts: [{ event: 'Hurricane Warning', ends, description: 'Winds of 65 to 80 kt.' }],
      };
    },
  },
  tornado: {
    title: 'Tornado Warning',
    summary: 'A land warning over every launch for 45 minutes, while the buoys read calm.',
    createSetup: (now) => ({
      weather: CALM_WEATHER,
      alerts: [
        {
          event: 'Tornado Warning',
          scope: 'land',
          onset: now - MINUTE_MS,
          ends: now + 45 * MINUTE_MS,
          description: 'A rotating storm is moving toward the coast.',
        },
      ],
    }),
  },
  coldWater: {
    title: 'Cold water',
    summary: 'A calm day over 48°F water.',
    createSetup: () => ({ weather: { ...CALM_WEATHER, waterTemperatureF: 48 } }),
  },
  deadBuoy: {
    title: 'Dead buoys',
    summary: 'Every station stopped reporting 27 days ago, so only the forecast is left.',
    createSetup: () => ({ observationAgeMs: 27 * DAY_MS }),
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

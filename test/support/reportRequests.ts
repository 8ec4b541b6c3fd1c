import {
  buildConditions,
  buildLaunch,
  type ConditionsOptions,
  ICW,
  NEARSHORE,
  parseLocalTime,
  RIVER,
  SKIFF,
  type Weather,
} from './conditionsFixtures';
import type { ReportRequest } from '../../core/report/types';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';

const VILANO = buildLaunch({ waterways: [{ ...ICW, shelterFactor: 0.3 }, RIVER, NEARSHORE] });

export interface Situation
  extends Omit<ConditionsOptions, 'checkedAt'>, Partial<Omit<ReportRequest, 'conditions' | 'now'>> {
  /** Local time of the check. Default: 07:10. */
  time?: string;
  minutesSinceCheck?: number;
  /** Observed now, and forecast until the first of `changes`. */
  weather?: Weather;
  /** Maps a local hour (24 and over for tomorrow) to the forecast from that hour on. */
  changes?: Record<number, Weather>;
}

/** Defaults to a 16 ft skiff on a calm morning at Vilano Ramp: ICW, river and nearshore. */
export function buildRequest(situation: Situation = {}): ReportRequest {
  const {
    time = '07:10',
    minutesSinceCheck = 0,
    weather = {},
    changes = {},
    boat = SKIFF,
    otherBoats,
    hasRefreshFailed,
    uses24HourClock,
    ...options
  } = situation;
  const checkedAt = parseLocalTime(time);
  const getForecast = (instant: number) => {
    const hour = (instant - parseLocalTime('00:00')) / HOUR_MS;
    return Object.entries(changes).findLast(([start]) => Number(start) <= hour)?.[1] ?? weather;
  };
  return {
    conditions: buildConditions({
      launch: VILANO,
      checkedAt,
      observed: weather,
      forecast: getForecast,
      ...options,
    }),
    now: checkedAt + minutesSinceCheck * MINUTE_MS,
    boat,
    otherBoats,
    hasRefreshFailed,
    uses24HourClock,
  };
}

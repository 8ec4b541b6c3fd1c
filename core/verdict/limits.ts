import { getNogoGustKt } from './safetyFloor';
import type { Limits } from './types';
import type { BoatProfile, Hull } from '../schemas/boat';
import type { WaterwayType } from '../schemas/launch';

const HULL_FACTORS: Record<Hull, number> = {
  jon: 0.6,
  pontoon: 0.7,
  skiff: 0.8,
  other: 0.9,
  bay_boat: 1,
  center_console: 1.2,
};

const COMFORT_WAVE_FT_PER_FOOT = 0.1;
const BASE_CAUTION_WIND_KT = 12;
const CAUTION_WIND_KT_PER_FOOT = 0.25;
const CAUTION_GUST_MARGIN_KT = 8;
const SHELTER_ALLOWANCE_KT = 5;
const NOGO_MULTIPLIER = 1.5;
const VISIBILITY_THRESHOLDS_NM = { caution: 2, nogo: 0.5 };

export function isSheltered(waterwayType: WaterwayType): boolean {
  return waterwayType === 'river' || waterwayType === 'icw';
}

export function getLimits(boat: BoatProfile, waterwayType: WaterwayType): Limits {
  const comfortWaveFt = COMFORT_WAVE_FT_PER_FOOT * boat.lengthFt * HULL_FACTORS[boat.hull];
  const openWaterWindKt = BASE_CAUTION_WIND_KT + CAUTION_WIND_KT_PER_FOOT * boat.lengthFt;
  const allowanceKt = isSheltered(waterwayType) ? SHELTER_ALLOWANCE_KT : 0;
  const wind = {
    caution: openWaterWindKt + allowanceKt,
    nogo: NOGO_MULTIPLIER * openWaterWindKt + allowanceKt,
  };
  return {
    wave: { caution: comfortWaveFt, nogo: NOGO_MULTIPLIER * comfortWaveFt },
    wind,
    gust: { caution: wind.caution + CAUTION_GUST_MARGIN_KT, nogo: getNogoGustKt(wind.nogo) },
    visibility: VISIBILITY_THRESHOLDS_NM,
  };
}

import type { ReportRequest } from './types';
import { DAY_MS } from '../time/durations';

const COLD_WATER_F = 60;
/** Water temperature changes slowly, so the advice outlasts the readings behind a verdict. */
const MAX_TEMPERATURE_AGE_MS = DAY_MS;

/** Uses the coldest waterway's best-ranked station. Returns null at 60°F and over. */
export function composeColdWaterAdvice({ conditions, now }: ReportRequest): string | null {
  const temperaturesF = conditions.waterways.flatMap(
    ({ observations }) =>
      observations.waterTemperatureF.find(
        ({ observedAt }) => now - observedAt <= MAX_TEMPERATURE_AGE_MS,
      )?.value ?? [],
  );
  const coldestF = Math.min(...temperaturesF);
  if (coldestF >= COLD_WATER_F) return null;
  return `The water is ${Math.floor(coldestF)}°F, cold enough to take your breath away, so wear your life jacket.`;
}

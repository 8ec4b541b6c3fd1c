import type { Conditions } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';
import { HOUR_MS } from '../time/durations';
import { rateReading } from '../verdict/factors';
import { getForecastReading, getWaterwayData, listHourStarts } from '../verdict/readings';
import type { Assessment, KnownVerdict } from '../verdict/types';

const SEARCH_DURATION_MS = 8 * HOUR_MS;

/**
 * Returns the first forecast hour with Go visibility. Returns undefined when the forecast does not
 * have the present low visibility, because it then cannot predict its end.
 */
export function findClearingTime(
  conditions: Conditions,
  { waterway, time, limits }: Assessment,
): Instant | undefined {
  const data = getWaterwayData(conditions, waterway);
  const rateForecast = (hourStart: Instant): KnownVerdict | null => {
    const reading = getForecastReading(data, 'visibility', hourStart);
    return reading && rateReading('visibility', reading.value, limits);
  };
  if ((rateForecast(time) ?? 'go') === 'go') return undefined;
  return listHourStarts(time, time + SEARCH_DURATION_MS).find(
    (hourStart) => rateForecast(hourStart) === 'go',
  );
}

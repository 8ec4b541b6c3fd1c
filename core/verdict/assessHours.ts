import { assessSample } from './assessSample';
import { mapMeasuredFactors } from './factors';
import { compareVerdicts } from './ranking';
import { getForecastReading, getForecastValue, getWaterwayData } from './readings';
import type { AssessmentRequest, CurrentAssessment, HourAssessment } from './types';
import { findWarningsInForce } from './warnings';
import type { Interval } from '../schemas/conditions';
import { floorToHour, splitByHour } from '../time/intervals';

/**
 * Assesses the forecast for `current.waterway` over the part of `interval` after `request.now`.
 * The current hour takes the worse of `current` and its forecast.
 */
export function assessHours(
  { conditions, now }: AssessmentRequest,
  current: CurrentAssessment,
  interval: Interval,
): HourAssessment[] {
  const { waterway, limits } = current;
  const data = getWaterwayData(conditions, waterway);

  return splitByHour({ start: Math.max(interval.start, now), end: interval.end }).map((hour) => {
    const readings = mapMeasuredFactors((factor) => getForecastReading(data, factor, hour.start));
    const forecast = assessSample(
      {
        waterway,
        time: hour.start,
        readings,
        thunderPercent: getForecastValue(data, 'thunderPercent', hour.start),
        warnings: findWarningsInForce(conditions, waterway.id, hour),
        warningCoverage: data.warningCoverage,
      },
      limits,
    );
    const isCurrentHour = floorToHour(hour.start) === floorToHour(now);
    const isForecastWorse =
      forecast.dataGap === null && compareVerdicts(forecast.verdict, current.verdict) > 0;
    return {
      start: hour.start,
      end: hour.end,
      assessment: isCurrentHour && !isForecastWorse ? current : forecast,
      hasForecast: readings.wind !== null || readings.wave !== null,
    };
  });
}

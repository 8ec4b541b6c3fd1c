import { isExpired } from './age';
import { assessHours } from './assessHours';
import { findBestWindow, MIN_WINDOW_MS } from './findBestWindow';
import type { AssessmentRequest, CurrentAssessment, DayAssessment } from './types';
import { findLocalDay } from '../time/calendar';

/** Assesses `current.waterway` over the remaining daylight of the local `date`. */
export function assessDay(
  request: AssessmentRequest,
  current: CurrentAssessment,
  date: string,
): DayAssessment {
  const { conditions, now } = request;
  const day = findLocalDay(conditions.calendar, date);
  const emptyDay = { date, daylight: day?.daylight ?? null, hours: [], window: null };
  if (!day || isExpired(conditions.checkedAt, now)) {
    return { ...emptyDay, windowStatus: 'no_forecast' };
  }
  if (!day.daylight) return { ...emptyDay, windowStatus: 'no_daylight' };

  const hours = assessHours(request, current, day.daylight);
  if (day.daylight.end - Math.max(day.daylight.start, now) < MIN_WINDOW_MS) {
    return { ...emptyDay, hours, windowStatus: 'daylight_over' };
  }

  const window = findBestWindow(hours);
  if (window) return { ...emptyDay, hours, window, windowStatus: 'found' };

  const isConclusive = hours.every(
    (hour) => hour.hasForecast || hour.assessment.verdict === 'nogo',
  );
  return { ...emptyDay, hours, windowStatus: isConclusive ? 'none' : 'no_forecast' };
}

import { assessCurrent } from './assessCurrent';
import { assessDay } from './assessDay';
import type { AssessmentRequest, WaterwayAssessment } from './types';
import { getLocalDate } from '../time/calendar';

/** Assesses each of the launch's waterways now, over the rest of today, and tomorrow. */
export function assessLaunch(request: AssessmentRequest): WaterwayAssessment[] {
  const { conditions, now } = request;
  const todayDate = getLocalDate(conditions.calendar, now);
  const tomorrowDate = getLocalDate(conditions.calendar, now, 1);

  return conditions.launch.waterways.map((waterway) => {
    const current = assessCurrent(request, waterway);
    return {
      waterway,
      current,
      today: assessDay(request, current, todayDate),
      tomorrow: assessDay(request, current, tomorrowDate),
    };
  });
}

import type { ReportRequest, WindowSummary } from './types';
import type { DayAssessment, WaterwayAssessment } from '../verdict/types';
import { capitalizeText } from '../voice/grammar';
import { describeInterval } from '../voice/times';
import { describeWaterways } from '../voice/waterwayNames';

function describeWindow(
  request: ReportRequest,
  { window, windowStatus, daylight }: DayAssessment,
  day: WindowSummary['day'],
): string {
  if (window) {
    const interval = describeInterval(window, daylight, request);
    return day === 'today' ? capitalizeText(interval) : `Tomorrow, ${interval}`;
  }
  if (windowStatus === 'none') return `No good window ${day}.`;
  return windowStatus === 'no_forecast'
    ? `No forecast for ${day}.`
    : `No daylight to speak of ${day}.`;
}

export function summarizeWindow(
  request: ReportRequest,
  assessment: WaterwayAssessment,
): WindowSummary {
  const { today, tomorrow } = assessment;
  const location = `On ${describeWaterways([assessment], request)}`;
  if (today.windowStatus !== 'daylight_over') {
    return { day: 'today', title: describeWindow(request, today, 'today'), subtitle: location };
  }

  const daylightNote =
    today.hours.length > 0 ? 'Under an hour of daylight left' : 'No daylight left';
  return {
    day: 'tomorrow',
    title: describeWindow(request, tomorrow, 'tomorrow'),
    subtitle: `${location} · ${daylightNote} today`,
  };
}

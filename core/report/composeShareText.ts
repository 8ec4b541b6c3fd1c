import type { ReportRequest, TodayReport } from './types';
import { getUtcOffset, toLocalTime } from '../time/calendar';
import { formatClockTime } from '../time/formatTime';
import { describeBoat } from '../voice/describeBoat';
import { VERDICT_LABELS } from '../voice/phrases/vocabulary';
import { getTimeFormat } from '../voice/times';

/** Gives the date and time zone, because the recipient may read the text later or elsewhere. */
function describeCheckTime(request: ReportRequest, report: TodayReport): string {
  const { calendar, checkedAt } = request.conditions;
  const date = toLocalTime(calendar, checkedAt).format('dddd, MMM D');
  const time = formatClockTime(checkedAt, getTimeFormat(request));
  const label = report.isStale ? 'Stale — last checked' : 'Checked';
  return `${label} ${date}, ${time} ${getUtcOffset(calendar, checkedAt).abbreviation}`;
}

export function composeShareText(request: ReportRequest, report: TodayReport): string {
  const { boat, conditions } = request;
  const { launch } = conditions;
  const paragraphs = [
    [
      `${launch.name}, ${launch.town}, ${launch.state}`,
      `${boat.name}, ${describeBoat(boat)}`,
      describeCheckTime(request, report),
    ],
    [report.headline.title, report.headline.summary],
    report.waterways.map(
      ({ title, current, reason }) => `${title}: ${VERDICT_LABELS[current.verdict]}. ${reason}`,
    ),
    report.coldWaterAdvice ? [report.coldWaterAdvice] : [],
    ['From Ramp Call, using NOAA data.'],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

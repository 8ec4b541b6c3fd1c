import dayjs from 'dayjs';

import type { ReportRequest } from '../../../core/report/types';
import type { OutlookDay, Range } from '../../../core/schemas/status';
import { findLocalDay, getLocalDate } from '../../../core/time/calendar';
import { formatFigure } from '../../../core/voice/figures';
import { capitalizeText } from '../../../core/voice/grammar';
import { describeInterval } from '../../../core/voice/times';
import { translate } from '../../i18n/translate';

/** Returns, for example, "Tomorrow" with "Sun, Jun 13", or "Monday" with "Jun 14". */
export function describeDay(
  date: string,
  { conditions, now }: ReportRequest,
): { title: string; subtitle: string } {
  const day = dayjs(date);
  const relativeDay = (['today', 'tomorrow'] as const).find(
    (_, dayOffset) => date === getLocalDate(conditions.calendar, now, dayOffset),
  );
  return relativeDay
    ? { title: translate(`outlook.${relativeDay}`), subtitle: day.format('ddd, MMM D') }
    : { title: day.format('dddd'), subtitle: day.format('MMM D') };
}

/** Returns "8–14 kt", "8 kt" when the ends are equal, or a dash without data. */
export function formatRange(factor: 'wind' | 'wave', range: Range | null): string {
  if (!range) return '—';
  const figures = [...new Set([range.min, range.max])].map((figure) =>
    formatFigure(factor, figure),
  );
  return `${figures.join('–')} ${translate(`conditions.units.${factor}`)}`;
}

export function describeWindow(
  { day, window, results }: OutlookDay,
  request: ReportRequest,
): string {
  if (!window) {
    return translate(results[0]?.verdict === 'unknown' ? 'outlook.noForecast' : 'outlook.noWindow');
  }
  const daylight = findLocalDay(request.conditions.calendar, day)?.daylight ?? null;
  const interval = capitalizeText(describeInterval(window, daylight, request));
  return window.verdict === 'go' ? interval : translate('outlook.cautionWindow', { interval });
}

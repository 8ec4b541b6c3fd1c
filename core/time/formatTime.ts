import { getDayOffset, toLocalTime } from './calendar';
import type { Calendar } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';

export interface TimeFormat {
  calendar: Calendar;
  uses24HourClock: boolean;
}

const TIME_NAMES: Record<string, string> = { '12:00 am': 'midnight', '12:00 pm': 'noon' };
const DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** For readouts: "10:00 am" or "10:00". */
export function formatClockTime(instant: Instant, format: TimeFormat): string {
  return toLocalTime(format.calendar, instant).format(format.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** For sentences: "10 am", "3:45 pm", "noon" or "10:00". */
export function formatShortTime(instant: Instant, format: TimeFormat): string {
  const clockTime = formatClockTime(instant, format);
  return TIME_NAMES[clockTime] ?? clockTime.replace(':00 ', ' ');
}

export function formatWeekday(instant: Instant, calendar: Calendar): string {
  return toLocalTime(calendar, instant).format('dddd');
}

/** Returns "yesterday", "today", "tomorrow", a weekday in the coming week, or a date. */
export function formatRelativeDay(instant: Instant, calendar: Calendar, now: Instant): string {
  const dayOffset = getDayOffset(calendar, instant, now);
  const isInComingWeek = dayOffset > 0 && dayOffset < 7;
  return (
    DAY_NAMES[dayOffset] ?? toLocalTime(calendar, instant).format(isInComingWeek ? 'dddd' : 'MMM D')
  );
}

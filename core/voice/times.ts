import type { DayPart } from './reasonTraits';
import type { VoiceRequest } from './types';
import type { Calendar, Interval, Warning } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';
import { getDayOffset, toLocalTime } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatRelativeDay, formatShortTime, type TimeFormat } from '../time/formatTime';
import { getDurationMs } from '../time/intervals';

const DAWN_DURATION_MS = 90 * MINUTE_MS;
/** Daylight this long is polar day, whose ends are midnight and not sunrise or sunset. */
const POLAR_DAY_MS = 23 * HOUR_MS;

export function getTimeFormat({ conditions, uses24HourClock = false }: VoiceRequest): TimeFormat {
  return { calendar: conditions.calendar, uses24HourClock };
}

/** Returns "6 pm" for today, else "6 pm tomorrow" or "6 pm Monday". */
export function describeTime(instant: Instant, request: VoiceRequest): string {
  const { calendar } = request.conditions;
  const time = formatShortTime(instant, getTimeFormat(request));
  // In speech, "midnight" ends a day, while "00:00" begins one.
  const dayInstant = time === 'midnight' ? instant - MINUTE_MS : instant;
  if (getDayOffset(calendar, dayInstant, request.now) === 0) return time;
  return `${time} ${formatRelativeDay(dayInstant, calendar, request.now)}`;
}

/** Returns "until 6 pm" for a warning in force, else "from 4 pm today to 6 am tomorrow". */
export function describeWarningPeriod({ onset, expires }: Warning, request: VoiceRequest): string {
  const end = describeTime(expires, request);
  if (onset <= request.now) return `until ${end}`;

  const { calendar } = request.conditions;
  const start = formatShortTime(onset, getTimeFormat(request));
  if (getDayOffset(calendar, expires, onset) === 0) return `from ${start} to ${end}`;
  const startWithDay = describeTime(onset, request);
  return `from ${startWithDay === start ? `${start} today` : startWithDay} to ${end}`;
}

/** Returns "now to 1 pm", "sunrise to 11 am" or "3 pm to sunset", without the day. */
export function describeInterval(
  { start, end }: Interval,
  daylight: Interval | null,
  request: VoiceRequest,
): string {
  const sunTimes = daylight && getDurationMs(daylight) < POLAR_DAY_MS ? daylight : null;
  const describeBoundary = (instant: Instant): string => {
    if (instant <= request.now) return 'now';
    if (instant === sunTimes?.start) return 'sunrise';
    return instant === sunTimes?.end ? 'sunset' : formatShortTime(instant, getTimeFormat(request));
  };
  return `${describeBoundary(start)} to ${describeBoundary(end)}`;
}

export function getDayPart(calendar: Calendar, instant: Instant): DayPart {
  const daylight = calendar.days.find(
    (day) => day.daylight && day.daylight.end > instant,
  )?.daylight;
  if (!daylight || instant < daylight.start - DAWN_DURATION_MS) return 'night';
  if (instant < daylight.start) return 'dawn';

  const hour = toLocalTime(calendar, instant).hour();
  // In Alaska, an evening's daylight can last past midnight.
  if (hour >= 17 || hour < 3) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

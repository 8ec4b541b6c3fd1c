import type { Instant } from '../../../core/schemas/primitives';
import { getDayOffset, getUtcOffset } from '../../../core/time/calendar';
import {
  formatClockTime,
  formatRelativeDay,
  formatWeekday,
  type TimeFormat,
} from '../../../core/time/formatTime';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';

export function getTimeFormat({ conditions, uses24HourClock }: ConditionsSnapshot): TimeFormat {
  return { calendar: conditions.calendar, uses24HourClock };
}

/** Returns the abbreviation of the launch's time zone, or null when the device's offset is equal. */
export function getForeignZoneName({ conditions, now }: ConditionsSnapshot): string | null {
  const { minutes, abbreviation } = getUtcOffset(conditions.calendar, now);
  return minutes === -new Date(now).getTimezoneOffset() ? null : abbreviation;
}

/** Returns "tomorrow", a weekday or a date, or null when `instant` is today at the launch. */
export function formatOtherDay(instant: Instant, snapshot: ConditionsSnapshot): string | null {
  const { calendar } = snapshot.conditions;
  const isToday = getDayOffset(calendar, instant, snapshot.now) === 0;
  return isToday ? null : formatRelativeDay(instant, calendar, snapshot.now);
}

/** For example "6:45 am" or "6:45 am yesterday". */
export function formatTimeAndDay(instant: Instant, snapshot: ConditionsSnapshot): string {
  const time = formatClockTime(instant, getTimeFormat(snapshot));
  const day = formatOtherDay(instant, snapshot);
  return day === null ? time : translate('conditions.time.onDay', { time, day });
}

/** For example "Saturday 7:10 am", followed by the zone when the device's differs. */
export function formatLaunchClock(snapshot: ConditionsSnapshot): string {
  const { conditions, now } = snapshot;
  const weekday = formatWeekday(now, conditions.calendar);
  const time = formatClockTime(now, getTimeFormat(snapshot));
  return [weekday, time, getForeignZoneName(snapshot)].filter(Boolean).join(' ');
}

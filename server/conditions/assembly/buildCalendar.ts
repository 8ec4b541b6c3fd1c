import { DateTime } from 'luxon';
import { getTimes } from 'suncalc';

import type { Calendar, Interval, LocalDay } from '../../../core/schemas/conditions';
import type { Coordinates, Instant } from '../../../core/schemas/primitives';

function findDaylight(midnight: DateTime, day: Interval, location: Coordinates): Interval | null {
  // suncalc picks the solar day nearest to its argument, so midnight could give the day before.
  const noon = midnight.set({ hour: 12 }).toJSDate();
  const { sunrise, sunset, alwaysDown } = getTimes(noon, location.lat, location.lon);
  if (alwaysDown) return null;
  // The first polar day has only a sunrise, and the last has only a sunset.
  return { start: sunrise?.getTime() ?? day.start, end: sunset?.getTime() ?? day.end };
}

function buildLocalDay(midnight: DateTime, location: Coordinates): LocalDay {
  const day = { start: midnight.toMillis(), end: midnight.plus({ days: 1 }).toMillis() };
  return {
    ...day,
    date: midnight.toFormat('yyyy-MM-dd'),
    daylight: findDaylight(midnight, day, location),
  };
}

/** Returns the moment at which the UTC offset changes during the day, if it does. */
function findOffsetTransition(midnight: DateTime): DateTime | null {
  if (midnight.plus({ days: 1 }).offset === midnight.offset) return null;
  const hours = Array.from({ length: 25 }, (_, index) => midnight.plus({ hours: index + 1 }));
  return hours.find((hour) => hour.offset !== midnight.offset) ?? null;
}

/** Builds the local days from yesterday through the `dayCount` days that start with today. */
export function buildCalendar(
  location: Coordinates & { timeZone: string },
  now: Instant,
  dayCount: number,
): Calendar {
  const yesterday = DateTime.fromMillis(now, { zone: location.timeZone, locale: 'en-US' })
    .startOf('day')
    .minus({ days: 1 });
  const midnights = Array.from({ length: dayCount + 1 }, (_, days) => yesterday.plus({ days }));
  const transitions = midnights.flatMap((midnight) => findOffsetTransition(midnight) ?? []);

  return {
    days: midnights.map((midnight) => buildLocalDay(midnight, location)),
    offsets: [yesterday, ...transitions].map((time) => ({
      start: time.toMillis(),
      minutes: time.offset,
      abbreviation: time.toFormat('ZZZZ'),
    })),
  };
}

import { describe, expect, it } from 'vitest';

import { getLocalDate } from '../../../core/time/calendar';
import { formatClockTime, formatRelativeDay, formatShortTime } from '../../../core/time/formatTime';
import { buildCalendar, NOW, parseLocalTime } from '../../support/conditionsFixtures';

const calendar = buildCalendar();

describe('formatClockTime', () => {
  it.each([
    [false, '2:05 pm'],
    [true, '14:05'],
  ])('with uses24HourClock %s gives %s', (uses24HourClock, expected) => {
    expect(formatClockTime(parseLocalTime('14:05'), { calendar, uses24HourClock })).toBe(expected);
  });

  it('follows a daylight saving change', () => {
    const changeAt = Date.parse('2027-03-14T07:00:00Z');
    const offsets = [
      { start: 0, minutes: -300, abbreviation: 'EST' },
      { start: changeAt, minutes: -240, abbreviation: 'EDT' },
    ];
    const format = { calendar: { ...calendar, offsets }, uses24HourClock: true };
    expect([changeAt - 1, changeAt].map((time) => formatClockTime(time, format))).toEqual([
      '01:59',
      '03:00',
    ]);
  });
});

describe('formatShortTime', () => {
  it.each([
    ['13:00', false, '1 pm'],
    ['15:45', false, '3:45 pm'],
    ['12:00', false, 'noon'],
    ['00:00', false, 'midnight'],
    ['12:00', true, '12:00'],
  ])('formats %s with uses24HourClock %s as %s', (clockTime, uses24HourClock, expected) => {
    expect(formatShortTime(parseLocalTime(clockTime), { calendar, uses24HourClock })).toBe(
      expected,
    );
  });
});

describe('formatRelativeDay', () => {
  it.each([
    [-2, 'May 13'],
    [-1, 'yesterday'],
    [0, 'today'],
    [1, 'tomorrow'],
    [6, 'Friday'],
    [7, 'May 22'],
  ])('names day offset %d as %s', (dayOffset, expected) => {
    expect(formatRelativeDay(parseLocalTime('23:30', dayOffset), calendar, NOW)).toBe(expected);
  });
});

describe('getLocalDate', () => {
  it("is the launch's date when the UTC date is already the next", () => {
    expect(getLocalDate(calendar, parseLocalTime('21:00'))).toBe('2027-05-15');
  });
});

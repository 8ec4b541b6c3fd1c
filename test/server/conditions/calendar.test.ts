import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { getDurationMs } from '../../../core/time/intervals';
import { buildCalendar } from '../../../server/conditions/assembly/buildCalendar';

const ST_AUGUSTINE = { lat: 29.912, lon: -81.308, timeZone: 'America/New_York' };
const NOME = { lat: 64.5, lon: -165.41, timeZone: 'America/Nome' };
const UTQIAGVIK = { lat: 71.29, lon: -156.79, timeZone: 'America/Anchorage' };
const GUAM = { lat: 13.48, lon: 144.75, timeZone: 'Pacific/Guam' };
const PAGO_PAGO = { lat: -14.28, lon: -170.69, timeZone: 'Pacific/Pago_Pago' };

const getToday = (location, isoTime: string) =>
  buildCalendar(location, Date.parse(isoTime), 1).days[1];

test("days follow the launch's zone, starting with yesterday", () => {
  const { days } = buildCalendar(ST_AUGUSTINE, Date.parse('2027-06-22T02:00Z'), 2);

  expect(days.map(({ date }) => date)).toEqual(['2027-06-20', '2027-06-21', '2027-06-22']);
});

test("daylight just after midnight is today's, not yesterday's", () => {
  const { daylight } = getToday(ST_AUGUSTINE, '2027-06-21T00:05-04:00');

  expect(Math.abs(daylight.start - Date.parse('2027-06-21T06:25-04:00'))).toBeLessThan(
    3 * MINUTE_MS,
  );
  expect(Math.abs(daylight.end - Date.parse('2027-06-21T20:29-04:00'))).toBeLessThan(3 * MINUTE_MS);
});

test.each([
  [
    '2027-03-14',
    23,
    { start: Date.parse('2027-03-14T07:00Z'), minutes: -240, abbreviation: 'EDT' },
  ],
  [
    '2027-11-07',
    25,
    { start: Date.parse('2027-11-07T06:00Z'), minutes: -300, abbreviation: 'EST' },
  ],
])('the clock change on %s gives a %i-hour day and a new offset', (date, hourCount, offset) => {
  const { days, offsets } = buildCalendar(ST_AUGUSTINE, Date.parse(`${date}T17:00Z`), 3);

  expect(getDurationMs(days[1])).toBe(hourCount * HOUR_MS);
  expect(offsets.slice(1)).toEqual([offset]);
});

test('a sunset after midnight belongs to the day of its sunrise', () => {
  const { daylight, start, end } = getToday(NOME, '2027-06-21T20:00Z');

  expect(daylight.start).toBeGreaterThan(start);
  expect(daylight.end).toBeGreaterThan(end);
});

test('polar day is daylight from midnight to midnight', () => {
  const { daylight, start, end } = getToday(UTQIAGVIK, '2027-06-21T20:00Z');

  expect(daylight).toEqual({ start, end });
});

test('polar night has no daylight', () => {
  expect(getToday(UTQIAGVIK, '2027-12-21T20:00Z').daylight).toBeNull();
});

test('today contains the current time, and days are consecutive', () => {
  const locations = fc.constantFrom(ST_AUGUSTINE, NOME, UTQIAGVIK, GUAM, PAGO_PAGO);
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });

  fc.assert(
    fc.property(locations, times, (location, now) => {
      const [yesterday, today] = buildCalendar(location, now, 1).days;
      return yesterday.end === today.start && today.start <= now && now < today.end;
    }),
  );
});

test('daylight ends after it starts on every day of an Arctic year', () => {
  const { days } = buildCalendar(UTQIAGVIK, Date.parse('2027-01-01T20:00Z'), 365);

  expect(days.filter(({ daylight }) => daylight && daylight.end <= daylight.start)).toEqual([]);
});

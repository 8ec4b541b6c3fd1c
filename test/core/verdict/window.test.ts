import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../../core/time/durations';
import { assessLaunch } from '../../../core/verdict/assessLaunch';
import {
  buildCalendar,
  buildConditions,
  buildLaunch,
  buildWarning,
  NEARSHORE,
  NOW,
  parseLocalTime,
  SKIFF,
} from '../../support/conditionsFixtures';

const WEATHER_BY_CODE = {
  G: {},
  C: { windKt: 18 },
  N: { windKt: 30 },
  '?': { windKt: null, waveFt: null },
};

/** `codes` has one verdict letter per hour from 7 am; later hours are No-go. */
function buildForecast(codes) {
  return (time) => WEATHER_BY_CODE[codes[(time - parseLocalTime('07:00')) / HOUR_MS] ?? 'N'];
}

function assessNearshore({ checkedAt = NOW, now = checkedAt, ...options } = {}) {
  const conditions = buildConditions({
    launch: buildLaunch({ waterways: [NEARSHORE] }),
    checkedAt,
    ...options,
  });
  return assessLaunch({ conditions, boat: SKIFF, now })[0];
}

function buildWindow(start, end, verdict = 'go') {
  return { start: parseLocalTime(start), end: parseLocalTime(end), verdict };
}

function buildCalendarWithDaylight(getDaylight) {
  const calendar = buildCalendar();
  return {
    ...calendar,
    days: calendar.days.map((day) => ({ ...day, daylight: getDaylight(day) })),
  };
}

describe('best window', () => {
  it.each([
    ['runs from now to sunset on a calm day', 'GGGGGGGGGGGGGG', buildWindow('07:10', '20:10')],
    ['is the longest Go run', 'GGCGGGC', buildWindow('10:00', '13:00')],
    ['is the earliest of equal runs', 'CGGCGGC', buildWindow('08:00', '10:00')],
    ['prefers one Go hour to a longer Caution run', 'CCCCCG', buildWindow('12:00', '13:00')],
    ['is a Caution run when no hour is Go', 'NCCNC', buildWindow('08:00', '10:00', 'caution')],
    ['is broken by an unknown hour', 'NG?GG', buildWindow('10:00', '12:00')],
    [
      'counts a clipped Go hour toward a Caution run',
      'GCC',
      buildWindow('07:10', '10:00', 'caution'),
    ],
  ])('%s', (_, codes, window) => {
    expect(assessNearshore({ forecast: buildForecast(codes) }).today).toMatchObject({
      window,
      windowStatus: 'found',
    });
  });

  it('starts at sunrise when checked before it', () => {
    expect(assessNearshore({ checkedAt: parseLocalTime('05:45') }).today.window.start).toBe(
      parseLocalTime('06:30'),
    );
  });

  it('excludes the current hour when the observation is worse than its forecast', () => {
    expect(assessNearshore({ observed: { windKt: 30 } }).today.window.start).toBe(
      parseLocalTime('08:00'),
    );
  });

  it('includes the current hour when only its forecast lacks wind', () => {
    const getForecast = (time) => (time < NOW ? { windKt: null } : {});
    expect(assessNearshore({ forecast: getForecast }).today.window.start).toBe(NOW);
  });

  it('ends before the hour in which a warning starts', () => {
    const warnings = [buildWarning({ onset: parseLocalTime('16:30') })];
    expect(assessNearshore({ warnings }).today.window).toEqual(buildWindow('07:10', '16:00'));
  });

  it('ends before forecast thunderstorms', () => {
    const getForecast = (time) => ({ thunderPercent: time < parseLocalTime('14:00') ? 0 : 60 });
    expect(assessNearshore({ forecast: getForecast }).today.window).toEqual(
      buildWindow('07:10', '14:00'),
    );
  });

  it('is at best Caution while warnings are unchecked', () => {
    expect(assessNearshore({ warningCoverage: 'unchecked' }).today.window.verdict).toBe('caution');
  });

  it('exists without a wave forecast', () => {
    expect(assessNearshore({ forecast: { waveFt: null } }).today.windowStatus).toBe('found');
  });

  it('covers tomorrow from sunrise to sunset', () => {
    expect(assessNearshore().tomorrow.window).toEqual({
      start: parseLocalTime('06:30', 1),
      end: parseLocalTime('20:10', 1),
      verdict: 'go',
    });
  });

  it('extends to a sunset after midnight', () => {
    const calendar = buildCalendarWithDaylight((day) => ({
      start: day.start + 4 * HOUR_MS,
      end: day.end + HOUR_MS,
    }));
    const { today } = assessNearshore({ calendar, checkedAt: parseLocalTime('23:30') });
    expect(today.window.end).toBe(parseLocalTime('01:00', 1));
  });
});

describe('window status', () => {
  const allDay = { expires: parseLocalTime('23:00') };

  it.each([
    ['none', 'every hour is No-go', { forecast: buildForecast('') }],
    ['none', 'the only run is under an hour', { forecast: buildForecast('G') }],
    [
      'none',
      'an advisory lasts all day without a forecast',
      { forecast: null, warnings: [buildWarning(allDay)] },
    ],
    ['no_forecast', 'there is no forecast', { forecast: null }],
    [
      'no_forecast',
      'the hours that are not No-go have no forecast',
      { forecast: buildForecast('N???') },
    ],
    [
      'no_forecast',
      'only a watch rates the hours',
      { forecast: null, warnings: [buildWarning({ ...allDay, event: 'Gale Watch' })] },
    ],
    ['no_forecast', 'the check is three hours old', { now: NOW + 3 * HOUR_MS }],
    ['no_forecast', 'the check is weeks old', { now: NOW + 30 * DAY_MS }],
    ['found', 'exactly an hour of daylight remains', { checkedAt: parseLocalTime('19:10') }],
    ['daylight_over', 'under an hour of daylight remains', { checkedAt: parseLocalTime('19:11') }],
    ['daylight_over', 'the sun has set', { checkedAt: parseLocalTime('22:00') }],
    ['no_daylight', 'it is polar night', { calendar: buildCalendarWithDaylight(() => null) }],
  ])('is %s when %s', (windowStatus, _, options) => {
    expect(assessNearshore(options).today.windowStatus).toBe(windowStatus);
  });
});

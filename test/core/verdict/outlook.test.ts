import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../../core/time/durations';
import { assessOutlook } from '../../../core/verdict/assessOutlook';
import {
  buildCalendar,
  buildConditions,
  buildWarning,
  NOW,
  parseLocalTime,
  SKIFF,
} from '../../support/conditionsFixtures';

function assessWeek({ checkedAt = NOW, now = checkedAt, ...options } = {}) {
  const conditions = buildConditions({ checkedAt, forecastHourCount: 192, ...options });
  return assessOutlook({ conditions, boat: SKIFF, now });
}

function listVerdicts(options) {
  return assessWeek(options).map(({ verdict }) => verdict);
}

/** Calm except for tomorrow's hours in `weatherByClockTime`. */
function buildTomorrowForecast(weatherByClockTime) {
  const entries = Object.entries(weatherByClockTime);
  return (time) => entries.find(([clockTime]) => parseLocalTime(clockTime, 1) === time)?.[1] ?? {};
}

describe('assessOutlook', () => {
  it.each([
    ['07:10', '2027-05-15', '2027-05-21'],
    ['20:10', '2027-05-16', '2027-05-22'],
  ])('at %s covers %s to %s', (clockTime, firstDate, lastDate) => {
    const dates = assessWeek({ checkedAt: parseLocalTime(clockTime) }).map(({ date }) => date);
    expect([dates.length, dates[0], dates[6]]).toEqual([7, firstDate, lastDate]);
  });

  it('rates each waterway by its worst daylight hour', () => {
    const [, tomorrow] = assessWeek({
      forecast: buildTomorrowForecast({ '15:00': { waveFt: 2.5 } }),
    });
    expect(tomorrow.waterways.map(({ worst }) => worst.verdict)).toEqual([
      'go',
      'go',
      'caution',
      'nogo',
    ]);
  });

  it('ignores hours of darkness', () => {
    expect(listVerdicts({ forecast: buildTomorrowForecast({ '02:00': { windKt: 40 } }) })[1]).toBe(
      'go',
    );
  });

  it('selects the peak among hours with the same verdict', () => {
    const forecast = buildTomorrowForecast({
      '10:00': { windKt: 30 },
      '11:00': { windKt: 35 },
      '12:00': { windKt: 31 },
    });
    expect(assessWeek({ forecast })[1].waterways[0].worst.readings.wind.value).toBe(35);
  });

  it('selects the higher-ranked factor among hours with the same verdict', () => {
    const forecast = buildTomorrowForecast({
      '10:00': { windKt: 35 },
      '15:00': { thunderPercent: 80 },
    });
    expect(assessWeek({ forecast })[1].waterways[0].worst.limitingFactor).toBe('thunder');
  });

  it('applies a later warning to its own days', () => {
    const warnings = [
      buildWarning({ onset: parseLocalTime('16:00', 2), expires: parseLocalTime('10:00', 3) }),
    ];
    expect(listVerdicts({ warnings })).toEqual(['go', 'go', 'nogo', 'nogo', 'go', 'go', 'go']);
  });

  it('is unknown for a day whose forecast ends before sunset', () => {
    expect(listVerdicts({ forecastHourCount: 150 }).slice(5)).toEqual(['go', 'unknown']);
  });

  it.each([3, 720])('is unknown for every day %d hours after the check', (elapsedHours) => {
    expect(listVerdicts({ now: NOW + elapsedHours * HOUR_MS })).toEqual(Array(7).fill('unknown'));
  });

  it('rates the whole day in polar night', () => {
    const { days, offsets } = buildCalendar();
    const calendar = { offsets, days: days.map((day) => ({ ...day, daylight: null })) };
    const forecast = buildTomorrowForecast({ '02:00': { windKt: 40 } });
    expect(listVerdicts({ calendar, forecast }).slice(0, 3)).toEqual(['go', 'nogo', 'go']);
  });
});

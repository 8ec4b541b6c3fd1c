import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import {
  buildObservation,
  buildWarning,
  NOW,
  parseLocalTime,
} from '../../support/conditionsFixtures';

function assessAfter(elapsedMinutes, options = {}) {
  return assessWaterway({ now: NOW + elapsedMinutes * MINUTE_MS, ...options });
}

describe('observation age', () => {
  it('is that of the oldest station wind or wave', () => {
    const observations = {
      windKt: [buildObservation(8, 10)],
      waveFt: [buildObservation(1, 37)],
      visibilityNm: [buildObservation(9, 55)],
    };
    expect(assessWaterway({ observations })).toMatchObject({
      observedAt: NOW - 37 * MINUTE_MS,
      isForecastOnly: false,
    });
  });

  it('is that of the check when wind and wave are forecast', () => {
    expect(assessAfter(20, { observed: null })).toMatchObject({
      observedAt: NOW,
      isForecastOnly: true,
    });
  });
});

describe('staleness', () => {
  it.each([
    [60, false],
    [61, true],
  ])('%d minutes after the check is %s', (elapsedMinutes, expected) => {
    expect(assessAfter(elapsedMinutes).isStale).toBe(expected);
  });

  it('follows a failed refresh', () => {
    expect(assessWaterway({ hasRefreshFailed: true }).isStale).toBe(true);
  });

  it.each(['windKt', 'waveFt'])('follows an old %s value with no forecast', (field) => {
    const observations = { [field]: [buildObservation(1, 61)] };
    expect(assessWaterway({ observations, forecast: { [field]: null } }).isStale).toBe(true);
  });

  it('does not follow an old value that a forecast backs', () => {
    expect(assessWaterway({ observationAgeMinutes: 90 }).isStale).toBe(false);
  });

  it('does not follow a missing forecast alone', () => {
    expect(assessWaterway({ forecast: null }).isStale).toBe(false);
  });
});

describe('expiry', () => {
  it('keeps the verdict until three hours after the check', () => {
    expect(assessWaterway({ now: NOW + 3 * HOUR_MS - 1 }).verdict).toBe('go');
  });

  it('gives unknown and no readings from three hours after the check', () => {
    expect(assessAfter(180)).toMatchObject({
      verdict: 'unknown',
      limitingFactor: 'none',
      dataGap: 'expired',
      readings: { wind: null, gust: null, wave: null, visibility: null },
    });
  });

  it.each([
    [-15, 'nogo'],
    [-16, 'unknown'],
  ])('at %d minutes from the check gives %s', (elapsedMinutes, verdict) => {
    expect(assessAfter(elapsedMinutes, { observed: { windKt: 30 } }).verdict).toBe(verdict);
  });

  it('applies a warning in force at the check when the clock is slightly behind', () => {
    expect(assessAfter(-5, { warnings: [buildWarning({ onset: NOW })] }).verdict).toBe('nogo');
  });
});

describe('aging', () => {
  it('gives unknown when the limiting reading expires before the check does', () => {
    const observations = { waveFt: [buildObservation(5, 170)] };
    expect(assessAfter(10, { observations })).toMatchObject({
      verdict: 'unknown',
      dataGap: 'expired',
    });
  });

  it('keeps a No-go that another factor still supports', () => {
    const observations = { waveFt: [buildObservation(5, 170)] };
    expect(assessAfter(10, { observations, observed: { windKt: 30 } }).verdict).toBe('nogo');
  });

  it('does not switch to a calmer station', () => {
    const windKt = [buildObservation(25, 55), buildObservation(5, 5)];
    expect(assessAfter(20, { observations: { windKt } }).verdict).toBe('nogo');
  });

  it.each([
    [5, 'go'],
    [5 + 1 / MINUTE_MS, 'nogo'],
    [20, 'nogo'],
  ])(
    'switches to a rougher station once the first is stale: %d minutes is %s',
    (elapsedMinutes, verdict) => {
      const windKt = [buildObservation(5, 55), buildObservation(25, 5)];
      expect(assessAfter(elapsedMinutes, { observations: { windKt } }).verdict).toBe(verdict);
    },
  );

  it('switches to a rougher stale station once the first expires', () => {
    const windKt = [buildObservation(5, 175), buildObservation(25, 90)];
    expect(assessAfter(10, { observations: { windKt } }).verdict).toBe('nogo');
  });

  describe.each([{ windKt: 30 }, { thunderPercent: 80 }])('with a forecast of %o', (weather) => {
    it('does not switch to a calmer hour', () => {
      const getForecast = (time) => (time < parseLocalTime('08:00') ? weather : {});
      expect(assessAfter(70, { observed: null, forecast: getForecast }).verdict).toBe('nogo');
    });

    it('switches to a rougher hour as it starts', () => {
      const getForecast = (time) => (time < parseLocalTime('08:00') ? {} : weather);
      expect(assessAfter(50, { observed: null, forecast: getForecast }).verdict).toBe('nogo');
    });
  });

  it('applies a cached warning from its onset', () => {
    const warnings = [buildWarning({ onset: NOW + 30 * MINUTE_MS })];
    expect(assessAfter(30, { warnings }).verdict).toBe('nogo');
  });

  it('withholds Go after a cached warning ends, since it may have been extended', () => {
    const warnings = [buildWarning({ expires: NOW + 30 * MINUTE_MS })];
    expect(assessAfter(30, { warnings })).toMatchObject({
      verdict: 'caution',
      dataGap: 'warnings_unchecked',
    });
  });
});

import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { assessCurrent } from '../../../core/verdict/assessCurrent';
import {
  buildConditions,
  buildObservation,
  BUOY,
  NEARSHORE,
  NOW,
  PIER,
  RIVER,
  SKIFF,
} from '../../support/conditionsFixtures';

function selectWindKt(windKt, forecast) {
  return assessWaterway({ observations: { windKt }, forecast }).readings.wind?.value;
}

describe('reading selection', () => {
  it('takes the first ranked fresh station over a worse station and forecast', () => {
    expect(selectWindKt([buildObservation(8, 60), buildObservation(20, 5)], { windKt: 25 })).toBe(
      8,
    );
  });

  it('skips a stale station for a fresh one', () => {
    expect(selectWindKt([buildObservation(8, 61), buildObservation(20, 5)], {})).toBe(20);
  });

  it('takes a stale station that is worse than the forecast', () => {
    expect(selectWindKt([buildObservation(20, 179)], { windKt: 10 })).toBe(20);
  });

  it('takes a forecast that is worse than a stale station', () => {
    expect(selectWindKt([buildObservation(10, 61)], { windKt: 20 })).toBe(20);
  });

  it('ignores a station value that is three hours old', () => {
    expect(selectWindKt([buildObservation(0, 180)], null)).toBeUndefined();
  });

  it('skips an expired station for a stale one', () => {
    expect(selectWindKt([buildObservation(0, 180), buildObservation(20, 90)], {})).toBe(20);
  });

  it('ignores a station value dated in the future', () => {
    expect(selectWindKt([buildObservation(0, -16)], { windKt: 20 })).toBe(20);
  });

  it('treats an observed zero as a reading', () => {
    expect(selectWindKt([buildObservation(0, 5)], { windKt: 20 })).toBe(0);
  });

  it('treats a forecast zero as a reading', () => {
    expect(selectWindKt([], { windKt: 0 })).toBe(0);
  });

  it('treats lower visibility as worse', () => {
    const assessment = assessWaterway({
      observations: { visibilityNm: [buildObservation(9, 90)] },
      forecast: { visibilityNm: 0.25 },
    });
    expect(assessment.readings.visibility).toMatchObject({ value: 0.25, observation: null });
  });

  it('keeps stale fog over a clear forecast', () => {
    const visibilityNm = [buildObservation(0.25, 90)];
    expect(assessWaterway({ observations: { visibilityNm } }).verdict).toBe('nogo');
  });

  it('ignores a rough station that was already stale at the check', () => {
    expect(selectWindKt([buildObservation(30, 120), buildObservation(8, 5)], {})).toBe(8);
  });

  it('ignores the forecast for later hours', () => {
    const getForecast = (time) => ({ windKt: time > NOW ? 30 : 5 });
    expect(selectWindKt([buildObservation(8, 90)], getForecast)).toBe(8);
  });

  it("reads the assessed waterway's own data", () => {
    const conditions = buildConditions();
    conditions.waterways[3] = buildConditions({ observed: { windKt: 30 } }).waterways[3];
    expect(assessCurrent({ conditions, boat: SKIFF, now: NOW }, NEARSHORE).verdict).toBe('nogo');
  });

  it('applies the shelter factor to a forecast wave', () => {
    const assessment = assessWaterway({
      waterway: RIVER,
      observed: null,
      forecast: { waveFt: 10 },
    });
    expect(assessment.readings.wave).toMatchObject({ value: 3, sourceValue: 10 });
  });

  it.each([
    ['station', {}],
    ['forecast', null],
  ])('keeps the wind direction and wave period of a %s', (_, observed) => {
    expect(assessWaterway({ observed }).readings).toMatchObject({
      wind: { directionDeg: 90, periodSec: null },
      wave: { directionDeg: null, periodSec: 7 },
    });
  });
});

describe('the buoy visibility ceiling', () => {
  it.each([
    [1.6, BUOY, 9],
    [1.5, BUOY, 1.5],
    [1.6, PIER, 1.6],
  ])('reads %d nm from %o as %d nm', (value, station, expectedNm) => {
    const visibilityNm = [buildObservation(value, 5, { station })];
    expect(assessWaterway({ observations: { visibilityNm } }).readings.visibility.value).toBe(
      expectedNm,
    );
  });

  it('does not apply to a 1.6 ft wave', () => {
    expect(assessWaterway({ observed: { waveFt: 1.6 } }).readings.wave.value).toBe(1.6);
  });
});

import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { buildWarning, RIVER } from '../../support/conditionsFixtures';

describe.each(['marine', 'land'])('%s warnings that shelter does not help against', (scope) => {
  it.each([
    'Special Marine Warning',
    'Storm Warning',
    'Tropical Storm Warning',
    'Hurricane Warning',
    'Typhoon Warning',
    'Hurricane Force Wind Warning',
    'Extreme Wind Warning',
    'Storm Surge Warning',
    'Tsunami Warning',
    'Tornado Warning',
    'Severe Thunderstorm Warning',
    ' TORNADO WARNING ',
  ])('%s is No-go on a calm river', (event) => {
    const warnings = [buildWarning({ event, scope })];
    expect(assessWaterway({ waterway: RIVER, warnings }).verdict).toBe('nogo');
  });
});

describe('gusts', () => {
  it.each([
    [31.9, 'caution'],
    [32, 'nogo'],
  ])('of %d kt are %s for a 16 ft skiff', (gustKt, verdict) => {
    expect(assessWaterway({ observed: { gustKt } }).verdict).toBe(verdict);
  });
});

describe('forecast thunderstorms', () => {
  it.each([
    [24, 'go'],
    [25, 'caution'],
    [54, 'caution'],
    [55, 'nogo'],
  ])('at %d percent are %s despite calm observations', (thunderPercent, verdict) => {
    expect(assessWaterway({ forecast: { thunderPercent } }).verdict).toBe(verdict);
  });

  it('are unrated without a forecast', () => {
    expect(assessWaterway({ forecast: null }).factorVerdicts.thunder).toBeNull();
  });
});

describe('missing readings', () => {
  it.each([
    [{ waveFt: null }, 'go', null],
    [{ gustKt: null, visibilityNm: null }, 'go', null],
    [{ windKt: null }, 'caution', 'no_wind'],
    [{ windKt: null, waveFt: null }, 'unknown', 'no_readings'],
    [{ windKt: null, waveFt: 5 }, 'nogo', null],
    [{ windKt: null, waveFt: null, visibilityNm: 0.2 }, 'nogo', null],
  ])('%o is %s with data gap %s', (observed, verdict, dataGap) => {
    expect(assessWaterway({ observed, forecast: null })).toMatchObject({ verdict, dataGap });
  });

  it('do not hide a warning', () => {
    const assessment = assessWaterway({
      observed: null,
      forecast: null,
      warnings: [buildWarning()],
    });
    expect(assessment.verdict).toBe('nogo');
  });
});

describe('warning coverage', () => {
  it.each([
    ['unchecked', 'warnings_unchecked'],
    ['retired_zone', 'retired_zone'],
  ])('%s turns a Go into Caution', (warningCoverage, dataGap) => {
    expect(assessWaterway({ warningCoverage })).toMatchObject({ verdict: 'caution', dataGap });
  });

  it.each([
    ['checked', 'go'],
    ['unchecked', null],
  ])('%s rates an empty warning list as %s', (warningCoverage, expected) => {
    expect(assessWaterway({ warningCoverage }).factorVerdicts.warning).toBe(expected);
  });

  it('keeps a known warning in force while unchecked', () => {
    const assessment = assessWaterway({ warningCoverage: 'unchecked', warnings: [buildWarning()] });
    expect(assessment.verdict).toBe('nogo');
  });
});

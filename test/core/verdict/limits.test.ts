import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { getLimits } from '../../../core/verdict/limits';
import {
  buildBoat,
  buildWarning,
  CENTER_CONSOLE,
  RIVER,
  SKIFF,
} from '../../support/conditionsFixtures';

describe('getLimits', () => {
  it.each([
    ['skiff', 1.6],
    ['jon', 1.2],
    ['pontoon', 1.4],
    ['bay_boat', 2],
    ['center_console', 2.4],
    ['other', 1.8],
  ])('gives a 20 ft %s a comfort wave of %d ft', (hull, expectedFt) => {
    expect(getLimits({ lengthFt: 20, hull }, 'bay').wave.caution).toBeCloseTo(expectedFt, 9);
  });

  it.each(['bay', 'nearshore'])('uses the open-water wind limits on %s', (type) => {
    expect(getLimits(SKIFF, type)).toMatchObject({
      wind: { caution: 16, nogo: 24 },
      gust: { caution: 24, nogo: 32 },
    });
  });

  it.each(['river', 'icw'])('raises each wind limit by 5 kt on %s', (type) => {
    expect(getLimits(SKIFF, type)).toMatchObject({
      wind: { caution: 21, nogo: 29 },
      gust: { caution: 29, nogo: 37 },
    });
  });
});

describe('thresholds for a 16 ft skiff nearshore', () => {
  it.each([
    [{ waveFt: 1.28 }, 'go', 'none'],
    [{ waveFt: 1.281 }, 'caution', 'wave'],
    [{ waveFt: 1.92 }, 'caution', 'wave'],
    [{ waveFt: 1.921 }, 'nogo', 'wave'],
    [{ windKt: 15.99 }, 'go', 'none'],
    [{ windKt: 16 - 1e-9 }, 'caution', 'wind'],
    [{ windKt: 16 }, 'caution', 'wind'],
    [{ windKt: 23.99 }, 'caution', 'wind'],
    [{ windKt: 24 }, 'nogo', 'wind'],
    [{ gustKt: 23.99 }, 'go', 'none'],
    [{ gustKt: 24 }, 'caution', 'gust'],
    [{ visibilityNm: 2 }, 'go', 'none'],
    [{ visibilityNm: 1.99 }, 'caution', 'visibility'],
    [{ visibilityNm: 0.5 }, 'caution', 'visibility'],
    [{ visibilityNm: 0.49 }, 'nogo', 'visibility'],
    [{ visibilityNm: 0 }, 'nogo', 'visibility'],
  ])('%o is %s, limited by %s', (observed, verdict, limitingFactor) => {
    expect(assessWaterway({ observed })).toMatchObject({ verdict, limitingFactor, dataGap: null });
  });
});

describe('verdict', () => {
  it('is Caution at an exact No-go wave tie that floating point would break', () => {
    const boat = buildBoat({ lengthFt: 20, hull: 'center_console' });
    expect(assessWaterway({ boat, observed: { waveFt: 3.6 } }).verdict).toBe('caution');
  });

  it('rates every factor Go in calm weather', () => {
    expect(Object.values(assessWaterway().factorVerdicts)).toEqual(Array(6).fill('go'));
  });

  it('applies the shelter factor to the wave height', () => {
    expect(assessWaterway({ waterway: RIVER, observed: { waveFt: 2 } })).toMatchObject({
      verdict: 'go',
      readings: { wave: { value: 0.6, sourceValue: 2 } },
    });
  });

  it('does not apply the shelter factor to wind', () => {
    expect(assessWaterway({ waterway: RIVER, observed: { windKt: 29 } }).verdict).toBe('nogo');
  });

  it('is Go for a 24 ft center console in 2 ft waves', () => {
    expect(assessWaterway({ boat: CENTER_CONSOLE, observed: { waveFt: 2 } }).verdict).toBe('go');
  });
});

describe('adverse factors', () => {
  it('rank warning, thunder, wave, gust, wind, visibility on a tie', () => {
    const assessment = assessWaterway({
      warnings: [buildWarning()],
      observed: { waveFt: 6, gustKt: 40, windKt: 30, visibilityNm: 0.1 },
      forecast: { thunderPercent: 80 },
    });
    expect(assessment.adverseFactors).toEqual([
      'warning',
      'thunder',
      'wave',
      'gust',
      'wind',
      'visibility',
    ]);
  });

  it('put a No-go factor before a higher-ranked Caution factor', () => {
    const assessment = assessWaterway({ observed: { waveFt: 1.5, visibilityNm: 0.1 } });
    expect(assessment.adverseFactors).toEqual(['visibility', 'wave']);
  });
});

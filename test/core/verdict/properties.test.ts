import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { MINUTE_MS } from '../../../core/time/durations';
import {
  buildObservation,
  buildWarning,
  buildWaterway,
  NOW,
} from '../../support/conditionsFixtures';

const RUN_OPTIONS = { numRuns: 2000 };
const VERDICTS_BY_SEVERITY = ['go', 'unknown', 'caution', 'nogo'];
const HULL_FACTOR_TENTHS = {
  jon: 6,
  pontoon: 7,
  skiff: 8,
  other: 9,
  bay_boat: 10,
  center_console: 12,
};
const HULLS_BY_CAPABILITY = Object.keys(HULL_FACTOR_TENTHS);

function generateTenths(min, max) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const boatArbitrary = fc.record({
  lengthFt: fc.integer({ min: 8, max: 40 }),
  hull: fc.constantFrom(...HULLS_BY_CAPABILITY),
});
const waterwayArbitrary = fc
  .record({
    type: fc.constantFrom('river', 'icw', 'bay', 'nearshore'),
    shelterFactor: generateTenths(0.3, 1),
  })
  .map(buildWaterway);
const weatherArbitrary = fc.record({
  windKt: fc.option(generateTenths(0, 30)),
  gustKt: fc.option(generateTenths(0, 38)),
  waveFt: fc.option(generateTenths(0, 5)),
  visibilityNm: fc.option(generateTenths(0, 10)),
  thunderPercent: fc.constantFrom(null, 0, 0, 0, 10, 30, 60),
});
const warningArbitrary = fc
  .record({
    event: fc.constantFrom(
      'Small Craft Advisory',
      'Gale Watch',
      'Tornado Warning',
      'High Wind Warning',
      'Heat Advisory',
    ),
    scope: fc.constantFrom('marine', 'land'),
  })
  .map(buildWarning);
const scenarioArbitrary = fc.record({
  boat: boatArbitrary,
  waterway: waterwayArbitrary,
  observed: weatherArbitrary,
  observationAgeMinutes: fc.nat(200),
  forecast: weatherArbitrary,
  warnings: fc.array(warningArbitrary, { maxLength: 1 }),
  warningCoverage: fc.constantFrom('checked', 'checked', 'unchecked'),
});

function getSeverity(scenario) {
  return VERDICTS_BY_SEVERITY.indexOf(assessWaterway(scenario).verdict);
}

/** Asserts that overriding a scenario's fields with `getOverrides(scenario, change)` never helps. */
function assertNeverImproves(changeArbitrary, getOverrides) {
  const property = fc.property(scenarioArbitrary, changeArbitrary, (scenario, change) => {
    const changedScenario = { ...scenario, ...getOverrides(scenario, change) };
    expect(getSeverity(changedScenario)).toBeGreaterThanOrEqual(getSeverity(scenario));
  });
  fc.assert(property, RUN_OPTIONS);
}

function worsenWeather(weather, { field, amount }) {
  if (weather[field] === null) return weather;
  const delta = field === 'visibilityNm' ? -amount : amount;
  return { ...weather, [field]: Math.max(0, weather[field] + delta) };
}

/** The product's formulas in integer arithmetic, independent of the code under test. */
function computeExactVerdict({ boat, waterway, observed }) {
  const toTenths = (value) => Math.round(value * 10);
  const waveHundredths = toTenths(observed.waveFt) * toTenths(waterway.shelterFactor);
  const comfortHundredths = boat.lengthFt * HULL_FACTOR_TENTHS[boat.hull];
  const allowanceThousandths = ['river', 'icw'].includes(waterway.type) ? 5000 : 0;
  const windThousandths = toTenths(observed.windKt) * 100 - allowanceThousandths;
  const gustThousandths = toTenths(observed.gustKt) * 100 - allowanceThousandths;
  const cautionThousandths = 12_000 + 250 * boat.lengthFt;
  const visibilityTenths = toTenths(observed.visibilityNm);

  if (
    2 * waveHundredths > 3 * comfortHundredths ||
    2 * windThousandths >= 3 * cautionThousandths ||
    visibilityTenths < 5
  )
    return 'nogo';
  const isCaution =
    waveHundredths > comfortHundredths ||
    windThousandths >= cautionThousandths ||
    gustThousandths >= cautionThousandths + 8000 ||
    visibilityTenths < 20;
  return isCaution ? 'caution' : 'go';
}

describe('a verdict never improves', () => {
  it('with worse weather', () => {
    const change = fc.record({
      field: fc.constantFrom('windKt', 'gustKt', 'waveFt', 'visibilityNm', 'thunderPercent'),
      amount: generateTenths(0, 30),
    });
    assertNeverImproves(change, ({ observed, forecast }, value) => ({
      observed: worsenWeather(observed, value),
      forecast: worsenWeather(forecast, value),
    }));
  });

  it('with a shorter boat', () => {
    assertNeverImproves(generateTenths(8, 40), ({ boat }, lengthFt) => ({
      boat: { ...boat, lengthFt: Math.min(boat.lengthFt, lengthFt) },
    }));
  });

  it('with a less capable hull', () => {
    assertNeverImproves(fc.nat(5), ({ boat }, index) => ({
      boat: {
        ...boat,
        hull: HULLS_BY_CAPABILITY[Math.min(index, HULLS_BY_CAPABILITY.indexOf(boat.hull))],
      },
    }));
  });

  it('with an added warning', () => {
    assertNeverImproves(warningArbitrary, ({ warnings }, warning) => ({
      warnings: [warning, ...warnings],
    }));
  });

  it('with age, except to unknown', () => {
    const generateObservations = (max) =>
      fc.array(
        fc
          .tuple(generateTenths(0, max), fc.nat(179))
          .map(([value, age]) => buildObservation(value, age)),
        { maxLength: 3 },
      );
    const property = fc.property(
      fc.record({ windKt: generateObservations(28), waveFt: generateObservations(2.2) }),
      fc.option(
        fc.func(fc.record({ windKt: generateTenths(0, 26), waveFt: generateTenths(0, 2) })),
      ),
      fc.nat(120),
      fc.nat(120),
      (observations, forecast, elapsedMinutes, furtherMinutes) => {
        const [earlier, later] = [elapsedMinutes, elapsedMinutes + furtherMinutes].map(
          (minutes) =>
            assessWaterway({ observations, forecast, now: NOW + minutes * MINUTE_MS }).verdict,
        );
        expect([
          'unknown',
          ...VERDICTS_BY_SEVERITY.slice(VERDICTS_BY_SEVERITY.indexOf(earlier)),
        ]).toContain(later);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('outside the safety floor, the verdict equals the formulas in exact arithmetic', () => {
  it('for random boats and weather', () => {
    const observed = fc.record({
      windKt: generateTenths(0, 36),
      // The lowest No-go gust of any boat is 29 kt.
      gustKt: generateTenths(0, 28.5),
      waveFt: generateTenths(0, 5),
      visibilityNm: generateTenths(0, 10),
    });
    const property = fc.property(
      fc.record({ boat: boatArbitrary, waterway: waterwayArbitrary, observed }),
      (scenario) => {
        expect(assessWaterway(scenario).verdict).toBe(computeExactVerdict(scenario));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('for the wave height nearest to each threshold', () => {
    const property = fc.property(
      boatArbitrary,
      waterwayArbitrary,
      fc.constantFrom(1, 1.5),
      (boat, waterway, multiplier) => {
        const thresholdTenths = (multiplier * boat.lengthFt * HULL_FACTOR_TENTHS[boat.hull]) / 10;
        const waveFt = Math.round(thresholdTenths / waterway.shelterFactor) / 10;
        const scenario = {
          boat,
          waterway,
          observed: { windKt: 0, gustKt: 0, visibilityNm: 9, waveFt },
        };
        expect(assessWaterway(scenario).verdict).toBe(computeExactVerdict(scenario));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

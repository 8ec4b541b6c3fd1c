import fc from 'fast-check';

import type { ReportRequest } from '../../../core/report/types';
import { hullSchema } from '../../../core/schemas/boat';
import { MINUTE_MS } from '../../../core/time/durations';
import {
  BAY,
  buildBoat,
  buildConditions,
  buildLaunch,
  buildWarning,
  buildWaterway,
  ICW,
  NEARSHORE,
  parseLocalTime,
  RIVER,
} from '../../support/conditionsFixtures';

const WATERWAYS = [
  ICW,
  RIVER,
  BAY,
  NEARSHORE,
  // Beside RIVER, this one takes its proper name, which tests the length limit.
  buildWaterway({ id: 'wide-river', name: 'Lower Caloosahatchee River', type: 'bay' }),
];

const WARNING_EVENTS = [
  'Small Craft Advisory',
  'Gale Warning',
  'Special Marine Warning',
  'Hurricane Force Wind Warning',
  'Heavy Freezing Spray Warning',
  'Extreme Wind Warning',
  'Dense Fog Advisory',
  'Low Water Advisory',
  'Flash Flood Watch',
  'Marine Weather Statement',
];

/** Generates hundredths: mostly up to `typicalMax`, sometimes up to `max`, and sometimes null. */
function createReadingArbitrary(typicalMax: number, max: number) {
  const createRange = (limit: number) => fc.nat(limit * 100).map((value) => value / 100);
  return fc.oneof(
    { weight: 6, arbitrary: createRange(typicalMax) },
    { weight: 3, arbitrary: createRange(max) },
    { weight: 1, arbitrary: fc.constant(null) },
  );
}

function createRareArbitrary<Value>(usual: Value, rare: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: rare });
}

const weatherArbitrary = fc.record({
  windKt: createReadingArbitrary(18, 40),
  windDirectionDeg: fc.option(fc.nat(360)),
  gustKt: createReadingArbitrary(24, 50),
  waveFt: createReadingArbitrary(2, 9),
  wavePeriodSec: fc.option(fc.nat(16)),
  visibilityNm: createRareArbitrary<number | null>(9, createReadingArbitrary(2, 4)),
  thunderPercent: createRareArbitrary(0, fc.nat(80)),
});

const boatArbitrary = fc
  .record({
    lengthFt: fc.integer({ min: 16, max: 80 }).map((halfFeet) => halfFeet / 2),
    hull: fc.constantFrom(...hullSchema.options),
  })
  .map(buildBoat);

const warningArbitrary = fc.record({
  event: fc.constantFrom(...WARNING_EVENTS),
  onsetMinutes: fc.integer({ min: -600, max: 900 }),
  durationMinutes: fc.integer({ min: 30, max: 6000 }),
  waterwayIds: fc.subarray(
    WATERWAYS.map(({ id }) => id),
    { minLength: 3 },
  ),
});

export const requestArbitrary: fc.Arbitrary<ReportRequest> = fc
  .record({
    waterways: fc.shuffledSubarray(WATERWAYS, { minLength: 1, maxLength: 3 }),
    kind: fc.constantFrom('ramp', 'marina'),
    // Four consecutive days select every variant of a phrase.
    checkMinutes: fc.nat(4 * 24 * 60 - 1),
    minutesSinceCheck: createRareArbitrary(0, fc.nat(200)),
    observed: fc.option(weatherArbitrary),
    forecasts: fc.option(fc.tuple(weatherArbitrary, weatherArbitrary), { freq: 4 }),
    changeMinutes: fc.nat(1200),
    warnings: fc.oneof(fc.constant([]), fc.array(warningArbitrary, { maxLength: 2 })),
    warningCoverage: createRareArbitrary(
      'checked',
      fc.constantFrom('checked', 'unchecked', 'retired_zone'),
    ),
    boat: boatArbitrary,
    otherBoats: fc.array(boatArbitrary, { maxLength: 1 }),
    hasRefreshFailed: createRareArbitrary(false, fc.boolean()),
    uses24HourClock: createRareArbitrary(false, fc.boolean()),
  })
  .map((situation) => {
    const { waterways, kind, observed, forecasts, warningCoverage } = situation;
    const { boat, otherBoats, hasRefreshFailed, uses24HourClock } = situation;
    const checkedAt = parseLocalTime('00:00') + situation.checkMinutes * MINUTE_MS;
    const addMinutes = (minutes: number) => checkedAt + minutes * MINUTE_MS;
    const changeTime = addMinutes(situation.changeMinutes);
    const conditions = buildConditions({
      launch: buildLaunch({ waterways, kind }),
      checkedAt,
      observed,
      forecast: forecasts && ((time) => forecasts[time < changeTime ? 0 : 1]),
      warningCoverage,
      warnings: situation.warnings
        .filter(({ waterwayIds }) => waterways.some(({ id }) => waterwayIds.includes(id)))
        .map(({ onsetMinutes, durationMinutes, ...warning }) =>
          buildWarning({
            ...warning,
            onset: addMinutes(onsetMinutes),
            expires: addMinutes(onsetMinutes + durationMinutes),
          }),
        ),
    });
    const now = addMinutes(situation.minutesSinceCheck);
    return { conditions, now, boat, otherBoats, hasRefreshFailed, uses24HourClock };
  });
